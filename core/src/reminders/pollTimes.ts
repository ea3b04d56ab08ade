import type { SailingsReply } from '../model/sailings';
import { epochMs } from '../time';

const CANCELLATION_SOURCES = ['timetable', 'space', 'bulletins'] as const;

/** When each source that can cancel a sailing was fetched, in epoch milliseconds. Zero if it never was. */
export type PollTimes = Record<(typeof CANCELLATION_SOURCES)[number], number>;

export function getPollTimes(sources: SailingsReply['sources']): PollTimes {
  const getTime = (name: keyof PollTimes) => {
    const { fetchedAt } = sources[name];
    return fetchedAt ? epochMs(fetchedAt) : 0;
  };
  return { timetable: getTime('timetable'), space: getTime('space'), bulletins: getTime('bulletins') };
}

export function hasOlderPoll(current: PollTimes, recorded: PollTimes | null): boolean {
  return recorded !== null && CANCELLATION_SOURCES.some((name) => current[name] < recorded[name]);
}
