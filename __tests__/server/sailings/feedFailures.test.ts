import { setTimeout } from 'node:timers/promises';

import { startScriptedServer } from './scriptedServer';
import { inMinutes } from '../../../dev/fixtures/rows';

const FEED_PATHS = {
  timetable: '/rest/schedule/',
  vessels: '/vessellocations',
  space: '/terminalsailingspace',
  bulletins: '/alerts',
};

const script = {
  sailings: [{ at: inMinutes(-7), spaces: 30 }],
  boats: [{ scheduled: inMinutes(-7) }],
  bulletins: [{ title: 'Elevator closed' }],
};

test.each(Object.entries(FEED_PATHS))('a failing %s feed is the only unhealthy source', async (name, path) => {
  const server = await startScriptedServer(script);
  server.operator.setFault(path, 'nonsense');
  await server.step(5);

  const healthy = { fetchedAt: inMinutes(5), healthy: true };
  expect((await server.fetchDay()).sources).toEqual({
    timetable: healthy,
    vessels: healthy,
    space: healthy,
    bulletins: healthy,
    [name]: { fetchedAt: inMinutes(0), healthy: false },
  });
});

test.each(['fail', 'html', 'empty', 'nonsense'])('the fault "%s" on every feed changes no data', async (fault) => {
  const server = await startScriptedServer(script);
  const [{ sailings, bulletins }, { vessels }] = [await server.fetchDay(), await server.fetchVessels()];
  server.operator.setFault('/ferries/', fault);
  await server.step(5);

  expect(await server.fetchDay()).toMatchObject({ sailings, bulletins });
  expect(await server.fetchVessels()).toMatchObject({ vessels });
});

test('a sailing keeps its delay but is untracked once the vessel feed has been down for over 5 minutes', async () => {
  const server = await startScriptedServer(script);
  server.operator.setFault(FEED_PATHS.vessels, 'fail');
  await server.step(6);

  expect(await server.fetchSailings()).toMatchObject([{ tracked: false, departed: false, delay: { minutes: 7 } }]);
});

describe('the age of the vessel feed', () => {
  async function pollStatus(boats, elapsedMin) {
    const server = await startScriptedServer({ boats });
    await server.step(elapsedMin);
    return (await server.fetchDay()).sources.vessels;
  }

  test.each([
    [5, true],
    [6, false],
    [30, false],
  ])('is that of its frozen positions, which after %i minutes gives healthy %p', async (elapsedMin, healthy) => {
    expect(await pollStatus([{ updatedAt: inMinutes(0) }], elapsedMin)).toEqual({ fetchedAt: inMinutes(0), healthy });
  });

  test('is known when the feed froze before the server started', async () => {
    expect(await pollStatus([{ updatedAt: inMinutes(-30) }], 1)).toEqual({ fetchedAt: inMinutes(-30), healthy: false });
  });

  test("ignores an idle vessel's old position", async () => {
    const boats = [{}, { vessel: 'Spokane', inService: false, updatedAt: inMinutes(-600) }];

    expect(await pollStatus(boats, 30)).toEqual({ fetchedAt: inMinutes(30), healthy: true });
  });

  test('ignores a timestamp far in the future', async () => {
    const boats = [{ updatedAt: inMinutes(0) }, { vessel: 'Spokane', updatedAt: inMinutes(600) }];

    expect(await pollStatus(boats, 30)).toEqual({ fetchedAt: inMinutes(0), healthy: false });
  });
});

test('a count is served while the other feeds are still hanging', async () => {
  const server = await startScriptedServer(script, { operatorTimeoutMs: 600_000 });
  for (const name of ['timetable', 'vessels', 'bulletins']) server.operator.setFault(FEED_PATHS[name], 'hang');

  server.tick(server.clock.advance(5));
  while ((await server.fetchDay()).sources.space.fetchedAt !== inMinutes(5)) await setTimeout(10);

  expect(await server.fetchSailings()).toMatchObject([{ spacesUpdatedAt: inMinutes(5) }]);
});

test('a request causes no call to the operator', async () => {
  const ferries = Object.fromEntries(
    [...Object.keys(FEED_PATHS), 'history'].map((name) => [name, jest.fn().mockRejectedValue(new Error('down'))]),
  );
  const server = await startScriptedServer({}, { overrides: { ferries } });
  jest.clearAllMocks();

  await server.get('/sailings?route=sea-bi');
  await server.get('/vessels');

  for (const feed of Object.values(ferries)) expect(feed).not.toHaveBeenCalled();
});
