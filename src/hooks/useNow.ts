import { type Clock, offsetAt, serviceDateAt } from '@dockward/core';
import { useCallback, useMemo, useState } from 'react';

import { useScreenTick } from './useScreenTick';
import { getCalendarDate } from '../lib/calendarDate';
import { useServices } from '../services/services';
import { useConnectionStore } from '../store/connection';

const RESOLUTION_MS = 10_000;

function readRoundedTime(clock: Clock): number {
  return Math.floor(clock.now().getTime() / RESOLUTION_MS) * RESOLUTION_MS;
}

/** The current time, rounded down to `RESOLUTION_MS`. Triggers re-renders only while the screen is active. */
export function useNow(): Date {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => readRoundedTime(clock));
  useScreenTick(useCallback(() => setTimeMs(readRoundedTime(clock)), [clock]));
  return useMemo(() => new Date(timeMs), [timeMs]);
}

/** The service date that contains `now`. */
export function useServiceDate(now: Date): string {
  return useConnectionStore(({ zone }) => serviceDateAt(now, offsetAt(zone, now)));
}

/** The Pacific calendar date of `now`. */
export function useCalendarDate(now: Date): string {
  return useConnectionStore(({ zone }) => getCalendarDate(now, zone));
}
