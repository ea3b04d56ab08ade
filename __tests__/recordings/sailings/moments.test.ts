import { RouteId, SailingsReply, VesselsReply } from '@dockward/core';

import { loadRecording } from '../../../dev/server/replay';
import { recording } from '../../support/recordings';
import { startServer } from '../../support/server';
import { BAINBRIDGE, FAUNTLEROY } from '../../support/tracking';

const describeSailing = ({ departTerminalId, scheduledDepart }) =>
  `${departTerminalId}@${scheduledDepart.slice(11, 16)}`;

function startReplayServer(name) {
  const { feed, recordedAt } = loadRecording(recording('operator', name));
  return startServer({ at: recordedAt, ferries: feed });
}

async function replayMoment(name) {
  const server = await startReplayServer(name);
  const responses = await Promise.all(RouteId.options.map((routeId) => server.get(`/sailings?route=${routeId}`)));
  return {
    sailings: responses.flatMap((response) => SailingsReply.parse(response.json()).sailings),
    vessels: VesselsReply.parse((await server.get('/vessels')).json()).vessels,
  };
}

describe('2025-11-04T1602', () => {
  async function findSailing(terminalId, time) {
    const { sailings } = await replayMoment('2025-11-04T1602');
    return sailings.find((sailing) => describeSailing(sailing) === `${terminalId}@${time}`);
  }

  test("Bainbridge's 3:50 PM is 12 minutes late and has not departed", async () => {
    expect(await findSailing(BAINBRIDGE, '15:50')).toMatchObject({
      departed: false,
      tracked: true,
      delay: { minutes: 12 },
    });
  });

  test("Bainbridge's 4:45 PM has 188 spaces", async () => {
    expect(await findSailing(BAINBRIDGE, '16:45')).toMatchObject({ driveUpSpacesLeft: 188, delay: null });
  });

  test('Fauntleroy publishes no count', async () => {
    expect(await findSailing(FAUNTLEROY, '15:50')).toMatchObject({ driveUpSpacesLeft: null, spaceGap: 'notPublished' });
  });
});

test('2025-07-18 has no positions, so /vessels fails alone', async () => {
  const server = await startReplayServer('2025-07-18');

  expect((await server.get('/vessels')).statusCode).toBe(503);
  expect((await server.get('/sailings?route=sea-bi')).statusCode).toBe(200);
});

// Expected minutes are LeftDock (or, while docked, the recording time) minus ScheduledDeparture in the raw rows.
test.each([
  ['2022-06-01', {}, { Tacoma: 14 }],
  ['2025-11-03T1133', { '21@11:20': 13 }, { Sealth: 7, Chetzemoka: 13 }],
  ['2025-11-03T1758', {}, { Chimacum: 16, Cathlamet: 12 }],
  ['2025-11-04T1528', {}, { 'Walla Walla': 24, Chimacum: 6, Cathlamet: 20 }],
  [
    '2025-11-04T1602',
    { '3@15:50': 12, '9@15:50': 12, '20@15:55': 7 },
    { Tacoma: 8, 'Walla Walla': 12, Chimacum: 12, Cathlamet: 7 },
  ],
  ['2025-11-05T1453', { '22@14:35': 18 }, { Chimacum: 18, Cathlamet: 17 }],
  ['2025-11-05T1609', { '9@15:50': 19 }, { Chimacum: 19 }],
  ['2025-11-08T0031', {}, { Wenatchee: 11 }],
  ['2025-11-15T0945', {}, { Spokane: 5 }],
  ['2026-07-24', {}, { Kittitas: 40 }],
])('%s shows exactly the delays that its positions support', async (name, expectedSailings, expectedVessels) => {
  const { sailings, vessels } = await replayMoment(name);

  const delayed = sailings.filter(({ delay, departed }) => delay && !departed);
  const late = vessels.filter(({ routeId, lateMin }) => routeId && lateMin > 0);
  expect(Object.fromEntries(delayed.map((sailing) => [describeSailing(sailing), sailing.delay.minutes]))).toEqual(
    expectedSailings,
  );
  expect(Object.fromEntries(late.map((vessel) => [vessel.name, vessel.lateMin]))).toEqual(expectedVessels);
});
