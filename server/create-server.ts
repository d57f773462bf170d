import rateLimit from '@fastify/rate-limit';
import Fastify, {
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';

import { ApiError, convertToApiError } from './api-error';
import type { ServerConfig } from './config';
import { addEntitlementRoute } from './entitlement-route';
import { SECOND_MS } from '../src/domain/time/duration';

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

interface LogStream {
  write(line: string): void;
}

export async function createServer(
  config: ServerConfig,
  logStream: LogStream = process.stdout,
): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    ajv: { customOptions: { coerceTypes: false } },
    logger: { level: config.logLevel, stream: logStream },
    // Fastify's own request lines hold the client's address and the URL.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendError,
  });
  await server.register(rateLimit, { global: false });
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request, reply) =>
    sendError(new ApiError('not_found'), request, reply),
  );
  logResponses(server);
  closeConnectionsOnShutdown(server);

  server.get('/health', { logLevel: 'silent' }, () => ({ status: 'ok' }));
  addEntitlementRoute(server, config);
  return server;
}

function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, reason, statusCode } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ code, reason }, 'request failed');
  else request.log.warn({ code }, 'request refused');
  void reply.code(statusCode).send({ error: code });
}

function logResponses(server: FastifyInstance): void {
  server.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    request.log.info(
      { route: request.routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) },
      'request completed',
    );
    done();
  });
}

/** A keep-alive connection that is busy at shutdown would otherwise delay it until it idles out. */
function closeConnectionsOnShutdown(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) void reply.header('connection', 'close');
    done();
  });
}
