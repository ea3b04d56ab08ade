import { ErrorReply } from '@dockward/core';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { Api } from './api';

/** The `security` of a route that needs the install secret. */
export const INSTALL_SECRET_SECURITY = [{ installSecret: [] }];

/** Any route can answer with an error, so the error shape is added to each as its default response. */
const transformRouteSchema: typeof jsonSchemaTransform = ({ schema, ...route }) =>
  jsonSchemaTransform({
    ...route,
    schema: { ...schema, response: { ...(schema.response as object), default: ErrorReply } },
  });

/** Serves `/openapi.json`, which describes the routes registered after this call. */
export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      info: { title: 'Dockward', version: '1' },
      components: {
        securitySchemes: {
          installSecret: {
            type: 'http',
            scheme: 'bearer',
            description: '32 random bytes in hex. The device id is the SHA-256 of that text, in hex.',
          },
        },
      },
    },
    transform: transformRouteSchema,
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}
