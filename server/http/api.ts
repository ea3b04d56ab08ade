import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import { Refusal } from '@dockward/core';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { BODY_LIMIT_BYTES, sendError } from './errors';

export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

/** Per address. Generous, since a carrier puts many phones behind one. */
export const REQUESTS_PER_MINUTE = 600;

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
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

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
  await api.register(swagger, {
    openapi: { info: { title: 'Dockward', version: '1' } },
    transform: jsonSchemaTransform,
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
  return api;
}
