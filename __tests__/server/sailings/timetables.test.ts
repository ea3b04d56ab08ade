import { startScriptedServer } from './scriptedServer';
import { inMinutes } from '../../../dev/fixtures/rows';
import { scriptedFerries } from '../../../dev/server/ferries';
import { ferryApi } from '../../../dev/server/ferries/api';
import { createWireSchedule, ferryClient } from '../../support/ferries';
import { FAUNTLEROY, SOUTHWORTH, VASHON } from '../../support/tracking';

const TIMETABLE_PATH = '/rest/schedule/';
const REFRESH_MIN = 5;

async function pollCancelledFlags(server, query) {
  await server.step(REFRESH_MIN);
  return (await server.fetchSailings(query)).map(({ cancelled }) => cancelled);
}

function createTimetableFeed(terminalCombo) {
  const listNothing = () => [];
  return ferryApi({
    terminalCombo,
    vessels: listNothing,
    space: listNothing,
    alerts: listNothing,
    history: listNothing,
  });
}

describe('a sailing that the timetable omits', () => {
  const [kept, omitted] = [{ at: inMinutes(60) }, { at: inMinutes(120) }];
  let script;
  let server;

  beforeEach(async () => {
    script = { sailings: [kept, omitted] };
    server = await startScriptedServer(script);
    script.sailings = [kept];
  });

  test('is cancelled by the second timetable in a row', async () => {
    expect(await pollCancelledFlags(server)).toEqual([false, false]);
    expect(await pollCancelledFlags(server)).toEqual([false, true]);
  });

  test('is reinstated when it is listed again', async () => {
    await server.step(REFRESH_MIN);
    await server.step(REFRESH_MIN);
    script.sailings = [kept, omitted];

    expect(await pollCancelledFlags(server)).toEqual([false, false]);
  });

  test('is not cancelled by empty timetables', async () => {
    script.sailings = [];
    await server.step(REFRESH_MIN);

    expect(await pollCancelledFlags(server)).toEqual([false, false]);
    expect((await server.fetchDay()).sources.timetable).toEqual({ fetchedAt: inMinutes(0), healthy: false });
  });
});

describe('a side of the triangle that the operator says has no service', () => {
  const toVashon = { at: inMinutes(60), from: FAUNTLEROY, to: VASHON };
  let server;

  beforeEach(async () => {
    const script = { sailings: [toVashon, { at: inMinutes(90), from: VASHON, to: SOUTHWORTH }] };
    server = await startScriptedServer(script);
    script.sailings = [toVashon];
    await server.step(REFRESH_MIN);
  });

  test('makes the timetable unhealthy while its sailings still show', async () => {
    expect(await server.fetchDay('route=f-v-s')).toMatchObject({
      sailings: [{ cancelled: false }, { cancelled: false }],
      sources: { timetable: { fetchedAt: inMinutes(0), healthy: false } },
    });
  });

  test('is cancelled by the second reply in a row', async () => {
    expect(await pollCancelledFlags(server, 'route=f-v-s')).toEqual([false, true]);
    expect((await server.fetchDay('route=f-v-s')).sources.timetable.healthy).toBe(true);
  });
});

describe('a direction that has no rows while another is intact', () => {
  /** Serves one sailing in each direction, or the `Times` that `timesByDirection` holds for it. */
  function startServerWithTimes(timesByDirection) {
    function createCombo(_date, from, to) {
      const [combo] = createWireSchedule([{}], { DepartingTerminalID: from, ArrivingTerminalID: to }).TerminalCombos;
      return { ...combo, Times: timesByDirection[`${from}>${to}`] ?? combo.Times };
    }
    return startScriptedServer({}, { ferries: createTimetableFeed(createCombo) });
  }

  test.each([
    ['sea-bi', { '3>7': [] }, 2],
    ['sea-bi', { '3>7': [{ DepartingTime: 'soon' }] }, 2],
    ['f-v-s', { '20>22': [], '22>20': [] }, 6],
  ])('on %s with %j is unhealthy and cancels nothing', async (routeId, faultyTimes, sailingCount) => {
    const timesByDirection = {};
    const server = await startServerWithTimes(timesByDirection);
    Object.assign(timesByDirection, faultyTimes);
    await server.step(REFRESH_MIN);
    await server.step(REFRESH_MIN);

    expect(await server.fetchDay(`route=${routeId}`)).toMatchObject({
      sailings: Array(sailingCount).fill({ cancelled: false }),
      sources: { timetable: { fetchedAt: inMinutes(0), healthy: false } },
    });
  });

  test('on the first load is unhealthy, and the intact direction is served', async () => {
    const server = await startServerWithTimes({ '3>7': [] });

    expect(await server.fetchDay()).toMatchObject({
      sailings: [{ departTerminalId: 7 }],
      sources: { timetable: { healthy: false } },
    });
  });
});

test("a reply that holds another day's sailings is not served under the requested date", async () => {
  const [todayCombo] = createWireSchedule([{}]).TerminalCombos;
  const ferries = createTimetableFeed(() => todayCombo);
  const server = await startScriptedServer({}, { ferries });

  expect(await server.fetchSailings()).toHaveLength(1);
  expect((await server.get('/sailings?route=sea-bi&date=2027-01-13')).statusCode).toBe(503);
});

test('a day is unavailable until its timetable has loaded', async () => {
  const server = await startScriptedServer({ sailings: [{ at: '2027-01-19T09:00:00-08:00' }] });
  server.operator.setFault(TIMETABLE_PATH, 'fail');
  await server.step(24 * 60);

  const response = await server.get('/sailings?route=sea-bi&date=2027-01-19');
  expect([response.statusCode, response.json().error.code]).toEqual([503, 'unavailable']);

  server.operator.setFault(TIMETABLE_PATH, null);
  await server.step(REFRESH_MIN);
  expect(await server.fetchSailings('route=sea-bi&date=2027-01-19')).toHaveLength(1);
});

test('a date that keeps failing does not block the later dates', async () => {
  const script = { sailings: [] };
  const server = await startScriptedServer(script);
  server.operator.setFault(`${TIMETABLE_PATH}2027-01-13`, 'fail');
  script.sailings = [{ at: '2027-01-15T09:00:00-08:00' }];
  await server.step(60);
  await server.step(1);

  expect(await server.fetchSailings('route=sea-bi&date=2027-01-15')).toHaveLength(1);
});

test("one route's failure leaves the other routes healthy", async () => {
  const server = await startScriptedServer({});
  server.operator.setFault(`${TIMETABLE_PATH}2027-01-12/5`, 'fail');
  await server.step(REFRESH_MIN);

  expect((await server.fetchDay('route=sea-bi')).sources.timetable.healthy).toBe(false);
  expect((await server.fetchDay('route=sea-br')).sources.timetable).toEqual({ fetchedAt: inMinutes(5), healthy: true });
});

describe('the service day', () => {
  const lastSailing = '2027-01-13T02:50:00-08:00';
  const script = { sailings: [{ at: lastSailing }], boats: [{ scheduled: lastSailing }] };
  let server;

  beforeEach(async () => {
    server = await startScriptedServer(script, { at: '2027-01-13T02:59:00-08:00' });
  });

  test('turns over at 03:00, not at midnight', async () => {
    expect((await server.fetchDay()).date).toBe('2027-01-12');
    await server.step(1);
    expect((await server.fetchDay()).date).toBe('2027-01-13');
  });

  test('keeps tracking a pending sailing of the previous day', async () => {
    await server.step(11);

    expect(await server.fetchSailings('route=sea-bi&date=2027-01-12')).toMatchObject([
      { departed: false, delay: { minutes: 20 } },
    ]);
  });

  test('refuses the previous day once none of its sailings can be pending', async () => {
    await server.step(91);

    expect((await server.get('/sailings?route=sea-bi&date=2027-01-12')).statusCode).toBe(400);
  });
});

test('a previous day that was never loaded is refused, since it cannot be fetched', async () => {
  const server = await startScriptedServer({}, { at: '2027-01-13T03:10:00-08:00' });

  expect((await server.get('/sailings?route=sea-bi&date=2027-01-12')).statusCode).toBe(400);
});

test('positions that arrive before the first timetable are applied as soon as it loads', async () => {
  const script = { sailings: [{ at: inMinutes(-7) }], boats: [{ scheduled: inMinutes(-7) }] };
  const ferries = await ferryClient(scriptedFerries(script));
  ferries.operator.setFault(TIMETABLE_PATH, 'fail');
  const server = await startScriptedServer({}, { overrides: { ferries } });

  ferries.operator.setFault(TIMETABLE_PATH, null);
  ferries.operator.setFault('/vessellocations', 'fail');
  await server.step(1);

  expect(await server.fetchSailings()).toMatchObject([{ delay: { minutes: 7 } }]);
});

describe('daylight saving', () => {
  test('the repeated hour holds two distinct sailings', async () => {
    const times = ['2027-11-07T01:30:00-07:00', '2027-11-07T01:30:00-08:00'];
    const server = await startScriptedServer({ sailings: times.map((at) => ({ at })) }, { at: times[0] });

    expect((await server.fetchSailings()).map(({ scheduledDepart }) => scheduledDepart)).toEqual(times);
  });

  test.each([
    ['2027-03-14T01:55:00-08:00', '2027-03-14T03:05:00-07:00', '2027-03-13'],
    ['2027-11-07T01:55:00-07:00', '2027-11-07T01:05:00-08:00', '2027-11-06'],
  ])('a vessel due at %s is 10 minutes late at %s', async (scheduled, at, date) => {
    const server = await startScriptedServer(
      { sailings: [{ at: scheduled }], boats: [{ scheduled }] },
      { at: scheduled },
    );
    await server.step(10);

    expect(await server.fetchDay(`route=sea-bi&date=${date}`)).toMatchObject({
      asOf: at,
      sailings: [{ delay: { minutes: 10 } }],
    });
  });
});
