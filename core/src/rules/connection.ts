import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';

import type { TransitOption } from '../model/transit';
import { epochMs, minutesBetween, offsetOf, toIso } from '../time';
import { floorToMinute, leaveByFor } from './leaveBy';

/** The least slack before the cutoff that keeps a connection Likely up to the moment of leaving. */
export const COMFORTABLE_SPARE_MIN = 6;

export function doorToTerminalMin(option: TransitOption): number {
  return Math.ceil(minutesBetween(option.departAt, option.arriveAt));
}

/** A walk keeps no timetable: it starts in comfortable time, or now. */
function retimeWalk(walk: TransitOption, deadline: Date, now: Date): TransitOption {
  const start = max([floorToMinute(now), leaveByFor(deadline, doorToTerminalMin(walk), COMFORTABLE_SPARE_MIN)]);
  const move = (iso: string) => toIso(addMinutes(iso, minutesBetween(walk.departAt, start)), offsetOf(iso));
  const moved = <Span extends { departAt: string; arriveAt: string }>(span: Span): Span => ({
    ...span,
    departAt: move(span.departAt),
    arriveAt: move(span.arriveAt),
  });
  return { ...moved(walk), legs: walk.legs.map(moved) };
}

/** The options that a rider can still take and that arrive by the deadline, latest start first. */
export function openConnections(options: readonly TransitOption[], deadline: Date, now: Date): TransitOption[] {
  return options
    .map((option) => (option.mode === 'walk' ? retimeWalk(option, deadline, now) : option))
    .filter(({ departAt, arriveAt }) => floorToMinute(departAt) >= floorToMinute(now) && new Date(arriveAt) <= deadline)
    .sort((a, b) => epochMs(b.departAt) - epochMs(a.departAt));
}

/** The rider's choice, or the next one once it has gone; by default the latest with time to spare. */
export function pickConnection(
  options: readonly TransitOption[],
  chosen: TransitOption | null,
  deadline: Date,
  now: Date,
): TransitOption | undefined {
  // A delay moves the deadline, and the planner's newer options can crowd out a choice that still runs.
  const unlisted = chosen && !options.some(({ id }) => id === chosen.id) && options.length > 0;
  const crowdedOut = unlisted && options.every(({ departAt }) => epochMs(departAt) > epochMs(chosen.departAt));
  const open = openConnections(crowdedOut ? [...options, chosen] : options, deadline, now);
  const byDefault = open.find(({ arriveAt }) => minutesBetween(arriveAt, deadline) >= COMFORTABLE_SPARE_MIN) ?? open[0];
  if (!chosen) return byDefault;

  const kept = open.find(({ id }) => id === chosen.id);
  return kept ?? (floorToMinute(chosen.departAt) < floorToMinute(now) ? open.at(-1) : byDefault);
}
