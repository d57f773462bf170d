import type { FastifyInstance } from 'fastify';

import type { ServerConfig } from './config';
import { SECOND_MS } from '../src/domain/time/duration';

const SHUTDOWN_MARGIN_MS = 2 * SECOND_MS;

/** Listens until SIGINT or SIGTERM, then answers the requests in flight. Returns the base URL. */
export async function startServer(server: FastifyInstance, config: ServerConfig): Promise<string> {
  const stopServer = (signal: NodeJS.Signals): void => {
    server.log.info({ signal }, 'shutting down');
    // Only a client that never finishes its request outlasts this timeout.
    const timeoutMs = config.appStore.timeoutMs + SHUTDOWN_MARGIN_MS;
    AbortSignal.timeout(timeoutMs).addEventListener('abort', () =>
      server.server.closeAllConnections(),
    );
    void server.close();
  };
  process.on('SIGINT', stopServer).on('SIGTERM', stopServer);
  return server.listen({ host: config.host, port: config.port });
}
