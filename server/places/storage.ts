import { hash } from 'node:crypto';

import { sql } from 'kysely';

import type { HouseNumber } from './addressLine';
import type { AddressPoint, Entry } from './entry';
import { listIndexTerms, type TermQuery } from './searchTerms';
import type { Database } from '../db/database';
import type { ProgressReporter } from '../imports/progress';

export interface StoredEntry extends Entry {
  /** Null unless the entry is a street. */
  streetId: string | null;
}

export interface StoredAddress extends AddressPoint {
  streetId: string;
}

/** An entry to import. Only a street has addresses. */
export interface ImportedEntry extends Entry {
  addresses: AddressPoint[];
}

/** Bounds the work of a query made of the most common words. */
const MAX_CANDIDATES = 5_000;
const ENTRIES_PER_INSERT = 2_000;
const ADDRESSES_PER_PROGRESS_REPORT = 250_000;

const ENTRY_COLUMNS = sql`
  street_id as "streetId", kind, name, locality,
  name_key as "nameKey", locality_key as "localityKey", postcodes, lat, lon`;

function formatTsQuery({ terms, prefixes }: TermQuery): string | null {
  return [...terms, ...prefixes.map((prefix) => `${prefix}:*`)].join(' | ') || null;
}

/** The entries of any kind that match `nameQuery`, and the towns that match `townQuery`. */
export async function findEntriesByTerms(
  db: Database,
  nameQuery: TermQuery,
  townQuery: TermQuery,
): Promise<StoredEntry[]> {
  const { rows } = await sql<StoredEntry>`
    select ${ENTRY_COLUMNS} from place_entries
    where search_terms @@ ${formatTsQuery(nameQuery)}::tsquery
      or (kind = 'town' and search_terms @@ ${formatTsQuery(townQuery)}::tsquery)
    limit ${MAX_CANDIDATES}`.execute(db);
  return rows;
}

export async function findStreetsWithNumber(db: Database, number: number): Promise<StoredEntry[]> {
  const { rows } = await sql<StoredEntry>`
    select ${ENTRY_COLUMNS} from place_entries
    where street_id = any(array(select street_id from place_addresses where number = ${number}))
    limit ${MAX_CANDIDATES}`.execute(db);
  return rows;
}

/** For each street, the first address at or after `houseNumber` and the last one before it. */
export async function findAdjacentAddresses(
  db: Database,
  streets: StoredEntry[],
  { number, suffix }: HouseNumber,
): Promise<StoredAddress[]> {
  const { rows } = await sql<StoredAddress>`
    select street_id as "streetId", number, suffix, lat, lon
    from unnest(${streets.map(({ streetId }) => streetId)}::bigint[]) as street (id), lateral (
      (select * from place_addresses where street_id = street.id and (number, suffix) >= (${number}, ${suffix})
        order by number, suffix limit 1)
      union all
      (select * from place_addresses where street_id = street.id and (number, suffix) < (${number}, ${suffix})
        order by number desc, suffix desc limit 1)
    ) as address`.execute(db);
  return rows;
}

export async function findImportTime(db: Database): Promise<Date | null> {
  const { rows } = await sql<{ imported_at: Date }>`select imported_at from place_imports`.execute(db);
  return rows[0]?.imported_at ?? null;
}

/** Stable across imports, so that an import may commit between the two statements of a lookup. */
function getStreetId({ kind, nameKey, localityKey }: Entry): string | null {
  return kind === 'street' ? String(hash('sha256', `${nameKey}|${localityKey}`, 'buffer').readBigInt64BE()) : null;
}

async function insertEntries(db: Database, entries: ImportedEntry[]): Promise<void> {
  const entryRows = entries.map(({ addresses, ...entry }) => ({
    ...entry,
    streetId: getStreetId(entry),
    terms: listIndexTerms(entry.nameKey),
  }));
  await sql`
    insert into place_entries (street_id, kind, name, locality, name_key, locality_key, postcodes, lat, lon, search_terms)
    select "streetId", kind, name, locality, "nameKey", "localityKey", postcodes, lat, lon, array_to_tsvector(terms)
    from json_to_recordset(${JSON.stringify(entryRows)}) as entry (
      "streetId" bigint, kind text, name text, locality text, "nameKey" text, "localityKey" text, postcodes text,
      lat float8, lon float8, terms text[]
    )`.execute(db);

  const addresses = entries.flatMap((entry) => entry.addresses);
  await sql`
    insert into place_addresses (street_id, number, suffix, lat, lon)
    select * from unnest(
      ${entries.flatMap((entry, index) => entry.addresses.map(() => entryRows[index]?.streetId))}::bigint[],
      ${addresses.map(({ number }) => number)}::integer[],
      ${addresses.map(({ suffix }) => suffix)}::text[],
      ${addresses.map(({ lat }) => lat)}::float8[],
      ${addresses.map(({ lon }) => lon)}::float8[]
    )`.execute(db);
}

/** Replaces every stored place in one transaction, so lookups see the old data until the new is whole. */
export async function replaceEntries(
  db: Database,
  entries: ImportedEntry[],
  now: Date,
  reportProgress: ProgressReporter,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    // This lock makes a second import wait and lets readers through; `truncate` would block them.
    await sql`
      lock table place_imports in exclusive mode;
      delete from place_imports;
      delete from place_addresses;
      delete from place_entries`.execute(transaction);

    let unreportedAddressCount = 0;
    for (let offset = 0; offset < entries.length; offset += ENTRIES_PER_INSERT) {
      const batch = entries.slice(offset, offset + ENTRIES_PER_INSERT);
      await insertEntries(transaction, batch);
      for (const { addresses } of batch) unreportedAddressCount += addresses.length;
      if (unreportedAddressCount < ADDRESSES_PER_PROGRESS_REPORT) continue;
      reportProgress(`Stored ${Math.floor((100 * (offset + batch.length)) / entries.length)}%`);
      unreportedAddressCount = 0;
    }

    await sql`insert into place_imports (imported_at) values (${now})`.execute(transaction);
    await sql`analyze place_entries, place_addresses`.execute(transaction);
  });
  // Until the replaced rows are vacuumed, every index scan has to step over them.
  await sql`vacuum (truncate off) place_entries, place_addresses`.execute(db);
}
