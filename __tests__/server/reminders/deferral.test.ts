import { delayed, inMinutes } from '../../../dev/fixtures/rows';
import { LATER_SAILINGS, SAILING, startReminderServer } from '../../support/reminderServer';

describe('a "Leave early" that the daily limit refuses', () => {
  let server;
  let otherReminderId;
  beforeEach(async () => {
    server = await startReminderServer();
    server.setSailing(delayed(SAILING, 0, 30));
    await server.armReminder();
    otherReminderId = (await server.armReminder({ sailingId: LATER_SAILINGS[0].id })).json().id;
    await server.queryRows('update devices set push_count = 18');
    await server.advanceMinutes(65);
  });

  test('leaves the reminder next due at its "Time to leave"', async () => {
    const [{ due_at: dueAt }] = await server.queryRows('select min(due_at) as due_at from reminders');

    expect(dueAt).toEqual(new Date(inMinutes(95)));
  });

  test('goes out with the first sweep after a push is freed', async () => {
    await server.sendRequest('DELETE', `/reminders/${otherReminderId}`);
    expect(server.getSentTitles()).toEqual([]);

    await server.advanceMinutes(2);

    expect(server.getSentTitles()).toEqual(['Leave early']);
  });
});
