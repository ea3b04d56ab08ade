import { directionOf, type FillHistory, type Sailing, weekdayOf } from '@dockward/core';

import { serviceDate } from '../pacific';
import { aggregateBy, computeQuantile, type Lookup } from './aggregate';
import { fromEpochMinute, getMinuteOfDay, toEpochMinute } from './model/legs';

export const FILL_HISTORY_WEEKS = 4;
const MIN_OBSERVED_DAYS = 3;

/** A sailing whose last count is earlier than this before its scheduled time may have filled unobserved. */
const FINAL_COUNT_WINDOW_MIN = 10;

/** Identifies a sailing. Times are whole minutes since the Unix epoch. */
interface FillKey {
  directionId: string;
  scheduledAt: number;
}

/** The last count of one sailing. */
export interface FillRecord extends FillKey {
  spacesLeft: number;
  countedAt: number;
  /** Since when the count has been 0; null while there are spaces. */
  filledAt: number | null;
  cancelled: boolean;
}

export function toFillKey(sailing: Sailing): FillKey {
  return { directionId: directionOf(sailing).id, scheduledAt: toEpochMinute(sailing.scheduledDepart) };
}

export const getFillRecordId = ({ directionId, scheduledAt }: FillKey): string => `${directionId}|${scheduledAt}`;

/** The same for a sailing in every week: its direction, the weekday of its service day and its wall-clock time. */
export function getWeeklySlotId({ directionId, scheduledAt }: FillKey): string {
  return `${directionId}|${weekdayOf(serviceDate(fromEpochMinute(scheduledAt)))}|${getMinuteOfDay(scheduledAt)}`;
}

/** Returns the record of `sailing` given its `previous` one; undefined for a sailing that has never had a count. */
export function updateFillRecord(previous: FillRecord | undefined, sailing: Sailing): FillRecord | undefined {
  const { driveUpSpacesLeft: spacesLeft, spacesUpdatedAt, samples, cancelled } = sailing;
  if (spacesLeft === null || spacesUpdatedAt === null) return previous && { ...previous, cancelled };

  const firstFullSample = samples[samples.findLastIndex((sample) => sample.spacesLeft > 0) + 1];
  const filledAt = previous?.filledAt ?? toEpochMinute(firstFullSample?.at ?? spacesUpdatedAt);
  return {
    ...toFillKey(sailing),
    spacesLeft,
    countedAt: toEpochMinute(spacesUpdatedAt),
    filledAt: spacesLeft > 0 ? null : filledAt,
    cancelled,
  };
}

function hasKnownOutcome({ cancelled, filledAt, countedAt, scheduledAt }: FillRecord): boolean {
  return !cancelled && (filledAt !== null || scheduledAt - countedAt <= FINAL_COUNT_WINDOW_MIN);
}

function summarizeSlot(records: FillRecord[]): FillHistory | undefined {
  if (records.length < MIN_OBSERVED_DAYS) return undefined;
  const leadTimes = records.flatMap(({ scheduledAt, filledAt }) =>
    filledAt === null ? [] : Math.max(0, scheduledAt - filledAt),
  );
  return {
    days: records.length,
    filledDays: leadTimes.length,
    minutesBefore: leadTimes.length > 0 ? computeQuantile(leadTimes, 0.5) : null,
  };
}

/** Summarizes the `records` of the last `FILL_HISTORY_WEEKS`, by `getWeeklySlotId`. */
export function summarizeFills(records: FillRecord[]): Lookup<FillHistory> {
  return aggregateBy(records.filter(hasKnownOutcome), getWeeklySlotId, summarizeSlot);
}
