import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // An import replaces all three tables in one transaction, so no foreign key is needed to keep them consistent.
  await sql`
    create table place_entries (
      street_id bigint unique,
      kind text not null,
      name text not null,
      locality text not null,
      name_key text not null,
      locality_key text not null,
      postcodes text not null,
      lat double precision not null,
      lon double precision not null,
      search_terms tsvector not null
    );
    create index place_entries_search_terms on place_entries using gin (search_terms) with (fastupdate = off);
    create index place_entries_town_search_terms on place_entries using gin (search_terms) with (fastupdate = off)
      where kind = 'town';

    create table place_addresses (
      street_id bigint not null,
      lat double precision not null,
      lon double precision not null,
      number integer not null,
      suffix text collate "C" not null,
      primary key (street_id, number, suffix)
    );
    create index place_addresses_number on place_addresses (number);

    create table place_imports (imported_at timestamptz not null);
  `.execute(db);
}
