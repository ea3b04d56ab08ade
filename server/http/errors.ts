import { ERROR_STATUS, type ErrorReply, Refusal } from '@dockward/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isOutage } from '../db/database';

export const BODY_LIMIT_BYTES = 16 * 1024;

/** "/transitOption/legs/0/mode" becomes "transitOption.legs.mode". */
function formatFieldPath(instancePath: string): string {
  return instancePath.replace(/\/\d+/g, '').slice(1).replaceAll('/', '.');
}

function formatValidationErrors({ validation = [], validationContext }: FastifyError): string {
  return validation
    .map(({ instancePath, message }) => `${formatFieldPath(instancePath) || validationContext}: ${message}`)
    .join('; ');
}

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return new Refusal('bad_request', formatValidationErrors(error));
  if (error.statusCode === 413) return new Refusal('too_large', `The body is over ${BODY_LIMIT_BYTES} bytes.`);
  if (error.statusCode === 415) return new Refusal('bad_request', 'Content-Type: expected application/json');
  if (error.statusCode && error.statusCode < 500) return new Refusal('bad_request', error.message);
  if (isOutage(error)) return new Refusal('unavailable', 'The database is not answering. Try again shortly.');
  return new Refusal('internal', 'Something went wrong on the server.');
}

/** Gives every failure the API's one error shape. */
export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = asRefusal(error);
  // The route's pattern and the stack only: the URL and a query's details can hold a rider's position.
  if (code === 'internal') request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'Request failed');
  if (code === 'unauthorized') void reply.header('www-authenticate', 'Bearer');
  void reply.code(ERROR_STATUS[code]).send({ error: { code, message } } satisfies ErrorReply);
}
