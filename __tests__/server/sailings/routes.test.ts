import { gunzipSync } from 'node:zlib';

import { DIRECTIONS, directionOf, planningDates, RouteId, SailingsReply } from '@dockward/core';

import { startScriptedServer } from './scriptedServer';
import { inMinutes, NOW } from '../../../dev/fixtures/rows';
import { createSimulatedFerries } from '../../../dev/server/ferries';
import { BAINBRIDGE, BREMERTON } from '../../support/tracking';

const GZIP = { 'accept-encoding': 'gzip' };

describe('GET /sailings', () => {
  test('lists all fourteen directions on each planning day', async () => {
    const server = await startScriptedServer({}, { ferries: createSimulatedFerries(NOW) });

    for (const date of planningDates('2027-01-12')) {
      const responses = await Promise.all(
        RouteId.options.map((id) => server.get(`/sailings?route=${id}&date=${date}`)),
      );
      const sailings = responses.flatMap((response) => SailingsReply.parse(response.json()).sailings);

      expect(new Set(sailings.map(directionOf))).toEqual(new Set(DIRECTIONS));
    }
  });

  test.each([
    ['', 'route'],
    ['route=ana-sj', 'route'],
    ['route=sea-bi&date=tomorrow', 'date'],
    ['route=sea-bi&date=2027-01-11', 'date'],
    ['route=sea-bi&date=2027-01-19', 'date'],
  ])('refuses "%s" with a 400 that names %s', async (query, field) => {
    const server = await startScriptedServer({});

    const response = await server.get(`/sailings?${query}`);

    expect(response.statusCode).toBe(400);
    expect(response.json().error).toEqual({ code: 'bad_request', message: expect.stringMatching(`^${field}: `) });
  });

  test('sends the same body compressed', async () => {
    const server = await startScriptedServer({ sailings: [{ at: inMinutes(60) }] });

    const compressed = await server.get('/sailings?route=sea-bi', GZIP);

    expect(JSON.parse(gunzipSync(compressed.rawPayload).toString())).toEqual(await server.fetchDay());
  });

  test('answers 304 until the next poll', async () => {
    const server = await startScriptedServer({ sailings: [{ at: inMinutes(60) }] });
    const { etag } = (await server.get('/sailings?route=sea-bi')).headers;
    const getRevalidationStatus = async () =>
      (await server.get('/sailings?route=sea-bi', { 'if-none-match': etag })).statusCode;

    expect(await getRevalidationStatus()).toBe(304);
    await server.step(1);
    expect(await getRevalidationStatus()).toBe(200);
  });

  test('stays under 7 kB compressed on every route after an hour of counts', async () => {
    const server = await startScriptedServer({}, { ferries: createSimulatedFerries(NOW) });
    for (let minute = 0; minute < 60; minute++) await server.step(1);

    for (const routeId of RouteId.options) {
      expect((await server.get(`/sailings?route=${routeId}`, GZIP)).rawPayload.length).toBeLessThan(7000);
    }
  });

  test("names the live vessel instead of the timetable's", async () => {
    const server = await startScriptedServer({
      sailings: [{ at: inMinutes(10) }, { at: inMinutes(60), from: BAINBRIDGE }],
      boats: [{ vessel: 'Kaleetan', scheduled: inMinutes(10) }],
    });

    expect(await server.fetchSailings()).toMatchObject(Array(2).fill({ vesselId: 17, vesselName: 'Kaleetan' }));
  });

  test('keeps apart two routes that leave Seattle at the same time', async () => {
    const at = inMinutes(-9);
    const server = await startScriptedServer({
      sailings: [{ at }, { at, to: BREMERTON, vessel: 'Kaleetan' }],
      boats: [{ scheduled: at }, { scheduled: at, leftDock: at, to: BREMERTON, vessel: 'Kaleetan' }],
    });

    expect(await server.fetchSailings('route=sea-bi')).toMatchObject([{ departed: false, delay: { minutes: 9 } }]);
    expect(await server.fetchSailings('route=sea-br')).toMatchObject([{ departed: true, delay: null }]);
  });

  test('marks a sailing without evidence as departed only after 90 minutes', async () => {
    const server = await startScriptedServer({ sailings: [{ at: inMinutes(-91) }, { at: inMinutes(-90) }] });

    expect(await server.fetchSailings()).toMatchObject([{ departed: true }, { departed: false, tracked: false }]);
  });
});

describe('GET /vessels', () => {
  const sailings = [{ at: inMinutes(-12) }, { at: inMinutes(40), from: BAINBRIDGE }];

  async function fetchVessel(boat) {
    const server = await startScriptedServer({ sailings, boats: [{ scheduled: inMinutes(-12), ...boat }] });
    const sailingIds = (await server.fetchSailings()).map(({ id }) => id);
    const [vessel] = (await server.fetchVessels()).vessels;
    return { ...vessel, nextSailingIndex: sailingIds.indexOf(vessel.nextSailingId) };
  }

  test('gives a docked vessel the delay and id of the sailing that it is loading', async () => {
    expect(await fetchVessel({})).toMatchObject({
      name: 'Tacoma',
      routeId: 'sea-bi',
      lateMin: 12,
      nextSailingIndex: 0,
    });
  });

  test('gives a vessel under way its departure delay and its return sailing', async () => {
    expect(await fetchVessel({ leftDock: inMinutes(-4) })).toMatchObject({ lateMin: 8, nextSailingIndex: 1 });
  });

  test('gives a vessel out of service no delay and no sailing', async () => {
    expect(await fetchVessel({ inService: false })).toMatchObject({ lateMin: 0, nextSailingId: null });
  });

  test('caps an implausible ETA', async () => {
    expect(await fetchVessel({ leftDock: inMinutes(-10), eta: inMinutes(120) })).toMatchObject({ eta: inMinutes(30) });
  });

  test('limits a position timestamp in the future to the time of the poll', async () => {
    expect(await fetchVessel({ updatedAt: inMinutes(600) })).toMatchObject({ updatedAt: inMinutes(0) });
  });
});
