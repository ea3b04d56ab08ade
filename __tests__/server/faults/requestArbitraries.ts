import fc from 'fast-check';

import { AUTHORIZATION } from './rider';

const BOUNDARY_TEXTS = [
  ...['', ' ', '\u0000', 'a\u0000b', '%', '_', '\\', "'", '"', '&|!:*(', '__proto__', 'constructor', 'x'.repeat(5000)],
  ...['NaN', 'Infinity', '-0', '1e309', '0x10', '99999999999999999999', '47.6,-122.3', '90,180', ',', '0,0'],
  ...['0000-01-01', '9999-12-31', '2027-02-30', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'],
  ...['9999-12-31_7_3_999999999', '0000-01-01_7_3_0', '99999999999 Winslow Way'],
];

const text = fc.oneof(fc.constantFrom(...BOUNDARY_TEXTS), fc.string(), fc.string({ unit: 'binary' }));
const isoTime = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
const anyValue = fc.oneof(text, text, fc.double(), fc.integer(), isoTime, fc.jsonValue({ maxDepth: 2 }));

/** A replacement for `valid`: either a similar value, which is likely to pass validation, or any value. */
function mutateValue(valid) {
  if (typeof valid === 'number') {
    const offsets = fc.oneof(
      fc.integer({ min: -30, max: 30 }),
      fc.integer({ min: -99, max: 99 }).map((n) => n / 100),
    );
    return fc.oneof(
      offsets.map((offset) => valid + offset),
      anyValue,
    );
  }
  if (typeof valid === 'string') {
    const edits = fc.tuple(fc.nat(valid.length), fc.oneof(fc.nat(9), text));
    return fc.oneof(
      edits.map(([index, part]) => valid.slice(0, index) + part + valid.slice(index + 1)),
      anyValue,
    );
  }
  return valid && typeof valid === 'object' ? fc.oneof(mutateFields(valid), anyValue) : anyValue;
}

/** `valid` with up to two fields replaced or removed. */
function mutateFields(valid) {
  const mutations = Object.entries(valid).map(([name, value]) =>
    fc.tuple(fc.constant(name), fc.option(mutateValue(value), { nil: undefined })),
  );
  if (mutations.length === 0) return fc.constant(valid);
  return fc
    .array(fc.oneof(...mutations), { maxLength: 2 })
    .map((changes) => ({ ...valid, ...Object.fromEntries(changes) }));
}

const formatValue = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));

function formatUrl(path, params, query) {
  const pathname = path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(formatValue(params[name])));
  const fields = Object.entries(query).filter(([, value]) => value !== undefined);
  return `${pathname}?${new URLSearchParams(fields.map(([name, value]) => [name, formatValue(value)]))}`;
}

const HEADER_NAMES = [
  'authorization',
  'content-type',
  'content-encoding',
  'accept-encoding',
  'if-none-match',
  'x-forwarded-for',
];
const HEADER_VALUES = ['text/plain', 'application/json; charset=utf-16', 'gzip', 'br', 'identity;q=0', '*'];

/** Three of four values are `usual`. */
const preferUsual = (usual, unusual) => fc.oneof({ weight: 3, arbitrary: usual }, { weight: 1, arbitrary: unusual });

const headerChanges = preferUsual(
  fc.constant({}),
  fc.dictionary(fc.constantFrom(...HEADER_NAMES), fc.oneof(fc.constantFrom(...HEADER_VALUES), fc.string()), {
    maxKeys: 2,
  }),
);

/** Options for `inject` that are mutations of one valid request. `path` is an OpenAPI template. */
export function mutateRequest({ method, path, params = {}, query = {}, body }) {
  const payloads = body ? preferUsual(mutateFields(body), anyValue).map(formatValue) : fc.constant(undefined);
  return fc
    .tuple(mutateFields(params), mutateFields(query), headerChanges, payloads)
    .map(([newParams, newQuery, headers, payload]) => ({
      method,
      url: formatUrl(path, newParams, newQuery),
      headers: { ...AUTHORIZATION, ...(body && { 'content-type': 'application/json' }), ...headers },
      payload,
    }));
}
