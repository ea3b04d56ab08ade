import { aBus, aSailing, counted, delayed, inMinutes } from '../../../dev/fixtures/rows';
import { LATER_SAILINGS, SAILING, SECOND, startReminderServer } from '../../support/reminderServer';

let server;
beforeEach(async () => {
  server = await startReminderServer();
});

describe('Time to leave', () => {
  test('goes out at leave-by minus the lead, between sweeps', async () => {
    await server.armReminder();

    await server.advanceMinutes(65 - SECOND);
    expect(server.relay.sent).toEqual([]);
    await server.advanceMinutes(2 * SECOND);

    const { id, state } = await server.getReminder();
    expect(state).toBe('notified');
    expect(server.relay.sent).toEqual([
      {
        token: 'test-token',
        title: 'Time to leave',
        body: '2:00\u00a0PM Bainbridge to Seattle: leave by 1:10\u00a0PM. 95% Likely. Data from 12:00\u00a0PM.',
        data: { sailingId: SAILING.id, noticeId: `${id}:timeToLeave:1` },
      },
    ]);
  });

  test('is issued at arming when its time has passed', async () => {
    server.clock.advance(68);

    expect((await server.armReminder()).json()).toMatchObject({ state: 'notified', notices: [{ status: 'issued' }] });
  });

  test('is not repeated when a delay moves the leave-by into the future', async () => {
    await server.armReminder();
    await server.advanceMinutes(65);
    server.setSailing(delayed(SAILING, 30));

    await server.advanceMinutes(2);
    await server.advanceMinutes(40);

    expect(server.getSentTitles()).toEqual(['Time to leave', 'Window changed']);
  });

  test('is not repeated when the sailing is armed again', async () => {
    await server.armReminder();
    await server.advanceMinutes(65);

    await server.armReminder();
    await server.advanceMinutes(2);

    expect(server.getSentTitles()).toEqual(['Time to leave']);
  });

  test('is replaced by a cancellation that arrived after the last sweep', async () => {
    await server.armReminder();
    await server.advanceMinutes(64);
    server.setSailing({ ...SAILING, cancelled: true });

    await server.advanceMinutes(1);

    expect(server.getSentTitles()).toEqual(['Sailing cancelled']);
  });
});

describe('Window changed', () => {
  test('follows a jump in the drive time and updates lastLeaveBy', async () => {
    await server.armReminder();
    server.driveTimes.extraMin = 8;

    await server.advanceMinutes(2);

    expect(server.getSentTitles()).toEqual(['Window changed']);
    expect(await server.getReminder()).toMatchObject({ state: 'changed', lastLeaveBy: inMinutes(62) });
  });

  test('a shift under 5 minutes updates only the current leave-by', async () => {
    await server.armReminder();
    server.driveTimes.extraMin = 4;

    await server.advanceMinutes(2);

    expect(await server.getReminder()).toMatchObject({
      state: 'armed',
      leaveBy: inMinutes(66),
      lastLeaveBy: inMinutes(70),
    });
  });

  test('slow drift adds up to a push', async () => {
    await server.armReminder();

    for (const extraMin of [2, 4, 5]) {
      server.driveTimes.extraMin = extraMin;
      await server.advanceMinutes(2);
    }

    expect(server.getSentTitles()).toEqual(['Window changed']);
  });
});

describe('cancellation', () => {
  test('names the next boat that is running', async () => {
    await server.armReminder();
    server.setSailing({ ...SAILING, cancelled: true });
    server.setSailing({ ...LATER_SAILINGS[0], cancelled: true });

    await server.advanceMinutes(2);

    expect(server.relay.sent).toMatchObject([
      { title: 'Sailing cancelled', body: expect.stringContaining('at 3:10\u00a0PM') },
    ]);
  });

  test('of a late boat is reported even after its scheduled time', async () => {
    server.setSailing(delayed(SAILING, 80));
    await server.armReminder();
    await server.advanceMinutes(125);
    server.setSailing({ ...SAILING, cancelled: true });

    await server.advanceMinutes(2);

    expect(server.getSentTitles()).toEqual(['Sailing cancelled']);
  });

  test('a reversal re-arms the reminder and tells the rider', async () => {
    await server.armReminder();
    server.setSailing({ ...SAILING, cancelled: true });
    await server.advanceMinutes(2);

    server.setSailing(SAILING);
    await server.advanceMinutes(2);
    expect((await server.getReminder()).state).toBe('armed');
    await server.advanceMinutes(61);

    expect(server.getSentTitles()).toEqual(['Sailing cancelled', 'Sailing back on', 'Time to leave']);
  });
});

test('"Leave early" goes out once, at the earlier time minus the lead', async () => {
  server.setSailing(counted(SAILING, 90, 1));
  const { leaveEarlyAt } = (await server.armReminder()).json();
  expect(leaveEarlyAt).toBe(inMinutes(50));

  await server.advanceMinutes(44);
  expect(server.relay.sent).toEqual([]);
  await server.advanceMinutes(1);
  expect(server.getSentTitles()).toEqual(['Leave early']);
  await server.advanceMinutes(10);
  await server.advanceMinutes(10);

  expect(server.getSentTitles()).toEqual(['Leave early', 'Time to leave']);
});

describe('transit', () => {
  beforeEach(() => {
    server.transit.options = [aBus(80, 100), aBus(50, 70)];
  });

  test('follows the chosen option through sweeps', async () => {
    await server.armReminder({ mode: 'transit', transitOption: aBus(50, 70) });

    await server.advanceMinutes(45);

    expect(server.relay.sent).toMatchObject([
      { body: expect.stringContaining('leave by 12:50\u00a0PM. Take bus 390.') },
    ]);
  });

  test('reports the earlier option when the default one is withdrawn', async () => {
    await server.armReminder({ mode: 'transit' });
    server.transit.options = [aBus(50, 70)];

    await server.advanceMinutes(2);

    expect(await server.getReminder()).toMatchObject({ state: 'changed', lastLeaveBy: inMinutes(50) });
  });

  test('does not report an expired timetable as a lost connection', async () => {
    await server.armReminder({ mode: 'transit' });
    server.transit.findOptions = async () => ({ options: [], expired: ['Kitsap Transit'] });

    await server.advanceMinutes(2);

    expect(await server.getReminder()).toMatchObject({ state: 'armed', obstacle: null });
  });

  test('drops the chosen option when the origin moves', async () => {
    const { id } = (await server.armReminder({ mode: 'transit', transitOption: aBus(50, 70) })).json();

    const response = await server.sendRequest('PATCH', `/reminders/${id}`, { originLat: 47.8, originLon: -122.6 });

    expect(response.json()).toMatchObject({ transitOptionId: null, leaveBy: inMinutes(80) });
  });

  test('reports that no connection is left', async () => {
    await server.armReminder({ mode: 'transit' });
    server.transit.options = [];

    await server.advanceMinutes(2);

    expect(server.relay.sent).toMatchObject([
      { title: 'Window changed', body: expect.stringContaining('no connection') },
    ]);
  });
});

describe('a reminder without a token', () => {
  test('is never pushed', async () => {
    await server.armReminder({ pushToken: null });

    await server.advanceMinutes(65);

    expect(server.relay.sent).toEqual([]);
  });

  test('lists each upcoming notice with the id, time and text that it is later issued with', async () => {
    server.setSailing(counted(SAILING, 90, 1));
    const { notices } = (await server.armReminder({ pushToken: null })).json();

    await server.advanceMinutes(45);
    await server.advanceMinutes(20);

    expect(notices.map(({ kind }) => kind)).toEqual(['leaveEarly', 'timeToLeave']);
    expect((await server.getReminder()).notices).toEqual([
      { ...notices[0], status: 'obsolete' },
      { ...notices[1], status: 'issued' },
    ]);
  });

  test('keeps its "Time to leave" when it is listed between a new delay and the next sweep', async () => {
    await server.armReminder({ pushToken: null });
    server.setSailing(delayed(SAILING, 10));

    expect((await server.getReminder()).notices).toMatchObject([
      { kind: 'windowChanged', status: 'issued' },
      { kind: 'timeToLeave', status: 'upcoming', dueAt: inMinutes(75) },
    ]);
  });

  test('reports a cancellation when it is listed before the next sweep', async () => {
    await server.armReminder({ pushToken: null });
    server.setSailing({ ...SAILING, cancelled: true });

    expect(await server.getReminder()).toMatchObject({
      state: 'cancelled',
      percent: 0,
      notices: [{ kind: 'cancelled', status: 'issued' }],
    });
  });

  test('records a notice once when it is listed during a sweep', async () => {
    await server.armReminder({ pushToken: null });
    server.setSailing(delayed(SAILING, 10));

    await Promise.all([server.advanceMinutes(2), server.listReminders(), server.listReminders()]);

    expect(await server.queryRows('select kind, push_count from notices, devices')).toEqual([
      { kind: 'windowChanged', push_count: 1 },
    ]);
  });

  test('gets its text in the requested language and clock style', async () => {
    const { notices } = (await server.armReminder({ pushToken: null, language: 'es', hour12: false })).json();

    expect(notices[0]).toMatchObject({ title: 'Hora de salir', body: expect.stringContaining('las 13:10') });
  });
});

test('a reminder for a later day asks for the traffic of that day', async () => {
  const sailing = aSailing({ scheduledDepart: '2027-01-15T17:00:00-08:00' });
  server.setSailing(sailing);
  const getDriveTime = jest.spyOn(server.driveTimes, 'getDriveTime');

  await server.armReminder({ sailingId: sailing.id });

  expect(getDriveTime.mock.calls[0][2]).toEqual(new Date('2027-01-15T03:00:00-08:00'));
});
