import { mockSystem } from 'expo-notifications';

import {
  createNotice,
  createReminder,
  createTestServices,
  getPresentedTitles,
  getScheduledMinutes,
  SAILING,
} from './harness';
import { inMinutes } from '../../../dev/fixtures/rows';
import { armReminder, syncReminders } from '../../../src/features/reminders/sync';

let services;

function syncReminder(fields) {
  services.reminders.rows = [createReminder({ leadMin: 20, ...fields })];
  return syncReminders(services);
}

/** The server's copy after it moved the leave-by to `leaveByMinute` and issued both notices. */
function createMovedFields(leaveByMinute) {
  return {
    state: 'notified',
    leaveBy: inMinutes(leaveByMinute),
    lastLeaveBy: inMinutes(leaveByMinute),
    notices: [createNotice('windowChanged', 'obsolete', 28), createNotice('timeToLeave', 'issued', 35)],
  };
}

function getLastBody() {
  return mockSystem.presented.at(-1).content.body.replaceAll('\u00a0', ' ');
}

// At 12:50 the phone fires "leave by 1:10 PM" with the app closed. Each test starts at 12:52.
beforeEach(async () => {
  services = createTestServices();
  await armReminder(services, { sailingId: SAILING.id });
  await syncReminder({ notices: [createNotice('timeToLeave', 'upcoming', 50)] });
  services.clock.advance(52);
  mockSystem.fireDueNotifications();
});

describe('after "Time to leave" fired with outdated text', () => {
  test.each([
    [65, ['timeToLeave', 'Window changed']],
    [66, ['timeToLeave']],
    [80, ['timeToLeave']],
  ])('a leave-by moved from minute 70 to %i presents %j', async (leaveByMinute, expectedTitles) => {
    await syncReminder(createMovedFields(leaveByMinute));

    expect(getPresentedTitles()).toEqual(expectedTitles);
  });

  test('the correction is presented once', async () => {
    await syncReminder(createMovedFields(55));
    services.clock.advance(1);

    await syncReminders(services);

    expect(getPresentedTitles()).toEqual(['timeToLeave', 'Window changed']);
  });

  test('the correction gives the boat, both times, the odds and Leave early', async () => {
    await syncReminder({ ...createMovedFields(60), timeOnly: true, leaveEarlyAt: inMinutes(54) });

    expect(getLastBody()).toBe(
      '2:00 PM Bainbridge to Seattle: leave by 1:00 PM (was 1:10 PM). 99% Likely. Time odds only. Leave early: 12:54 PM.',
    );
  });

  test('the correction says "leave now" when the new leave-by has passed', async () => {
    await syncReminder(createMovedFields(51));

    expect(getLastBody()).toContain('leave now (was 1:10 PM)');
  });

  test('a lost connection is corrected too', async () => {
    await syncReminder({ ...createMovedFields(70), obstacle: 'noConnection', percent: 0 });

    expect(getLastBody()).toBe('2:00 PM Bainbridge to Seattle: No connection reaches the terminal in time.');
  });

  test('a Leave early that the text lacked is presented once', async () => {
    await syncReminder({ ...createMovedFields(70), percent: 30, leaveEarlyAt: inMinutes(58) });
    await syncReminders(services);

    expect(getPresentedTitles()).toEqual(['timeToLeave', 'Leave early']);
    expect(getLastBody()).toBe('2:00 PM Bainbridge to Seattle: 30% Unlikely. Leave early: 12:58 PM.');
  });

  test('a Leave early that the server still owes is left to the server', async () => {
    const notices = [createNotice('timeToLeave', 'issued', 50), createNotice('leaveEarly', 'upcoming', 55)];

    await syncReminder({ ...createMovedFields(70), leaveEarlyAt: inMinutes(60), notices });

    expect(getPresentedTitles()).toEqual(['timeToLeave']);
  });

  test('nothing is presented once both times have passed', async () => {
    services.clock.advance(19);

    await syncReminder(createMovedFields(55));

    expect(getPresentedTitles()).toEqual(['timeToLeave']);
  });

  test('a "Window changed" from the server is not duplicated', async () => {
    const notices = [createNotice('timeToLeave', 'issued', 50), createNotice('windowChanged', 'issued', 52)];

    await syncReminder({ ...createMovedFields(55), notices });

    expect(getPresentedTitles()).toEqual(['timeToLeave', 'windowChanged']);
  });

  test('a change that the server has yet to report is left to the server', async () => {
    await syncReminder({ ...createMovedFields(60), lastLeaveBy: inMinutes(70) });

    expect(getPresentedTitles()).toEqual(['timeToLeave']);
  });
});

test('arming again with another mode schedules the second "Time to leave", with no correction', async () => {
  const notices = [
    createNotice('timeToLeave', 'obsolete', 50),
    { ...createNotice('timeToLeave', 'upcoming', 57), id: 'r1:timeToLeave:2' },
  ];
  services.reminders.armReminder.mockResolvedValue(
    createReminder({ mode: 'transit', leaveBy: inMinutes(62), lastLeaveBy: inMinutes(62), notices }),
  );

  await armReminder(services, { sailingId: SAILING.id, mode: 'transit' });

  expect([getScheduledMinutes(), getPresentedTitles()]).toEqual([[57], ['timeToLeave']]);
});
