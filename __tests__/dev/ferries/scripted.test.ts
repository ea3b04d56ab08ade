import { metresBetween, minutesBetween, terminalById } from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';

import { NOW } from '../../../dev/fixtures/rows';
import { scriptedFerries } from '../../../dev/server/ferries';
import { createFerryFeeds } from '../../../server/operator/ferries';
import { ferryClient } from '../../support/ferries';

const TODAY = '2027-01-12';
const after = (minutes) => addMinutes(NOW, minutes);
const clientFor = (script) => ferryClient(scriptedFerries(script));

test('a sailing needs only a time: it is the Tacoma from Seattle to Bainbridge', async () => {
  const client = await clientFor({ sailings: [{ at: after(60), spaces: 40 }, { at: after(120) }] });
  expect(await client.timetable('sea-bi', TODAY)).toMatchObject([
    { departTerminalId: 7, arriveTerminalId: 3, scheduledDepart: after(60), vesselName: 'Tacoma', takesCars: true },
    { scheduledDepart: after(120) },
  ]);
  expect(await client.space()).toMatchObject([{ scheduledDepart: after(60), spacesLeft: 40, capacity: 197 }]);
  expect(await client.timetable('f-v-s', TODAY)).toEqual([]);
  expect(await client.timetable('sea-bi', '2027-01-13')).toEqual([]);
});

test('a count can follow the clock', async () => {
  const client = await clientFor({ sailings: [{ at: after(60), spaces: (now) => 40 - minutesBetween(NOW, now) }] });
  client.clock.advance(12);
  expect(await client.space()).toMatchObject([{ spacesLeft: 28 }]);
});

test('a boat lies at its dock until it leaves, then follows its track', async () => {
  const client = await clientFor({ boats: [{ from: 8, scheduled: after(-7), leftDock: after(3), eta: after(33) }] });
  const [docked] = await client.vessels();
  expect(docked).toMatchObject({ atDock: true, routeId: 'ed-king', scheduledDepart: after(-7), eta: null, speedKn: 0 });
  expect(metresBetween(docked, terminalById(8))).toBeLessThan(50);

  client.clock.advance(18);
  const [crossing] = await client.vessels();
  expect(crossing).toMatchObject({ atDock: false, leftDock: after(3), eta: after(33), updatedAt: after(18) });
  expect(metresBetween(crossing, terminalById(8))).toBeGreaterThan(3000);
});

test('a bulletin added along the way keeps the id and time of its first showing', async () => {
  const script = { bulletins: [{ title: 'Later', at: after(30) }] };
  const client = await clientFor(script);
  expect(await client.bulletins()).toEqual([]);

  script.bulletins.push({ title: 'Galley closed', text: '<p>No coffee.</p>' });
  const first = await client.bulletins();
  expect(first).toMatchObject([{ routeIds: ['sea-bi'], text: 'No coffee.', publishedAt: after(0) }]);
  client.clock.advance(5);
  expect(await client.bulletins()).toEqual(first);
});

test('history holds the crossings that a boat has made between two dates', async () => {
  const crossing = (minutes, vessel) => ({ at: after(minutes), leftDock: after(minutes + 4), vessel });
  const client = await clientFor({
    history: [-3000, -60, 60].map((minutes) => crossing(minutes, 'Walla Walla')).concat(crossing(-90, 'Tacoma')),
  });
  expect(await client.history('Walla Walla', '2027-01-11', TODAY)).toMatchObject([{ leftDock: after(-56) }]);
});

test('a wrong access code is refused', async () => {
  const { operator } = await clientFor({});
  await expect(createFerryFeeds({ ...operator.settings, accessCode: 'wrong' }).vessels()).rejects.toThrow(
    'Access Code',
  );
});

test('a day can be fetched until 03:00 the next morning, and one far ahead cannot', async () => {
  const client = await clientFor({ sailings: [{ at: after(60) }] });
  client.clock.advance(14 * 60 + 59);
  expect(await client.timetable('sea-bi', TODAY)).toHaveLength(1);
  client.clock.advance(1);
  await expect(client.timetable('sea-bi', TODAY)).rejects.toThrow('The TripDate 1/12/2027 is not valid');
  await expect(client.timetable('sea-bi', '2028-01-01')).rejects.toThrow('is not valid');
});
