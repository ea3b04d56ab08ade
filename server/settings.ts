import { resolve } from 'node:path';

import { z } from 'zod';

import { UsageError } from './command';

const SETTINGS = {
  DATABASE_URL: z
    .string('Set DATABASE_URL to a PostgreSQL database, as in postgres://user:password@localhost/dockward.')
    .regex(/^postgres(ql)?:\/\//),
  WSDOT_ACCESS_CODE: z.string('Set WSDOT_ACCESS_CODE. Codes are free at https://wsdot.wa.gov/traffic/api/.'),
  WSDOT_BASE_URL: z
    .url({ protocol: /^https?$/, error: 'Set WSDOT_BASE_URL to an http(s) origin, or unset it.' })
    .optional(),
  PORT: z.coerce.number('Set PORT to a number from 0 to 65535.').int().min(0).max(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((dir) => resolve(dir)),
};

type Settings = { [Name in keyof typeof SETTINGS]: z.output<(typeof SETTINGS)[Name]> };

/** One setting from the environment. A blank one counts as unset. */
export function setting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const schemas: { [Each in keyof Settings]: z.ZodType<Settings[Each]> } = SETTINGS;
  const parsed = schemas[name].safeParse(process.env[name]?.trim() || undefined);
  if (!parsed.success) throw new UsageError(parsed.error.issues[0]?.message);
  return parsed.data;
}
