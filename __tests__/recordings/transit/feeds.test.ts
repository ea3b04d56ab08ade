import { readFileSync } from 'node:fs';

import { createSeededRandom } from '../../../dev/random';
import { pacificTime } from '../../../server/pacific';
import { importFeeds } from '../../../server/transit/importFeeds';
import { decodeTripUpdates } from '../../../server/transit/realtime/tripUpdates';
import { coversDate } from '../../../server/transit/serviceDays';
import { listFeeds } from '../../../server/transit/timetable';
import { recording } from '../../support/recordings';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { readPublishedTimetable, startTransit } from '../../support/transit';
import { createFrontComparer } from '../../support/transitBruteForce';

const FEEDS = [
  'kitsap-transit-2026-03',
  'sound-transit-rail-2026-03',
  'kcm-water-taxi-link-2017-11',
  'kcm-morning-slice-2021-09',
];
const QUERY_COUNT = 100;
const dataDir = createTemporaryDirectory();

beforeAll(
  () =>
    importFeeds(
      dataDir,
      FEEDS.map((name) => ({ location: recording('gtfs', `${name}.zip`), realtimeUrl: null })),
    ),
  180_000,
);

test.each([
  ['Poulsbo to Bainbridge', [47.736, -122.646], 3, '2026-04-15T08:35:00-07:00', 'bus', '390'],
  ['Lynnwood to Seattle', [47.816, -122.295], 7, '2026-04-15T08:35:00-07:00', 'rail', '1 Line'],
  ['the U District to Seattle after midnight', [47.66, -122.314], 7, '2026-04-16T00:40:00-07:00', 'rail', '1 Line'],
  ['West Seattle to Seattle', [47.587, -122.381], 7, '2017-12-06T08:35:00-08:00', 'waterTaxi', '973'],
  ['downtown to Vashon', [47.605, -122.335], 22, '2017-12-06T08:35:00-08:00', 'waterTaxi', '975'],
  ['Port Orchard to Bremerton', [47.54, -122.636], 4, '2026-04-15T08:35:00-07:00', 'waterTaxi', '500'],
  ['downtown to Kingston', [47.605, -122.335], 12, '2026-04-15T08:35:00-07:00', 'waterTaxi', '404'],
  ['downtown to Southworth', [47.605, -122.335], 20, '2026-04-15T08:35:00-07:00', 'waterTaxi', '405'],
  ['Alaska Junction to Fauntleroy', [47.561, -122.387], 9, '2021-09-08T09:35:00-07:00', 'bus', 'C Line'],
])('%s finds its line', async (_name, [lat, lon], terminalId, arriveBy, mode, line) => {
  const { options } = await (await startTransit(dataDir)).findOptions(arriveBy, { lat, lon }, terminalId);
  expect(options).toContainEqual(expect.objectContaining({ mode, line }));
});

test('a date after every feed is reported as expired', async () => {
  await expect((await startTransit(dataDir)).findOptions('13:00')).rejects.toMatchObject({ code: 'timetable_expired' });
});

test.each([
  ['2026-04-15', [3, 4, 7, 12, 20], 6, 25],
  ['2017-12-06', [7, 7, 22], 6, 25],
  ['2021-09-08', [7, 9], 8, 11],
])(
  'the scan agrees with exhaustive search on %s',
  async (date, terminalIds, firstHour, lastHour) => {
    const timetable = await readPublishedTimetable(dataDir);
    const compareFronts = createFrontComparer(timetable);
    const stops = listFeeds(timetable.sources).flatMap((feed) => (coversDate(feed, date) ? feed.stops : []));
    const random = createSeededRandom(date);
    const pickItem = (items) => items[Math.floor(random() * items.length)];

    let answeredCount = 0;
    for (let query = 0; query < QUERY_COUNT; query++) {
      const arriveBy = pacificTime(date, Math.floor((firstHour + random() * (lastHour - firstHour)) * 60));
      const { actual, expected } = compareFronts(pickItem(stops), pickItem(terminalIds), arriveBy);
      expect(actual).toEqual(expected);
      if (expected.length > 0) answeredCount++;
    }
    expect(answeredCount).toBeGreaterThan(QUERY_COUNT / 2);
  },
  180_000,
);

test('a feed of vehicle positions decodes to no trip updates', () => {
  const { createdAt, updates } = decodeTripUpdates(readFileSync(recording('gtfs', 'rt-kcm-vehicle-positions-2021.pb')));
  expect([createdAt.toISOString().slice(0, 16), updates]).toEqual(['2021-09-02T15:31', []]);
});
