import { metresBetween, OUTLOOK_STEPS, type Point, terminalById } from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';

import { TOWNS } from './roads/sampleRoads';
import { assertInRegion, type DriveTimes } from '../../server/drive/driveTimes';
import { areOnOppositeShores, isFarSide } from '../../server/drive/farSide';
import { pacificIso } from '../../server/pacific';

/** Road distance over straight-line distance. */
const DETOUR_FACTOR = 1.2;

export interface StandInDriveTimes extends DriveTimes {
  /** Every drive takes this long and none is on the far side; null goes back to estimates by distance. */
  fixedMin: number | null;
  /** Added to every drive, as a jam would. */
  extraMin: number;
}

function estimateDistanceKm(origin: Point, entrance: Point): number {
  const waypoint = areOnOppositeShores(origin, entrance) ? TOWNS.narrowsBridge : origin;
  return ((metresBetween(origin, waypoint) + metresBetween(waypoint, entrance)) * DETOUR_FACTOR) / 1000;
}

export function standInDriveTimes(): StandInDriveTimes {
  const standIn: StandInDriveTimes = {
    fixedMin: null,
    extraMin: 0,
    async getDriveTime(origin, terminalId, at, now) {
      assertInRegion(origin);
      const { entrance } = terminalById(terminalId);
      const distanceKm = estimateDistanceKm(origin, entrance);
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
        farSide: standIn.fixedMin === null && isFarSide(origin, entrance, distanceKm),
      };
    },
  };
  return standIn;
}
