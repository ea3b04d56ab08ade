import { aSailing, inMinutes } from '../../../dev/fixtures/rows';
import { getErrorSummary, LATER_SAILINGS, SAILING, startReminderServer } from '../../support/reminderServer';

let server;
beforeEach(async () => {
  server = await startReminderServer();
});

const armSailings = (sailings) => Promise.all(sailings.map(({ id }) => server.armReminder({ sailingId: id })));
const countSent = (title) => server.getSentTitles().filter((sentTitle) => sentTitle === title).length;

/** Moves every leave-by by 8 minutes, `count` times, 10 minutes apart. */
async function shiftWindows(count) {
  for (let index = 0; index < count; index++) {
    server.driveTimes.extraMin = 8 - server.driveTimes.extraMin;
    await server.advanceMinutes(10);
  }
}

describe('live reminders', () => {
  test('concurrent requests for one sailing make one reminder', async () => {
    const responses = await armSailings(Array(15).fill(SAILING));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([...Array(14).fill(200), 201]);
    expect(await server.listReminders()).toHaveLength(1);
  });

  test('concurrent requests to two servers arm exactly 10', async () => {
    const servers = [server, await startReminderServer(server)];

    const responses = await Promise.all(
      LATER_SAILINGS.map(({ id }, index) => servers[index % 2].armReminder({ sailingId: id })),
    );

    const refusals = responses.filter(({ statusCode }) => statusCode !== 201).map(getErrorSummary);
    expect(refusals).toEqual(Array(15).fill([409, 'too_many_reminders']));
    expect(await server.listReminders()).toHaveLength(10);
  });

  test('a retry at the limit succeeds', async () => {
    await armSailings([SAILING, ...LATER_SAILINGS.slice(0, 9)]);

    expect((await server.armReminder()).statusCode).toBe(200);
  });

  test('an expired reminder does not count', async () => {
    await armSailings([SAILING, ...LATER_SAILINGS.slice(0, 9)]);
    await server.advanceMinutes(121);

    expect((await server.armReminder({ sailingId: LATER_SAILINGS[9].id })).statusCode).toBe(201);
  });

  test('a reversed cancellation does not make an eleventh', async () => {
    await server.armReminder();
    server.setSailing({ ...SAILING, cancelled: true });
    await server.advanceMinutes(2);
    await armSailings(LATER_SAILINGS.slice(0, 10));

    server.setSailing(SAILING);
    await server.advanceMinutes(2);

    expect((await server.getReminder()).state).toBe('cancelled');
  });
});

describe('"Window changed"', () => {
  test('goes out at most once in 10 minutes, across a restart', async () => {
    await server.armReminder();
    await shiftWindows(1);

    server = await startReminderServer(server);
    await server.advanceMinutes(8);
    expect(countSent('Window changed')).toBe(1);
    await server.advanceMinutes(2);

    expect(countSent('Window changed')).toBe(2);
  });

  test('goes out once when two servers sweep at the same time', async () => {
    await armSailings(LATER_SAILINGS.slice(0, 5));
    const servers = [server, await startReminderServer(server)];
    for (const { driveTimes } of servers) driveTimes.extraMin = 8;

    const now = server.clock.advance(2);
    await Promise.all(servers.map(({ catchUp }) => catchUp(now)));

    expect(countSent('Window changed')).toBe(5);
  });
});

describe('20 pushes a day', () => {
  async function useAllPushes() {
    await armSailings(LATER_SAILINGS.slice(0, 10));
    await shiftWindows(32);
  }

  test('one stays reserved for each "Time to leave"', async () => {
    await useAllPushes();

    expect([countSent('Window changed'), countSent('Time to leave')]).toEqual([10, 10]);
  });

  test('the count survives deletions and a restart', async () => {
    await useAllPushes();
    for (const { id } of await server.listReminders()) await server.sendRequest('DELETE', `/reminders/${id}`);
    server = await startReminderServer(server);
    await server.advanceMinutes(1);

    const response = await server.armReminder({ sailingId: LATER_SAILINGS[24].id });

    expect(getErrorSummary(response)).toEqual([409, 'too_many_pushes']);
  });

  test('the next service day has its own 20', async () => {
    const sailing = aSailing({ scheduledDepart: inMinutes(19 * 60) });
    server.setSailing(sailing);
    await useAllPushes();

    await server.armReminder({ sailingId: sailing.id });
    await server.advanceMinutes(19 * 60 - 320 - 55);

    expect(server.relay.sent).toHaveLength(21);
  });
});
