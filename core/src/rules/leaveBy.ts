import { millisecondsInMinute } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';

import { type DriveTime, OUTLOOK_STEP_MIN } from '../model/drive';
import { epochMs, type Instant, minutesBetween } from '../time';

/** date-fns rounds through the phone's own zone, which misplaces the hour that repeats in autumn. */
export function floorToMinute(instant: Instant): Date {
  return new Date(Math.floor(epochMs(instant) / millisecondsInMinute) * millisecondsInMinute);
}

export function leaveByFor(deadline: Instant, travelMin: number, bufferMin: number): Date {
  return floorToMinute(subMinutes(deadline, travelMin + bufferMin));
}

function minutesLeavingAt({ at, minutes, outlook }: DriveTime, leaveAt: Date): number {
  const position = Math.max(0, Math.min(minutesBetween(at, leaveAt) / OUTLOOK_STEP_MIN, outlook.length - 1));
  const before = outlook[Math.floor(position)] ?? minutes;
  const after = outlook[Math.ceil(position)] ?? minutes;
  return before + (after - before) * (position % 1);
}

/** Whole minutes of driving, in the traffic of the hour when a rider due by `arriveBy` will set off. */
export function driveMinutes(drive: DriveTime, arriveBy: Date, now: Date): number {
  const refine = (guess: number) => minutesLeavingAt(drive, max([now, subMinutes(arriveBy, guess)]));
  return Math.ceil(refine(refine(drive.minutes)));
}
