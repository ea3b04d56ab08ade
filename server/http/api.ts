import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import { Refusal } from '@dockward/core';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { BODY_LIMIT_BYTES, sendError } from './errors';
import { registerOpenApi } from './openApi';

export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

/** Per address. Generous, since a carrier puts many phones behind one. */
export const REQUESTS_PER_MINUTE = 600;

/** Accepts only JSON. An empty body counts as absent, since many clients send the JSON content type on a DELETE. */
function registerBodyParser(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** Fastify with what every route shares: validation, limits, compression, errors and OpenAPI. */
export async function createApi(log: FastifyBaseLogger, requestsPerMinute = REQUESTS_PER_MINUTE): Promise<Api> {
  const api = Fastify({
    loggerInstance: log,
    // Request logs would hold coordinates and typed addresses.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30_000,
    trustProxy: ['loopback', 'uniquelocal'],
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  registerBodyParser(api);
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler((request, reply) => sendError(new Refusal('not_found', 'No such path.'), request, reply));

  await api.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { after }) =>
      new Refusal('rate_limited', `Too many requests. Try again in ${after}.`),
  });
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await registerOpenApi(api);
  return api;
}
