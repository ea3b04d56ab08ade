import { sql } from 'kysely';

import type { Database } from '../database';

export async function up(db: Database): Promise<void> {
  await sql`
    -- Every write to a device's reminders locks its row here first.
    create table devices (
      id text collate "C" primary key,
      push_date text not null,
      push_count integer not null
    );

    create table reminders (
      id text collate "C" primary key,
      device_id text collate "C" not null references devices,
      sailing_id text not null,
      created_at timestamptz not null,
      mode text not null,
      place_id text,
      origin_lat double precision,
      origin_lon double precision,
      transit_option json,
      lead_min integer not null,
      buffer_min integer not null,
      language text not null,
      hour12 boolean not null,
      push_token text,
      status json not null,
      -- When the clock alone next changes the status. Null exactly when ended_at is set.
      due_at timestamptz,
      ended_at timestamptz,
      unique (device_id, sailing_id)
    ) with (fillfactor = 50);
    create index on reminders (due_at);

    create table notices (
      reminder_id text collate "C" not null references reminders on delete cascade,
      kind text not null,
      sequence integer not null,
      issued_at timestamptz not null,
      title text not null,
      body text not null,
      -- Null once no further push attempt is needed.
      next_attempt_at timestamptz,
      attempt_count integer not null default 0,
      sent_at timestamptz,
      primary key (reminder_id, kind, sequence)
    );
    create index on notices ((kind <> 'timeToLeave'), next_attempt_at) where next_attempt_at is not null;
  `.execute(db);
}
