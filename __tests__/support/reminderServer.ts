import { hash, randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import { closeAfterTest } from './server';
import { aSailing, counted, inMinutes, NOW } from '../../dev/fixtures/rows';
import { throwawayDatabase } from '../../dev/server/databases';
import { createPushRelay } from '../../dev/server/push';
import { createReminderServer } from '../../dev/server/push/reminderServer';
import { stoppedClock } from '../../dev/stoppedClock';

export const SECOND = 1 / 60;

/** Departs at 14:00. With the default 20-minute drive, leave-by is 13:10 and "Time to leave" is due at 13:05. */
export const SAILING = counted(aSailing({ scheduledDepart: inMinutes(120) }), 40);

/** Twenty-five more sailings, every 20 minutes from 14:50. */
export const LATER_SAILINGS = Array.from({ length: 25 }, (_, index) =>
  counted(aSailing({ scheduledDepart: inMinutes(170 + index * 20) }), 40),
);

export const REQUEST = {
  sailingId: SAILING.id,
  mode: 'drive',
  placeId: null,
  originLat: 47.7,
  originLon: -122.56,
  leadMin: 5,
  bufferMin: 10,
  pushToken: 'test-token',
};

let database;

beforeAll(async () => {
  database = await throwawayDatabase();
});
beforeEach(() => sql`delete from reminders; delete from devices`.execute(database.db));
afterAll(() => database.close());

/** An API client for one install. */
export function createClient(api, secret = randomBytes(32).toString('hex')) {
  const deviceId = hash('sha256', secret);
  const sendRequest = (method, url, payload?) =>
    api.inject({ method, url, payload, headers: { authorization: `Bearer ${secret}` } });
  const listReminders = async () => (await sendRequest('GET', `/reminders?device=${deviceId}`)).json().reminders;
  return {
    secret,
    deviceId,
    sendRequest,
    listReminders,
    getReminder: async () => (await listReminders())[0],
    armReminder: (fields = {}) => sendRequest('POST', '/reminders', { ...REQUEST, ...fields }),
  };
}

/** Starts the reminder subject on this file's database. `previous` simulates a restart of that server. */
export async function startReminderServer(previous?) {
  const { clock = stoppedClock(NOW), relay = createPushRelay(), secret } = previous ?? {};
  const server = closeAfterTest(
    await createReminderServer(database.db, clock, [SAILING, ...LATER_SAILINGS], relay.channel),
  );
  server.driveTimes.fixedMin = 20;
  return {
    ...server,
    ...createClient(server.api, secret),
    clock,
    relay,
    database,
    advanceMinutes: (minutes) => server.catchUp(clock.advance(minutes)),
    setSailing: (sailing) => server.sailings.set(sailing.id, sailing),
    getSentTitles: () => relay.sent.map(({ title }) => title),
    queryRows: async (text) => (await sql.raw(text).execute(database.db)).rows,
  };
}

export function getErrorSummary(response) {
  return [response.statusCode, response.json().error?.code];
}
