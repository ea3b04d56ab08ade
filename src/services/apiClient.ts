import { type ErrorCode, ErrorReply } from '@dockward/core';
import type { z } from 'zod';

const TIMEOUT_MS = 10_000;

/** A server error code or a client-side failure. Each has a message under the `common.errors` text key. */
export type ApiErrorCode = ErrorCode | 'timeout' | 'unreachable' | 'bad_reply';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode) {
    super(`API request failed with code "${code}"`);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal';
}

type Query = Record<string, string | number | undefined>;

interface RequestOptions {
  method?: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  query?: Query;
  body?: unknown;
  bearerToken?: string;
}

/** Sends a request and validates the response against `schema`. An empty body parses as null. Rejects with `ApiError`. */
export type SendRequest = <Reply>(path: string, schema: z.ZodType<Reply>, options?: RequestOptions) => Promise<Reply>;

function formatQuery(query: Query): string {
  const params = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) params.append(name, String(value));
  }
  const search = params.toString();
  return search && `?${search}`;
}

export function createApiClient(apiUrl: string): SendRequest {
  return async (path, schema, { method, query = {}, body, bearerToken } = {}) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);

    const response = await fetch(apiUrl + path + formatQuery(query), {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(bearerToken !== undefined && { authorization: `Bearer ${bearerToken}` }),
      },
      signal: controller.signal,
    }).catch(() => null);
    const json: unknown = await response?.json().catch(() => null);
    clearTimeout(timer);

    if (controller.signal.aborted) throw new ApiError('timeout');
    if (!response) throw new ApiError('unreachable');
    if (!response.ok) throw new ApiError(ErrorReply.safeParse(json).data?.error.code ?? 'unreachable');
    const parsed = schema.safeParse(json);
    if (!parsed.success) throw new ApiError('bad_reply');
    return parsed.data;
  };
}
