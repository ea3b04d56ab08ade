import { metresBetween, OUTLOOK_STEPS, terminalById } from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';

import type { DriveTimes } from '../../server/drive';
import { pacificIso } from '../../server/pacific';

export interface StandInDriveTimes extends DriveTimes {
  /** Every drive takes this long; null goes back to estimates by distance. */
  fixedMin: number | null;
  /** Added to every drive, as a jam would. */
  extraMin: number;
}

export function standInDriveTimes(): StandInDriveTimes {
  const standIn: StandInDriveTimes = {
    fixedMin: null,
    extraMin: 0,
    async getDriveTime(origin, terminalId, at, now) {
      const distanceKm = (metresBetween(origin, terminalById(terminalId).entrance) * 1.2) / 1000;
      const minutes = (standIn.fixedMin ?? distanceKm + 2) + standIn.extraMin;
      return {
        asOf: pacificIso(now),
        at: pacificIso(at),
        minutes,
        outlook: Array<number>(OUTLOOK_STEPS).fill(minutes),
        distanceKm,
        traffic: 'live',
        liveShare: 1,
        liveUntil: pacificIso(addMinutes(now, 60)),
        farSide: false,
      };
    },
  };
  return standIn;
}
