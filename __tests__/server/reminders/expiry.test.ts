import { aBus, delayed } from '../../../dev/fixtures/rows';
import { SAILING, SECOND, startReminderServer } from '../../support/reminderServer';

let server;
beforeEach(async () => {
  server = await startReminderServer();
});

describe('expiry', () => {
  test('follows the delayed departure, not the scheduled one', async () => {
    server.setSailing(delayed(SAILING, 10));
    await server.armReminder();

    await server.advanceMinutes(130);
    expect((await server.getReminder()).state).toBe('notified');
    await server.advanceMinutes(SECOND);

    expect((await server.getReminder()).state).toBe('expired');
  });

  test('is undone when a reported departure is withdrawn', async () => {
    await server.armReminder();
    server.setSailing({ ...SAILING, departed: true });
    await server.advanceMinutes(2);
    expect((await server.getReminder()).state).toBe('expired');

    server.setSailing(SAILING);
    await server.advanceMinutes(63);

    expect(server.getSentTitles()).toEqual(['Time to leave']);
  });

  test.each(['departed', 'cancelled'])('erases the origin, transit option and token (sailing %s)', async (state) => {
    server.transit.options = [aBus(50, 70)];
    await server.armReminder({ mode: 'transit', transitOption: aBus(50, 70) });
    server.setSailing({ ...SAILING, [state]: true });

    await server.advanceMinutes(121);

    expect(await server.queryRows('select origin_lat, origin_lon, transit_option, push_token from reminders')).toEqual([
      { origin_lat: null, origin_lon: null, transit_option: null, push_token: null },
    ]);
  });

  test('erases the transit line from the status and the notices', async () => {
    const findRowsWithLine = () =>
      server.queryRows(`
        select from reminders where reminders::text like '%Poulsbo Express%'
        union all select from notices where notices::text like '%Poulsbo Express%'`);
    server.transit.options = [aBus(50, 70, 'Poulsbo Express')];
    await server.armReminder({ mode: 'transit' });
    await server.advanceMinutes(45);
    expect(await findRowsWithLine()).toHaveLength(2);

    await server.advanceMinutes(76);

    expect(await findRowsWithLine()).toEqual([]);
  });

  test('leaves no row after four days', async () => {
    await server.armReminder();
    await server.advanceMinutes(65);
    await server.advanceMinutes(60);

    await server.advanceMinutes(4 * 24 * 60 + 1);

    expect(
      await server.queryRows('select from devices union all select from reminders union all select from notices'),
    ).toEqual([]);
  });
});
