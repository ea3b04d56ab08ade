import { startScriptedServer } from './scriptedServer';
import { inMinutes } from '../../../dev/fixtures/rows';
import { BAINBRIDGE, BREMERTON, FAUNTLEROY } from '../../support/tracking';

const TOMORROW = { at: inMinutes(24 * 60) };

describe('the reason for a missing count', () => {
  const sailings = [
    { at: inMinutes(10), to: BREMERTON, spaces: 20 },
    { at: inMinutes(30), spaces: 197 },
    { at: inMinutes(90), spaces: 197 },
    { at: inMinutes(150), spaces: null },
    { at: inMinutes(210) },
    { at: inMinutes(30), from: FAUNTLEROY },
  ];

  test('distinguishes the next sailing, an uncounted one, a hidden count and an unlisted sailing', async () => {
    const server = await startScriptedServer({ sailings });

    expect(await server.fetchSailings()).toMatchObject([
      { driveUpSpacesLeft: 197, driveUpSpacesTotal: 197, spaceGap: null },
      { driveUpSpacesLeft: null, driveUpSpacesTotal: 197, spaceGap: 'notStarted', samples: [] },
      { driveUpSpacesLeft: null, driveUpSpacesTotal: 197, spaceGap: 'unreported' },
      { driveUpSpacesLeft: null, driveUpSpacesTotal: 0, spaceGap: 'unreported' },
    ]);
  });

  test('is notPublished at a terminal that the feed never lists', async () => {
    const server = await startScriptedServer({ sailings });

    expect(await server.fetchSailings('route=f-v-s')).toMatchObject([{ spaceGap: 'notPublished' }]);
  });

  test('is unreported when the feed lists no terminal at all', async () => {
    const server = await startScriptedServer({ sailings: [{ at: inMinutes(30) }] });

    expect(await server.fetchSailings()).toMatchObject([{ spaceGap: 'unreported' }]);
  });

  test('is notStarted tomorrow at a terminal that has left the feed for the night', async () => {
    const lastSailing = { at: inMinutes(1), spaces: 50 };
    const otherTerminal = { at: inMinutes(45), from: BAINBRIDGE, spaces: 80 };
    const server = await startScriptedServer({ sailings: [lastSailing, otherTerminal, TOMORROW] });
    lastSailing.spaces = undefined;
    await server.step(5);

    expect(await server.fetchSailings('route=sea-bi&date=2027-01-13')).toMatchObject([{ spaceGap: 'notStarted' }]);
  });
});

test('a late sailing that drops out of the feed keeps its last count and has not departed', async () => {
  const late = { at: inMinutes(0), spaces: 12 };
  const server = await startScriptedServer({
    sailings: [late, { at: inMinutes(100), spaces: 190 }],
    boats: [{ scheduled: late.at }],
  });
  late.spaces = undefined;
  await server.step(8);

  const [sailing] = await server.fetchSailings();
  expect(sailing).toMatchObject({ departed: false, driveUpSpacesLeft: 12, spacesUpdatedAt: inMinutes(0) });
});

test('a count that becomes hidden is served with its age, so a full boat does not turn Likely', async () => {
  const sailing = { at: inMinutes(60), spaces: 0 };
  const server = await startScriptedServer({ sailings: [sailing] });
  sailing.spaces = null;
  await server.step(8);

  expect(await server.fetchSailings()).toMatchObject([{ driveUpSpacesLeft: 0, spacesUpdatedAt: inMinutes(0) }]);
});

test("the feed's cancelled flag cancels the sailing", async () => {
  const server = await startScriptedServer({ sailings: [{ at: inMinutes(30), cancelled: true }] });

  expect(await server.fetchSailings()).toMatchObject([{ cancelled: true }]);
});

test("a reply holds only the last hour's samples", async () => {
  const server = await startScriptedServer({ sailings: [{ at: inMinutes(120), spaces: 100 }] });
  for (const minutes of [1, 30, 30]) await server.step(minutes);

  const [{ samples }] = await server.fetchSailings();
  expect(samples.map(({ at }) => at)).toEqual([1, 31, 61].map(inMinutes));
});

test('a departed sailing carries no samples', async () => {
  const at = inMinutes(-1);
  const server = await startScriptedServer({ sailings: [{ at, spaces: 3 }], boats: [{ scheduled: at, leftDock: at }] });

  expect(await server.fetchSailings()).toMatchObject([{ driveUpSpacesLeft: 3, samples: [] }]);
});
