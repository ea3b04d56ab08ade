import { setImmediate } from 'node:timers/promises';

import { getNextDueTime, getSailingStatus, type Travel, type TravelMode } from '@dockward/core';
import { sql } from 'kysely';

import { evaluateReminders, listOpenTargets } from './evaluate';
import type { ReminderContext, ReminderRecord } from './records';
import { findReminders, loadDevices, saveChanges, selectDevices } from './repository';
import { TIMED_OUT, waitWithTimeout } from './timeout';
import { fetchTravel, getTravelKey, LOOKUP_TIMEOUT_MS } from './travel';

export const DEVICES_PER_BATCH = 250;

/** After this many consecutive timeouts, the rest of a sweep skips that travel mode's lookups. */
const MAX_CONSECUTIVE_TIMEOUTS = 3;

const FAILED_LOOKUP: Travel = { kind: 'unknown' };

/** Returns a lookup for one sweep. It never rejects, and resolves with null for a reminder that needs none. */
function createTravelLookup(context: ReminderContext): (reminder: ReminderRecord) => Promise<Travel | null> {
  const timeoutCounts: Record<TravelMode, number> = { drive: 0, transit: 0 };
  return async ({ sailingId, mode, origin, transitOption }) => {
    const now = context.clock.now();
    const sailing = context.board.getSailing(sailingId);
    if (!sailing || !origin) return null;
    if (['cancelled', 'departed'].includes(getSailingStatus(sailing, now))) return null;
    if (timeoutCounts[mode] >= MAX_CONSECUTIVE_TIMEOUTS) return FAILED_LOOKUP;

    // A lookup can be synchronous and CPU-bound. Yielding lets due notices and requests run between lookups.
    await setImmediate();
    const lookup = fetchTravel(context, sailing, { mode, origin, transitOption }, now).catch(() => FAILED_LOOKUP);
    const travel = await waitWithTimeout(lookup, LOOKUP_TIMEOUT_MS);
    timeoutCounts[mode] = travel === TIMED_OUT ? timeoutCounts[mode] + 1 : 0;
    return travel === TIMED_OUT ? FAILED_LOOKUP : travel;
  };
}

function getLookupKey(reminder: ReminderRecord): string {
  return `${reminder.id}|${getTravelKey(reminder)}`;
}

/** Re-evaluates every open reminder on fresh travel times. Lookups happen before any lock is taken. */
export async function sweepReminders(context: ReminderContext, shutdownSignal: AbortSignal): Promise<void> {
  const { db, board, clock } = context;
  const lookUpTravel = createTravelLookup(context);

  let cursor: string | undefined = '';
  while (cursor !== undefined) {
    const page: { id: string }[] = await db
      .selectFrom('devices')
      .select('id')
      .where('id', '>', cursor)
      .orderBy('id')
      .limit(DEVICES_PER_BATCH)
      .execute();
    const deviceIds = page.map(({ id }) => id);
    if (deviceIds.length === 0) return;

    // Keyed by the lookup's inputs, so that a reminder edited in the meantime does not get an outdated result.
    const travelByKey = new Map<string, Travel | null>();
    for (const reminder of await findReminders(db, deviceIds)) {
      if (shutdownSignal.aborted) return;
      travelByKey.set(getLookupKey(reminder), await lookUpTravel(reminder));
    }

    await db.transaction().execute(async (transaction) => {
      const query = selectDevices(transaction)
        .where('id', '=', sql<string>`any(${deviceIds})`)
        .forUpdate();
      const targets = listOpenTargets(await loadDevices(transaction, query));
      for (const target of targets) target.travel = travelByKey.get(getLookupKey(target.reminder)) ?? null;
      const now = clock.now();
      await saveChanges(transaction, evaluateReminders(board, targets, now), now);
    });
    cursor = deviceIds[DEVICES_PER_BATCH - 1];
  }
}

/** Advances the reminders that are due, on their last known travel times, so that it never waits for a source. */
export async function processDueReminders({ db, board, clock }: ReminderContext): Promise<void> {
  const dueRows = await db
    .selectFrom('reminders')
    .select('device_id')
    .distinct()
    .where('due_at', '<=', clock.now())
    .execute();
  const dueDeviceIds = dueRows.map((row) => row.device_id);

  for (let start = 0; start < dueDeviceIds.length; start += DEVICES_PER_BATCH) {
    await db.transaction().execute(async (transaction) => {
      // A locked device is picked up by the next run if its lock holder leaves it due.
      const query = selectDevices(transaction)
        .where('id', '=', sql<string>`any(${dueDeviceIds.slice(start, start + DEVICES_PER_BATCH)})`)
        .forUpdate()
        .skipLocked();
      const devices = await loadDevices(transaction, query);
      const now = clock.now();
      const targets = listOpenTargets(devices).filter(
        ({ reminder }) => getNextDueTime(reminder.status, reminder.leadMin) <= now,
      );
      await saveChanges(transaction, evaluateReminders(board, targets, now), now);
    });
  }
}
