import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  bad_request: 400,
  unauthorized: 401,
  not_found: 404,
  unknown_sailing: 404,
  sailing_departed: 409,
  sailing_cancelled: 409,
  no_cars: 409,
  no_connection: 409,
  too_many_reminders: 409,
  too_many_pushes: 409,
  too_large: 413,
  outside_region: 422,
  no_road_nearby: 422,
  no_road_route: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  not_imported: 503,
  timetable_expired: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const ErrorReply = z.object({
  error: z.object({ code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]), message: z.string() }),
});
export type ErrorReply = z.infer<typeof ErrorReply>;

/** A request that the API turns down. The server throws it, and the client throws it again. */
export class Refusal extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
  }
}
