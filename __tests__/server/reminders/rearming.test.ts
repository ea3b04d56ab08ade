import { aBus, delayed } from '../../../dev/fixtures/rows';
import { getErrorSummary, SAILING, startReminderServer } from '../../support/reminderServer';

const WORK = { placeId: 'work', originLat: 47.65, originLon: -122.53 };

let server;
beforeEach(async () => {
  server = await startReminderServer();
  server.transit.options = [aBus(90, 104), aBus(70, 84)];
});

const countAlerts = () => server.getSentTitles().filter((title) => title === 'Time to leave').length;

/** Arms a reminder and runs until its "Time to leave". From then on, a drive is due to be alerted 15 minutes later. */
async function armAndAlert(fields = {}) {
  const { id } = (await server.armReminder(fields)).json();
  await server.advanceMinutes(65);
  expect(countAlerts()).toBe(1);
  server.driveTimes.fixedMin = 5;
  return id;
}

describe('after "Time to leave"', () => {
  test.each([
    ['another mode', {}, { mode: 'transit' }],
    ['another place', {}, WORK],
    ['a distant current location', {}, { ...WORK, placeId: null }],
    [
      'another bus',
      { mode: 'transit', transitOption: aBus(70, 84) },
      { mode: 'transit', transitOption: aBus(90, 104) },
    ],
  ])('arming with %s gives one more, even when it is retried', async (_description, first, second) => {
    await armAndAlert(first);

    await server.armReminder(second);
    await server.advanceMinutes(20);
    await server.armReminder(second);
    await server.advanceMinutes(10);

    expect(countAlerts()).toBe(2);
  });

  test('an edit to another place gives one more', async () => {
    await server.sendRequest('PATCH', `/reminders/${await armAndAlert()}`, WORK);
    await server.advanceMinutes(15);

    expect(countAlerts()).toBe(2);
  });

  test('the second is listed under an id of its own, and the first is obsolete', async () => {
    const id = await armAndAlert();

    expect((await server.armReminder(WORK)).json()).toMatchObject({
      state: 'armed',
      notices: [
        { id: `${id}:timeToLeave:1`, status: 'obsolete' },
        { id: `${id}:timeToLeave:2`, status: 'upcoming' },
      ],
    });
  });

  test('arming an ended reminder for a boat that turns out late gives one more', async () => {
    await armAndAlert();
    await server.advanceMinutes(60);
    server.setSailing(delayed(SAILING, 60));

    await server.armReminder();
    await server.advanceMinutes(15);

    expect(countAlerts()).toBe(2);
  });

  test('choosing the bus that was the default gives no more', async () => {
    server.transit.options = [aBus(70, 84)];
    const id = await armAndAlert({ mode: 'transit' });
    server.transit.options = [aBus(73, 87)];

    await server.sendRequest('PATCH', `/reminders/${id}`, { transitOption: aBus(73, 87) });
    await server.advanceMinutes(5);

    expect(countAlerts()).toBe(1);
  });

  test('a rider who moves gets no more', async () => {
    await server.sendRequest('PATCH', `/reminders/${await armAndAlert()}`, { originLat: 47.65, originLon: -122.53 });
    await server.advanceMinutes(15);

    expect(countAlerts()).toBe(1);
  });

  test('a retry from a position 100 m away gives no more', async () => {
    await armAndAlert();

    await server.armReminder({ originLat: 47.701 });
    await server.advanceMinutes(15);

    expect(countAlerts()).toBe(1);
  });

  test('another trip is refused when the daily pushes are used', async () => {
    await armAndAlert();
    await server.queryRows('update devices set push_count = 20');

    expect(getErrorSummary(await server.armReminder(WORK))).toEqual([409, 'too_many_pushes']);
  });
});

test('another trip gets a new notice id, since the phone may have fired the upcoming one', async () => {
  const [first] = (await server.armReminder({ pushToken: null })).json().notices;

  const [second] = (await server.armReminder({ ...WORK, pushToken: null })).json().notices;

  expect(second.id).not.toBe(first.id);
});
