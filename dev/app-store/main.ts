import { randomUUID } from 'node:crypto';

import { generateCertificateChain } from './certificate-chain';
import { addControlRoutes } from './control-routes';
import { FakeAppStore } from './fake-app-store';
import { FakeAppStoreApi } from './fake-app-store-api';
import { loadConfig } from '../../server/config';
import { createServer } from '../../server/create-server';
import { startServer } from '../../server/start-server';
import { ENTITLEMENT_PATH } from '../../src/domain/subscription/entitlement-api';

async function main(): Promise<void> {
  const appStore = new FakeAppStore(await generateCertificateChain());
  const api = new FakeAppStoreApi(appStore);
  addControlRoutes(api.server, appStore);
  const variables = await api.start();
  try {
    const config = loadConfig({ ...process.env, ...variables, HOST: '127.0.0.1' });
    const server = await createServer(config);
    server.addHook('onClose', () => api.server.close());
    printInstructions(await startServer(server, config), api.server.listeningOrigin);
  } catch (error) {
    await api.server.close();
    throw error;
  }
}

function printInstructions(serverUrl: string, storeUrl: string): void {
  console.log(`
Entitlement server: ${serverUrl}
Fake App Store:     ${storeUrl}

Buy a plan (annual, monthly or weekly), then ask for its entitlement:

  TRANSACTION=$(curl -s -X POST ${storeUrl}/purchase/annual)
  curl -s ${serverUrl}${ENTITLEMENT_PATH} -H 'content-type: application/json' \\
    -d '{"deviceId":"${randomUUID()}","signedTransaction":"'"$TRANSACTION"'"}'

Change the subscription with /renew, /grace-period, /expire or /refund, and ask again:

  curl -s -o /dev/null -X POST ${storeUrl}/refund
`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
