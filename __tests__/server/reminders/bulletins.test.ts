import { MAX_RIDE_OPTIONS } from '@dockward/core';

import { aBus, delayed, inMinutes } from '../../../dev/fixtures/rows';
import { SAILING, startReminderServer } from '../../support/reminderServer';

let server;
beforeEach(async () => {
  server = await startReminderServer();
});

test('a walk-on with a bus every 6 minutes is told to leave early for a 45-minute bulletin delay', async () => {
  const buses = Array.from({ length: 25 }, (_, index) => aBus(144 - index * 6, 164 - index * 6));
  jest.spyOn(server.transit, 'findOptions').mockImplementation(async (_origin, _terminalId, arriveBy) => ({
    options: buses.filter(({ arriveAt }) => new Date(arriveAt) <= arriveBy).slice(0, MAX_RIDE_OPTIONS),
    expired: [],
  }));
  server.setSailing(delayed(SAILING, 0, 45));

  const reminder = (await server.armReminder({ mode: 'transit' })).json();

  expect(reminder).toMatchObject({ leaveBy: inMinutes(126), leaveEarlyAt: inMinutes(84) });
});
