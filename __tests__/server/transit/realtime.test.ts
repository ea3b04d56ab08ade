import { join } from 'node:path';

import bindings from 'gtfs-realtime-bindings';

import { NOW } from '../../../dev/fixtures/rows';
import { writeGtfsDirectory } from '../../../dev/server/transit/gtfsFiles';
import { importFeeds } from '../../../server/transit/importFeeds';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { createFeed, startAgencyServer, startTransit } from '../../support/transit';

const { FeedMessage } = bindings.transit_realtime;
const NOW_SEC = NOW.getTime() / 1000;
const SOURCE_NAME = 'transitRealtime:Test Transit';
const DIRECT_FEED = createFeed({ A: 'Home 12:20, Hub 12:30, Dock 12:50' });

function encodeMessage(updates, timestamp = NOW_SEC) {
  const entity = updates.map((tripUpdate, index) => ({ id: String(index), tripUpdate }));
  return FeedMessage.encode(
    FeedMessage.fromObject({ header: { gtfsRealtimeVersion: '2.0', timestamp }, entity }),
  ).finish();
}

const createUpdate = (stopTimeUpdate, trip = {}) => ({ trip: { tripId: 'A', ...trip }, stopTimeUpdate });
const createDelay = (minutes, trip = {}) =>
  createUpdate([{ stopSequence: 1, departure: { delay: minutes * 60 } }], trip);

/** Starts the planner on `feed`, after one poll of `message` at noon. */
async function startWithMessage(message, feed = DIRECT_FEED) {
  const bodies = { '/updates.pb': message };
  const dataDir = createTemporaryDirectory();
  const location = join(dataDir, 'gtfs');
  await writeGtfsDirectory(location, feed);
  const sources = [{ location, realtimeUrl: `${await startAgencyServer(bodies)}/updates.pb` }];
  await importFeeds(dataDir, sources);
  const transit = await startTransit(dataDir);
  await transit.advanceTime(0);
  return { ...transit, sources, setMessage: (next) => (bodies['/updates.pb'] = next) };
}

test.each([
  ['a late bus arrives later and leaves no later', createDelay(7), ['12:18 A 12:57']],
  ['a bus too late for the deadline is dropped', createDelay(11), []],
  ['an early bus leaves earlier and arrives no earlier', createDelay(-3), ['12:15 A 12:50']],
  ['seconds of earliness move nothing', createDelay(-0.5), ['12:18 A 12:50']],
  ['an implausible delay is ignored', createDelay(24 * 60), ['12:18 A 12:50']],
  ['a delay for the whole trip applies', { trip: { tripId: 'A' }, delay: 240 }, ['12:18 A 12:54']],
  [
    'a predicted time matches by stop id',
    createUpdate([{ stopId: 'Hub', arrival: { time: NOW_SEC + 35 * 60 } }]),
    ['12:18 A 12:55'],
  ],
  ['a cancelled trip is dropped', createUpdate([], { scheduleRelationship: 'CANCELED' }), []],
  ['a skipped stop allows no boarding', createUpdate([{ stopSequence: 1, scheduleRelationship: 'SKIPPED' }]), []],
  ['a skipped stop allows no alighting', createUpdate([{ stopSequence: 3, scheduleRelationship: 'SKIPPED' }]), []],
  [
    'a skipped stop on the way changes nothing',
    createUpdate([{ stopSequence: 2, scheduleRelationship: 'SKIPPED' }]),
    ['12:18 A 12:50'],
  ],
  [
    'NO_DATA ends a delay',
    createUpdate([
      { stopSequence: 1, departure: { delay: 420 } },
      { stopSequence: 2, scheduleRelationship: 'NO_DATA' },
    ]),
    ['12:18 A 12:50'],
  ],
  ['an update for another date is ignored', createDelay(7, { startDate: '20270113' }), ['12:18 A 12:50']],
  ['an update for an unknown trip is ignored', createDelay(7, { tripId: 'Z' }), ['12:18 A 12:50']],
])('%s', async (_name, update, expected) => {
  const transit = await startWithMessage(encodeMessage([update]));
  expect(await transit.findSummaries('13:00')).toEqual(expected);
});

test('a leg reports how late it is', async () => {
  const transit = await startWithMessage(encodeMessage([createDelay(7)]));
  expect((await transit.findOptions('13:00')).options[0].legs).toMatchObject([{ lateMin: 7 }]);
});

test('an update without a date leaves the run of the next day alone', async () => {
  const transit = await startWithMessage(encodeMessage([createUpdate([], { scheduleRelationship: 'CANCELED' })]));
  expect(await transit.findSummaries('2027-01-13T13:00:00-08:00')).toEqual(['12:18 A 12:50']);
});

test('a transfer that works only because the second bus is late is not offered', async () => {
  const feed = createFeed({ First: 'Home 12:10, Hub 12:30', A: 'Hub 12:28, Dock 12:40' });
  const transit = await startWithMessage(encodeMessage([createDelay(10)]), feed);
  expect(await transit.findSummaries('13:00')).toEqual([]);
});

test('start_time selects one departure of a frequency-based trip', async () => {
  const frequencies = [
    { trip_id: 'A', start_time: '12:00:00', end_time: '12:40:00', headway_secs: 1200, exact_times: 1 },
  ];
  const transit = await startWithMessage(encodeMessage([createDelay(4, { startTime: '12:20:00' })]), {
    ...DIRECT_FEED,
    frequencies,
  });
  expect(await transit.findSummaries('13:00')).toEqual(['12:18 A 12:54', '11:58 A 12:30']);
});

test('a cancelled trip stays cancelled when a new import is loaded between polls', async () => {
  const transit = await startWithMessage(encodeMessage([createUpdate([], { scheduleRelationship: 'CANCELED' })]));

  await importFeeds(transit.dataDir, transit.sources);
  await transit.advanceTime(0.5);

  expect(await transit.findSummaries('13:00')).toEqual([]);
});

describe('a cancelled trip', () => {
  const CANCELLATION = encodeMessage([createUpdate([], { scheduleRelationship: 'CANCELED' })]);

  test('stays cancelled after a restart, before any job has run', async () => {
    const { dataDir } = await startWithMessage(CANCELLATION);

    expect(await (await startTransit(dataDir)).findSummaries('13:00')).toEqual([]);
  });

  test.each([
    [5, []],
    [6, ['12:18 A 12:50']],
  ])('followed after %i minutes by an empty message gives %j', async (minutes, expected) => {
    const transit = await startWithMessage(CANCELLATION);

    transit.setMessage(encodeMessage([], NOW_SEC + minutes * 60));
    await transit.advanceTime(minutes);

    expect(await transit.findSummaries('13:00')).toEqual(expected);
  });
});

test.each([
  ['has never been read', true, null],
  ['has been read', false, encodeMessage([])],
])('when a realtime feed %s, realtimeOutage is %s', async (_description, expected, message) => {
  const transit = await startWithMessage(message);
  expect((await transit.findOptions('13:00')).realtimeOutage).toBe(expected);
});

test('a new poll replaces a cached plan', async () => {
  const transit = await startWithMessage(encodeMessage([createDelay(2)]));
  expect(await transit.findSummaries('13:00')).toEqual(['12:18 A 12:52']);

  transit.setMessage(encodeMessage([createDelay(6)]));
  await transit.advanceTime(1);

  expect(await transit.findSummaries('13:00')).toEqual(['12:18 A 12:56']);
});

test.each([
  ['a missing file', null],
  ['HTML', '<html>Down for maintenance</html>'],
  ['a message 6 minutes old', encodeMessage([createDelay(7)], NOW_SEC - 360)],
])('%s leaves the timetable serving and the source unhealthy', async (_name, message) => {
  const transit = await startWithMessage(message);
  expect(await transit.findSummaries('13:00')).toEqual(['12:18 A 12:50']);
  expect(transit.getSources()[SOURCE_NAME]).toEqual({ fetchedAt: null, healthy: false });
});

test('after the feed fails, the last delay still applies but is not reported as live', async () => {
  const transit = await startWithMessage(encodeMessage([createDelay(7)]));

  transit.setMessage(null);
  await transit.advanceTime(6);

  const { options } = await transit.findOptions('13:00');
  expect(options).toMatchObject([{ arriveAt: '2027-01-12T12:57:00-08:00', legs: [{ lateMin: null }] }]);
});
