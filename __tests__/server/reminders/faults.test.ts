import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { aSailing, delayed, inMinutes } from '../../../dev/fixtures/rows';
import { disconnectDatabase, reconnectDatabase } from '../../../dev/server/databaseOutage';
import { LEASE_SEC } from '../../../server/reminders/outbox';
import { DEVICES_PER_BATCH } from '../../../server/reminders/sweep';
import {
  createClient,
  getErrorSummary,
  LATER_SAILINGS,
  SAILING,
  SECOND,
  startReminderServer,
} from '../../support/reminderServer';

let server;
beforeEach(async () => {
  server = await startReminderServer();
});

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Fewer than the pool's connections, so that no request waits in its queue. */
const ARM_BATCH_SIZE = 5;

async function armDevices(deviceCount) {
  for (let start = 0; start < deviceCount; start += ARM_BATCH_SIZE) {
    const length = Math.min(ARM_BATCH_SIZE, deviceCount - start);
    const responses = await Promise.all(Array.from({ length }, () => createClient(server.api).armReminder()));
    expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(length).fill(201));
  }
}

describe('a server killed with SIGKILL', () => {
  test.each([
    ['between a state change and its notice', 'update reminders set status', 2],
    ['between its notices and their commit', 'insert into notices', 2],
    ['between claiming notices and sending them', 'for update skip locked', 1],
  ])('%s loses and repeats nothing', async (_point, statement, occurrence) => {
    const deviceCount = DEVICES_PER_BATCH + 10;
    await armDevices(deviceCount);

    const input = {
      url: server.database.url,
      now: server.clock.advance(2),
      sailing: SAILING,
      driveMin: 28,
      statement,
      occurrence,
    };
    const child = spawn(
      process.execPath,
      ['--import', 'tsx', require.resolve('./crashingServer.mts'), JSON.stringify(input)],
      {
        stdio: 'inherit',
      },
    );
    expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);
    expect((await server.queryRows('select from notices')).length).toBeGreaterThanOrEqual(DEVICES_PER_BATCH);

    server.driveTimes.fixedMin = 28;
    await server.advanceMinutes(LEASE_SEC * SECOND);
    await server.advanceMinutes(60);

    expect(server.getSentTitles()).toEqual([
      ...Array(deviceCount).fill('Window changed'),
      ...Array(deviceCount).fill('Time to leave'),
    ]);
    expect(new Set(server.relay.sent.map(({ data }) => data.noticeId)).size).toBe(2 * deviceCount);
  });
});

describe('the database', () => {
  const stopDatabase = () => disconnectDatabase(server.database);
  afterEach(() => reconnectDatabase(server.database));

  test('a connection dropped inside a sweep rolls the state change back, and the next sweep issues the notice', async () => {
    await server.armReminder();
    server.driveTimes.extraMin = 8;
    await server.queryRows(`
      create function drop_connection() returns trigger language plpgsql as
        'begin perform pg_terminate_backend(pg_backend_pid()); perform pg_sleep(5); return null; end';
      create trigger drop_connection after insert on notices execute function drop_connection()`);

    await server.advanceMinutes(2);
    await server.queryRows('drop function drop_connection cascade');
    expect(await server.getReminder()).toMatchObject({ state: 'armed', lastLeaveBy: inMinutes(70) });
    await server.advanceMinutes(2);

    expect(server.getSentTitles()).toEqual(['Window changed']);
  });

  test('a notice that falls due during an outage goes out once afterwards', async () => {
    await server.armReminder();
    await stopDatabase();
    await server.advanceMinutes(66);
    expect(server.relay.sent).toEqual([]);

    await reconnectDatabase(server.database);
    await server.advanceMinutes(SECOND);
    await server.advanceMinutes(2);

    expect(server.getSentTitles()).toEqual(['Time to leave']);
  });

  test('an outage between a send and its record does not repeat the send', async () => {
    await server.armReminder();
    const send = jest.spyOn(server.relay.channel, 'send').mockImplementationOnce(stopDatabase);
    await server.advanceMinutes(65);
    await send.mock.results[0].value;
    await server.advanceMinutes(2);

    await reconnectDatabase(server.database);
    await server.advanceMinutes(2);

    expect(send).toHaveBeenCalledTimes(1);
  });

  test('arming during an outage answers 503', async () => {
    await stopDatabase();

    expect(getErrorSummary(await server.armReminder())).toEqual([503, 'unavailable']);
  });
});

describe('the push channel', () => {
  const failSends = () => jest.spyOn(server.relay.channel, 'send').mockRejectedValue(new Error('vendor down'));

  test('a failed send is retried until it succeeds, and recorded once', async () => {
    await server.armReminder();
    const send = failSends();
    for (const minutes of [65, 1, 1, 1]) await server.advanceMinutes(minutes);
    expect(send).toHaveBeenCalledTimes(4);

    send.mockRestore();
    for (const minutes of [1, 1]) await server.advanceMinutes(minutes);

    expect(server.getSentTitles()).toEqual(['Time to leave']);
    expect(await server.queryRows('select kind from notices')).toEqual([{ kind: 'timeToLeave' }]);
  });

  test('retries stop once the boat has left', async () => {
    await server.armReminder();
    const send = failSends();
    await server.advanceMinutes(65);

    send.mockRestore();
    await server.advanceMinutes(56);

    expect(server.relay.sent).toEqual([]);
    expect(await server.queryRows('select from notices where next_attempt_at is not null')).toEqual([]);
  });

  test('only the latest of several unsent window changes goes out', async () => {
    await server.armReminder();
    const send = failSends();
    for (const extraMin of [8, 16]) {
      server.driveTimes.extraMin = extraMin;
      await server.advanceMinutes(10);
    }

    send.mockRestore();
    await server.advanceMinutes(1);

    expect(server.relay.sent).toMatchObject([{ body: expect.stringContaining('leave by 12:54') }]);
  });

  test('a send that hangs does not hold up later notices', async () => {
    await server.armReminder({ leadMin: 6, pushToken: 'hanging' });
    await createClient(server.api).armReminder({ pushToken: 'healthy' });
    const hangingSend = createDeferred();
    const { send } = server.relay.channel;
    server.relay.channel.send = (token, ...rest) => (token === 'hanging' ? hangingSend.promise : send(token, ...rest));

    await server.advanceMinutes(64);
    await server.advanceMinutes(1);
    hangingSend.resolve();

    expect(server.relay.sent).toMatchObject([{ token: 'healthy' }]);
  });
});

describe('a source', () => {
  const failDriveTimes = () => jest.spyOn(server.driveTimes, 'getDriveTime').mockRejectedValue(new Error('down'));

  test.each([
    ['drive times', failDriveTimes],
    ['the timetable', () => server.sailings.clear()],
  ])('without %s, the last known leave-by fires on time', async (_source, failSource) => {
    await server.armReminder();
    failSource();

    await server.advanceMinutes(64);
    expect(server.relay.sent).toEqual([]);
    await server.advanceMinutes(1);

    expect(server.getSentTitles()).toEqual(['Time to leave']);
  });

  test('without drive times, a boat that makes up its delay still moves the leave-by earlier', async () => {
    server.setSailing(delayed(SAILING, 20));
    await server.armReminder();
    failDriveTimes();
    server.setSailing(SAILING);

    await server.advanceMinutes(2);

    expect(await server.getReminder()).toMatchObject({ state: 'changed', lastLeaveBy: inMinutes(70) });
  });

  test('without drive times, the reminder is marked stale until they return', async () => {
    server.setSailing(aSailing({ scheduledDepart: SAILING.scheduledDepart }));
    await server.armReminder();
    const getDriveTime = failDriveTimes();
    await server.advanceMinutes(2);
    await server.advanceMinutes(6);
    expect((await server.getReminder()).staleSince).toBe(inMinutes(2));

    getDriveTime.mockRestore();
    await server.advanceMinutes(2);

    expect((await server.getReminder()).staleSince).toBeNull();
  });

  describe('that stalls a sweep', () => {
    /** Starts a sweep and blocks it in its first lookup. Returns a function that lets it finish. */
    async function startStalledSweep() {
      const [started, released] = [createDeferred(), createDeferred()];
      const { getDriveTime } = server.driveTimes;
      jest.spyOn(server.driveTimes, 'getDriveTime').mockImplementationOnce(async (...parameters) => {
        const driveTime = await getDriveTime(...parameters);
        started.resolve();
        await released.promise;
        return driveTime;
      });
      const sweep = server.runJob('reminderSweep');
      await started.promise;
      return () => {
        released.resolve();
        return sweep;
      };
    }

    test('does not delay a due notice', async () => {
      await server.armReminder();
      const finishSweep = await startStalledSweep();

      server.clock.advance(65);
      await server.runJob('reminderDue');
      await server.runJob('reminderPush');

      expect(server.getSentTitles()).toEqual(['Time to leave']);
      await finishSweep();
    });

    test('makes no further lookups once the server is closing', async () => {
      await server.armReminder();
      await server.armReminder({ sailingId: LATER_SAILINGS[0].id });
      const finishSweep = await startStalledSweep();

      await server.api.close();
      await finishSweep();

      expect(server.driveTimes.getDriveTime).toHaveBeenCalledTimes(1);
    });

    test('does not undo an edit made in the meantime', async () => {
      const { id } = (await server.armReminder({ sailingId: LATER_SAILINGS[0].id })).json();
      const finishSweep = await startStalledSweep();
      server.driveTimes.fixedMin = 40;
      const patch = { placeId: 'work', originLat: 47.8, originLon: -122.6 };
      const edited = (await server.sendRequest('PATCH', `/reminders/${id}`, patch)).json();

      await finishSweep();

      expect(await server.getReminder()).toEqual(edited);
    });
  });
});
