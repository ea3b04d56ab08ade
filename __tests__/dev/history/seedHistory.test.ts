import { planningDates } from '@dockward/core';

import { NOW } from '../../../dev/fixtures/rows';
import { seedHistory } from '../../../dev/server/history';
import { createSampleServer } from '../../../dev/server/sampleServer';
import { stoppedClock } from '../../../dev/stoppedClock';
import { loadDepartures, loadFillRecords } from '../../../server/forecast/log/tables';
import { createFerryFeeds } from '../../../server/operator/ferries';
import { TODAY } from '../../support/departures';

let server;

beforeAll(async () => {
  server = await createSampleServer({ clock: stoppedClock(NOW), seed: ['history'] });
  await server.catchUp(NOW);
});

afterAll(() => server.close());

async function fetchSailings(route, date) {
  return (await server.api.inject(`/sailings?route=${route}&date=${date}`)).json().sailings;
}

test.each(planningDates(TODAY))('a sailing on %s filled on 3 of the last 4 same weekdays', async (date) => {
  const histories = (await fetchSailings('sea-bi', date)).map(({ fillHistory }) => fillHistory);
  expect(histories).toContainEqual({ days: 4, filledDays: 3, minutesBefore: 25 });
});

test('terminals that publish no count have no fill history', async () => {
  const histories = (await fetchSailings('f-v-s', TODAY)).map(({ fillHistory }) => fillHistory);
  expect(new Set(histories)).toEqual(new Set([null]));
});

test('the vessel that is always late is forecast late tomorrow', async () => {
  const sailings = (await fetchSailings('ed-king', '2027-01-13')).filter(({ vesselName }) => vesselName === 'Puyallup');
  const lateSailings = sailings.filter(({ forecast }) => forecast.minutes >= 5);
  expect(lateSailings.length).toBeGreaterThan(sailings.length / 2);
});

test('seeding again gives the same log', async () => {
  const { db } = server.database;
  const range = [new Date('2000-01-01'), new Date(TODAY)];
  const countRows = async () => [
    (await loadDepartures(db, ...range)).length,
    (await loadFillRecords(db, ...range)).length,
  ];
  const expectedCounts = await countRows();
  await seedHistory(db, createFerryFeeds(server.operator.settings), NOW);
  expect(await countRows()).toEqual(expectedCounts);
});
