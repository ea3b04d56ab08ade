import { z } from 'zod';

const WIRE_DATE = /^\/Date\((-?\d{1,14})(?:[+-]\d{4})?\)\/$/;

/** "/Date(1784896200000-0700)/". The number is already UTC, so the offset is not applied. */
export const WireDate = z
  .string()
  .regex(WIRE_DATE)
  .transform((text) => new Date(Number(WIRE_DATE.exec(text)?.[1])));

/** A list that keeps its well-formed rows. One with rows but none well-formed is nonsense, not an empty list. */
export function rowsOf<Row extends z.ZodType>(row: Row) {
  return z.array(z.unknown()).transform((rows, context) => {
    const good = rows.map((each) => row.safeParse(each)).flatMap((parsed) => (parsed.success ? [parsed.data] : []));
    if (rows.length > 0 && good.length === 0) context.addIssue('no row is well-formed');
    return good;
  });
}

export function readReply<Reply extends z.ZodType>(what: string, reply: Reply, body: unknown): z.output<Reply> {
  const parsed = reply.safeParse(body);
  if (!parsed.success) throw new Error(`The ${what} reply is malformed: ${parsed.error.issues[0]?.message}`);
  return parsed.data;
}
