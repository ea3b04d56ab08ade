import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';

/** Options for a route that sends prebuilt replies: they come compressed, and cost less than counting them would. */
export const PREBUILT_ROUTE = { compress: false, config: { rateLimit: false } } as const;

export type Prebuilt = (request: FastifyRequest, reply: FastifyReply) => void;

function encode(value: unknown) {
  const plain = Buffer.from(JSON.stringify(value));
  const headers = {
    etag: `W/"${hash('sha1', plain, 'base64url')}"`,
    'cache-control': 'no-cache',
    vary: 'accept-encoding',
    'content-type': 'application/json; charset=utf-8',
  };
  return { plain, gzipped: gzipSync(plain), headers };
}

/** A reply that many riders get unchanged. It is serialised, compressed and tagged once, when first asked for. */
export function prebuild(value: unknown): Prebuilt {
  let encoded: ReturnType<typeof encode> | undefined;
  return (request, reply) => {
    const { plain, gzipped, headers } = (encoded ??= encode(value));
    reply.headers(headers);
    if (request.headers['if-none-match']?.includes(headers.etag)) reply.code(304).send();
    else if (request.headers['accept-encoding']?.includes('gzip'))
      reply.header('content-encoding', 'gzip').send(gzipped);
    else reply.send(plain);
  };
}
