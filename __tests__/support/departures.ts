import { shiftDate } from '@dockward/core';

import { NOW } from '../../dev/fixtures/rows';
import { toEpochMinute } from '../../server/forecast/model/legs';
import { pacificTime } from '../../server/pacific';
import { createRandom } from '../../server/random';

/** The service date of `NOW`. */
export const TODAY = '2027-01-12';
export const NOW_MINUTE = toEpochMinute(NOW);

const SEATTLE = 7;
const BAINBRIDGE = 3;

/** A leg of the Tacoma from Seattle. Times are minutes after `NOW`. */
export function createLeg({ scheduledAt, departedAt = null, eta = null, ...fields }) {
  return {
    vessel: 'Tacoma',
    routeId: 'sea-bi',
    terminalId: SEATTLE,
    scheduledAt: NOW_MINUTE + scheduledAt,
    departedAt: departedAt === null ? null : NOW_MINUTE + departedAt,
    eta: eta === null ? null : NOW_MINUTE + eta,
    ...fields,
  };
}

function generateVesselDay(date, vessel, terminalIds, random) {
  const departures = [];
  let arrival = -Infinity;
  for (let minuteOfDay = 6 * 60; minuteOfDay <= 25 * 60 + 10; minuteOfDay += 50) {
    const scheduledAt = toEpochMinute(pacificTime(date, minuteOfDay));
    const isPeak = minuteOfDay >= 14 * 60 && minuteOfDay < 18 * 60;
    const turnaroundMin = (isPeak ? 20 : 10) + Math.floor(random() * 7);
    const departedAt = Math.max(scheduledAt + Math.floor(random() ** 2 * 8), arrival + turnaroundMin);
    arrival = departedAt + 31 + Math.floor(random() * 3);
    const terminalId = terminalIds[departures.length % 2];
    departures.push({ vessel, routeId: 'sea-bi', terminalId, scheduledAt, departedAt, eta: arrival });
  }
  return departures;
}

/**
 * Two vessels that sail every 50 minutes from 06:00 to 01:10 on the `dayCount` service days before `endDate`. Slow
 * turnarounds from 14:00 make them about 25 minutes late by 17:40.
 */
export function generateDepartures(dayCount, endDate = TODAY) {
  const random = createRandom(toEpochMinute(endDate));
  return Array.from({ length: dayCount }, (_, index) => shiftDate(endDate, index - dayCount)).flatMap((date) => [
    ...generateVesselDay(date, 'Tacoma', [SEATTLE, BAINBRIDGE], random),
    ...generateVesselDay(date, 'Wenatchee', [BAINBRIDGE, SEATTLE], random),
  ]);
}
