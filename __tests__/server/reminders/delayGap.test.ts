import { delayed, inMinutes } from '../../../dev/fixtures/rows';
import { getErrorSummary, SAILING, startReminderServer } from '../../support/reminderServer';

let server;
beforeEach(async () => {
  server = await startReminderServer();
  server.driveTimes.fixedMin = 10;
});

describe('when a 60-minute bulletin is withdrawn 5 minutes after the scheduled time', () => {
  beforeEach(async () => {
    server.setSailing(delayed(SAILING, 0, 60));
    await server.armReminder();
    await server.advanceMinutes(123);
    server.setSailing(SAILING);
    await server.advanceMinutes(2);
  });

  test('the reminder is listed with its last delay and its upcoming alert', async () => {
    expect(await server.getReminder()).toMatchObject({
      state: 'armed',
      delayMin: 60,
      notices: expect.arrayContaining([
        expect.objectContaining({ kind: 'timeToLeave', status: 'upcoming', dueAt: inMinutes(135) }),
      ]),
    });
  });

  test('the last known leave-by fires', async () => {
    await server.advanceMinutes(10);

    expect(server.getSentTitles()).toContain('Time to leave');
  });

  test('the next detected delay sets the leave-by', async () => {
    server.setSailing(delayed(SAILING, 50));

    await server.advanceMinutes(2);

    expect(await server.getReminder()).toMatchObject({ state: 'notified', leaveBy: inMinutes(130) });
  });

  test('an edit is refused as unavailable, not as departed', async () => {
    const { id } = await server.getReminder();

    const response = await server.sendRequest('PATCH', `/reminders/${id}`, { bufferMin: 15 });

    expect(getErrorSummary(response)).toEqual([503, 'unavailable']);
  });

  test('a departure ends the reminder', async () => {
    server.setSailing({ ...SAILING, departed: true, tracked: false });

    await server.advanceMinutes(2);

    expect(await server.getReminder()).toMatchObject({ state: 'expired', originLat: null });
  });
});

describe('when the server is away from before the alert until after the scheduled time', () => {
  beforeEach(async () => {
    await server.armReminder();
    await server.advanceMinutes(125);
  });

  test('a delay that it then learns of still gets its "Time to leave"', async () => {
    server.setSailing(delayed(SAILING, 60));

    await server.advanceMinutes(10);

    expect(server.getSentTitles()).toContain('Time to leave');
  });

  test('the reminder ends once the sailing is overdue', async () => {
    await server.advanceMinutes(86);

    expect(await server.getReminder()).toMatchObject({ state: 'expired', originLat: null });
  });
});
