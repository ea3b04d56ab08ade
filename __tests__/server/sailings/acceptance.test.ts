import { fillRate, minutesBetween, planTrip, SailingsReply } from '@dockward/core';

import { aDrive, inMinutes, NOW } from '../../../dev/fixtures/rows';
import { scriptedFerries } from '../../../dev/server/ferries';
import { startServer } from '../../support/server';

async function fetchSailing(server) {
  const response = await server.get('/sailings?route=sea-bi');
  return SailingsReply.parse(response.json()).sailings[0];
}

function planDrive(sailing) {
  return planTrip({ sailing, mode: 'drive', travel: { kind: 'drive', drive: aDrive(20) }, bufferMin: 10 }, NOW);
}

/** The sailing that departs 60 minutes after `NOW`, after ten minutes of polling `spaces`. */
async function pollSpaces(spaces) {
  const ferries = scriptedFerries({ sailings: [{ at: inMinutes(60), spaces }] });
  const server = await startServer({ at: inMinutes(-10), ferries });
  for (let minute = 0; minute < 10; minute++) await server.step(1);
  return fetchSailing(server);
}

test('40 spaces with a flat count give odds of 98%', async () => {
  const sailing = await pollSpaces(40);

  expect(fillRate(sailing.samples)).toBe(0);
  expect(planDrive(sailing)).toMatchObject({ percent: 98, leaveBy: new Date(inMinutes(10)) });
});

test('40 spaces dropping 1 a minute give odds of 22%', async () => {
  const sailing = await pollSpaces((now) => 40 + minutesBetween(now, NOW));

  expect(fillRate(sailing.samples)).toBe(1);
  expect(planDrive(sailing)).toMatchObject({ percent: 22, band: 'unlikely' });
});

test('a vessel at the dock 7 minutes past its departure gives a delay of 7', async () => {
  const at = inMinutes(-7);
  const server = await startServer({ ferries: scriptedFerries({ sailings: [{ at }], boats: [{ scheduled: at }] }) });

  expect(await fetchSailing(server)).toMatchObject({
    departed: false,
    tracked: true,
    delay: { minutes: 7, source: 'detected' },
  });
});
