import { minutesBetween, planTrip } from '@dockward/core';

import { aDrive, inMinutes, NOW } from '../../dev/fixtures/rows';

/** Plans a drive to `sailing`. Defaults: a 20-minute drive, a 10-minute buffer, at `NOW`. */
export function planDrive(sailing, { drive = aDrive(20), bufferMin = 10, now = NOW } = {}) {
  return planTrip({ sailing, mode: 'drive', bufferMin, travel: { kind: 'drive', drive } }, now);
}

export function planTransit(sailing, options, chosen = null) {
  return planTrip({ sailing, mode: 'transit', bufferMin: 10, travel: { kind: 'transit', options, chosen } }, NOW);
}

export function createTime(minutesFromNow) {
  return new Date(inMinutes(minutesFromNow));
}

export function getMinutesFromNow(time) {
  return minutesBetween(NOW, time);
}

/** `points` are [minutes from `NOW`, spaces left] pairs. */
export function createSamples(...points) {
  return points.map(([minute, spacesLeft]) => ({ sailingId: 'sailing', at: inMinutes(minute), spacesLeft }));
}
