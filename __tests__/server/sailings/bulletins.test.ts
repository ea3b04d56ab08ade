import { startScriptedServer } from './scriptedServer';
import { inMinutes } from '../../../dev/fixtures/rows';
import { BAINBRIDGE } from '../../support/tracking';

const NOTICE = { id: 1, title: 'Sea/BI - Elevator Out of Service', at: inMinutes(-600) };
const BEHIND = { title: 'Sea/BI - Vessel #1 running 25-30 minutes behind schedule' };
const CANCELLATION = { id: 2, title: 'Sea/BI - The 1300 SEA>BI is cancelled.' };
const REVERSAL = { title: 'Sea/BI - Update: Seattle 1:00 p.m. Sailing Will Sail as Scheduled' };
const WAIT = { title: 'Sea/BI - Update - Bainbridge Terminal Status - Two Hour Wait For Drivers' };

const sailings = [{ at: inMinutes(-8) }, { at: inMinutes(30), from: BAINBRIDGE }, { at: inMinutes(60) }];

const fetchField = async (server, field) => (await server.fetchSailings()).map((sailing) => sailing[field]);

test("a route's bulletins are listed newest first with their kind", async () => {
  const bulletins = [NOTICE, { ...WAIT, at: inMinutes(-20) }, BEHIND, { ...CANCELLATION, at: inMinutes(-10) }];
  const server = await startScriptedServer({ bulletins: [...bulletins, { title: 'Roadwork', routes: ['ed-king'] }] });

  const kinds = (await server.fetchDay()).bulletins.map(({ kind }) => kind);

  expect(kinds).toEqual(['delay', 'cancellation', 'wait', 'notice']);
});

test('a bulletin overrides the detected delay and reports both', async () => {
  const server = await startScriptedServer({ sailings, boats: [{ scheduled: inMinutes(-8) }], bulletins: [BEHIND] });

  expect(await fetchField(server, 'delay')).toMatchObject([
    { minutes: 25, source: 'bulletin', detectedMin: 8 },
    { minutes: 25, source: 'bulletin', detectedMin: 0 },
    { minutes: 25, source: 'bulletin', detectedMin: 0 },
  ]);
});

test('a delay bulletin lapses when the vessel leaves 10 minutes better', async () => {
  const boats = [{ scheduled: inMinutes(-8), leftDock: inMinutes(1) }];
  const server = await startScriptedServer({ sailings, boats, bulletins: [BEHIND] });
  await server.step(2);

  expect(await fetchField(server, 'delay')).toMatchObject([{ minutes: 9, source: 'detected' }, null, null]);
});

test('a cancellation lasts until it is reversed', async () => {
  const script = { sailings, bulletins: [CANCELLATION] };
  const server = await startScriptedServer(script);
  expect(await fetchField(server, 'cancelled')).toEqual([false, false, true]);

  script.bulletins.push(REVERSAL);
  await server.step(1);
  expect(await fetchField(server, 'cancelled')).toEqual([false, false, false]);
});

describe('editing a cancellation', () => {
  const VAGUE = { title: 'Tacoma remains out of service. Updates to be provided.' };
  const RESTORED = { title: 'Sea/BI - Service restored' };
  let script;
  let server;

  beforeEach(async () => {
    script = { sailings, bulletins: [CANCELLATION] };
    server = await startScriptedServer(script);
  });

  async function publishVersion(bulletin, elapsedMin = 1) {
    script.bulletins = [{ id: CANCELLATION.id, ...bulletin }];
    await server.step(elapsedMin);
  }

  test.each([
    ['to name no sailing keeps it', [VAGUE], true],
    ['under its original time keeps it', [{ ...VAGUE, at: inMinutes(0) }], true],
    ['and then withdrawing it keeps it', [VAGUE, NOTICE], true],
    ['to a reversal ends it', [VAGUE, REVERSAL], false],
    ['to restored service ends it', [VAGUE, RESTORED], false],
    ['again after its reversal does not renew it', [REVERSAL, VAGUE], false],
    ['after another bulletin has reversed it does not renew it', [{ ...REVERSAL, id: 3 }, VAGUE], false],
    ['to a reversal under its original time outlasts withdrawal', [{ ...REVERSAL, at: inMinutes(0) }, NOTICE], false],
  ])('%s', async (_description, versions, expected) => {
    for (const version of versions) await publishVersion(version);

    expect(await fetchField(server, 'cancelled')).toEqual([false, false, expected]);
  });

  test('to a different list cancels both lists', async () => {
    await publishVersion({ title: 'Sea/BI - The 1230 BI>SEA is cancelled.' });

    expect(await fetchField(server, 'cancelled')).toEqual([false, true, true]);
  });

  test("to restored service after the sailing's time keeps it", async () => {
    await publishVersion(RESTORED, 61);

    expect(await fetchField(server, 'cancelled')).toEqual([false, false, true]);
  });

  test('shows only the latest version', async () => {
    await publishVersion(VAGUE);

    expect((await server.fetchDay()).bulletins).toMatchObject([VAGUE]);
  });
});

test.each([
  ['repeats its text', CANCELLATION.title, false],
  ['names tomorrow', 'Sea/BI - The 1300 SEA>BI is cancelled tomorrow.', true],
])("an evening edit that %s decides whether tomorrow's boat is cancelled", async (_description, title, expected) => {
  const script = { sailings: [{ at: inMinutes(60) }, { at: inMinutes(25 * 60) }], bulletins: [CANCELLATION] };
  const server = await startScriptedServer(script);

  script.bulletins = [{ id: CANCELLATION.id, title }];
  await server.step(10 * 60);
  await server.step(1);

  const tomorrow = (await server.get('/sailings?route=sea-bi&date=2027-01-13')).json();
  expect(tomorrow.sailings).toMatchObject([{ cancelled: expected }]);
});

test('a cancellation survives a restart after the feed has dropped its bulletin', async () => {
  const server = await startScriptedServer({ sailings, bulletins: [CANCELLATION] });

  const restarted = await server.restart({ sailings, bulletins: [NOTICE] });

  expect(await fetchField(restarted, 'cancelled')).toEqual([false, false, true]);
});

test("a posted wait raises that terminal's vehicle cutoff until it is withdrawn", async () => {
  const script = { sailings, bulletins: [NOTICE, WAIT] };
  const server = await startScriptedServer(script);
  expect(await fetchField(server, 'vehicleCutoffMin')).toEqual([20, 120, 20]);

  script.bulletins = [NOTICE];
  await server.step(1);
  expect(await fetchField(server, 'vehicleCutoffMin')).toEqual([20, 20, 20]);
});

test('an empty list withdraws bulletins only after it has persisted for over 5 minutes', async () => {
  const script = { sailings, bulletins: [NOTICE] };
  const server = await startScriptedServer(script);
  script.bulletins = [];

  await server.step(5);
  expect(await server.fetchDay()).toMatchObject({ bulletins: [{}], sources: { bulletins: { healthy: false } } });
  await server.step(1);
  expect(await server.fetchDay()).toMatchObject({ bulletins: [], sources: { bulletins: { healthy: true } } });
});
