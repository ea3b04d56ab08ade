import { directionOf, type Instant, SERVICE_DAY_START_HOUR, shiftDate } from '@dockward/core';
import { daysInWeek } from 'date-fns/constants';

import type { FillRecord } from '../../../server/forecast/fills';
import { getMinuteOfDay, toEpochMinute } from '../../../server/forecast/model/legs';
import { pacificTime, serviceDate } from '../../../server/pacific';
import { chance } from '../../random';

const SPACES_LEFT_WHEN_NOT_FULL = 24;
const PEAK_HOURS = [7, 8, 15, 16, 17];
const SHOULDER_HOURS = [6, 9, 10, 11, 12, 13, 14, 18, 19];

/** For each past week, newest first, how many minutes before its time a sailing filled; null when it did not. */
export type FillPattern = (number | null)[];

const ALWAYS_FILLS: FillPattern = [35, 30, 40, 35];
const USUALLY_FILLS: FillPattern = [25, null, 30, 20];
const RARELY_FILLS: FillPattern = [null, null, 10, null];
const NEVER_FILLS: FillPattern = [null, null, null, null];

const PEAK_PATTERNS = [ALWAYS_FILLS, USUALLY_FILLS, USUALLY_FILLS];
const SHOULDER_PATTERNS = [USUALLY_FILLS, RARELY_FILLS, NEVER_FILLS, NEVER_FILLS];

interface ScheduledSailing {
  departTerminalId: number;
  arriveTerminalId: number;
  scheduledDepart: Instant;
}

/** Minutes after the midnight before the service day. */
const getWallClockMinute = ({ scheduledDepart }: ScheduledSailing) =>
  getMinuteOfDay(toEpochMinute(scheduledDepart)) + SERVICE_DAY_START_HOUR * 60;

export function selectFillPattern(sailing: ScheduledSailing): FillPattern {
  const hour = Math.floor(getWallClockMinute(sailing) / 60);
  if (![...PEAK_HOURS, ...SHOULDER_HOURS].includes(hour)) return NEVER_FILLS;
  const patterns = PEAK_HOURS.includes(hour) ? PEAK_PATTERNS : SHOULDER_PATTERNS;
  const randomValue = chance(directionOf(sailing).id, toEpochMinute(sailing.scheduledDepart));
  return patterns[Math.floor(randomValue * patterns.length)] ?? NEVER_FILLS;
}

/** The records of the same sailing in the weeks before `sailing`. */
export function createFillRecords(sailing: ScheduledSailing, pattern: FillPattern): FillRecord[] {
  return pattern.map((leadMin, index) => {
    const date = shiftDate(serviceDate(sailing.scheduledDepart), -(index + 1) * daysInWeek);
    const scheduledAt = toEpochMinute(pacificTime(date, getWallClockMinute(sailing)));
    return {
      directionId: directionOf(sailing).id,
      scheduledAt,
      spacesLeft: leadMin === null ? SPACES_LEFT_WHEN_NOT_FULL : 0,
      countedAt: scheduledAt,
      filledAt: leadMin === null ? null : scheduledAt - leadMin,
      cancelled: false,
    };
  });
}
