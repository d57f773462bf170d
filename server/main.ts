import { ConfigError, loadConfig } from './config';
import { createServer } from './create-server';
import { startServer } from './start-server';

async function main(): Promise<void> {
  const config = loadConfig(process.env);
  await startServer(await createServer(config), config);
}

main().catch((error: unknown) => {
  console.error(
    error instanceof ConfigError
      ? `Invalid configuration (see docs/subscription.md):\n${error.message}`
      : error,
  );
  process.exitCode = 1;
});
