import { aBus, aDrive, inMinutes } from '../../../dev/fixtures/rows';
import { startReminderServer } from '../../support/reminderServer';

const TYPICAL_DRIVE = aDrive(25, { traffic: 'typical', liveShare: 0, liveUntil: null, trafficOutage: true });

let server;
beforeEach(async () => {
  server = await startReminderServer();
});

describe('when a live 45-minute drive falls back to a typical 25', () => {
  let reminderId;
  beforeEach(async () => {
    server.driveTimes.fixedMin = 45;
    reminderId = (await server.armReminder()).json().id;
    jest.spyOn(server.driveTimes, 'getDriveTime').mockResolvedValue(TYPICAL_DRIVE);
  });

  test('the last known leave-by fires, with no "Window changed"', async () => {
    await server.advanceMinutes(12);
    await server.advanceMinutes(28);

    expect(server.getSentTitles()).toEqual(['Time to leave']);
  });

  test('a repeated arming keeps the leave-by', async () => {
    expect((await server.armReminder()).json().leaveBy).toBe(inMinutes(45));
  });

  test('a new buffer is applied to the live drive time', async () => {
    const response = await server.sendRequest('PATCH', `/reminders/${reminderId}`, { bufferMin: 15 });

    expect(response.json().leaveBy).toBe(inMinutes(40));
  });

  test('another start point takes the typical time', async () => {
    expect((await server.armReminder({ placeId: 'work', originLat: 47.8 })).json().leaveBy).toBe(inMinutes(65));
  });

  test('live readings move the leave-by later once they return', async () => {
    await server.advanceMinutes(12);
    server.driveTimes.getDriveTime.mockResolvedValue(aDrive(25));

    await server.advanceMinutes(2);

    expect(await server.getReminder()).toMatchObject({ state: 'changed', leaveBy: inMinutes(65) });
  });
});

test('a cancelled bus that reappears without trip updates does not move the leave-by', async () => {
  server.transit.options = [aBus(50, 80)];
  await server.armReminder({ mode: 'transit' });
  const reply = { options: [aBus(70, 100), aBus(50, 80)], expired: [], realtimeOutage: true };
  jest.spyOn(server.transit, 'findOptions').mockResolvedValue(reply);

  await server.advanceMinutes(2);

  expect(await server.getReminder()).toMatchObject({ state: 'armed', leaveBy: inMinutes(50) });
});
