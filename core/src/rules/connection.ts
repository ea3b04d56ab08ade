import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';

import { MAX_RIDE_OPTIONS, type TransitOption } from '../model/transit';
import { epochMs, minutesBetween, offsetOf, toIso } from '../time';
import { floorToMinute, leaveByFor } from './leaveBy';

/** The least slack before the cutoff that keeps a connection Likely up to the moment of leaving. */
export const COMFORTABLE_SPARE_MIN = 6;

export function doorToTerminalMin(option: TransitOption): number {
  return Math.ceil(minutesBetween(option.departAt, option.arriveAt));
}

export function getSpareMinutes(option: TransitOption, deadline: Date): number {
  return Math.floor(minutesBetween(option.arriveAt, deadline));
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

/**
 * A delay moves the deadline, and later options can then push a choice that still runs off the planner's list.
 * `options` may join the lists for two deadlines, so the choice can lie between them or before both.
 */
function isPushedOffList(chosen: TransitOption, options: readonly TransitOption[]): boolean {
  if (options.some(({ id }) => id === chosen.id)) return false;
  const rides = options.filter(({ mode }) => mode !== 'walk');
  const laterCount = rides.filter(({ departAt }) => epochMs(departAt) > epochMs(chosen.departAt)).length;
  const isBeforeLaterList = laterCount === MAX_RIDE_OPTIONS;
  const isBeforeBothLists = laterCount > MAX_RIDE_OPTIONS && laterCount === rides.length;
  return isBeforeLaterList || isBeforeBothLists;
}

/** Returns the latest of `open` with `COMFORTABLE_SPARE_MIN` to spare, or else the one that leaves first. */
function pickSafeConnection(open: readonly TransitOption[], deadline: Date): TransitOption | undefined {
  return open.find((option) => getSpareMinutes(option, deadline) >= COMFORTABLE_SPARE_MIN) ?? open.at(-1);
}

/**
 * Returns `chosen` while it is open, and by default the latest option with time to spare. A choice that has left, is
 * cancelled or runs too late gives way to one that leaves no later if there is one, or else to the next.
 */
export function pickConnection(
  options: readonly TransitOption[],
  chosen: TransitOption | null,
  deadline: Date,
  now: Date,
): TransitOption | undefined {
  if (!chosen) return pickSafeConnection(openConnections(options, deadline, now), deadline);

  const open = openConnections(isPushedOffList(chosen, options) ? [...options, chosen] : options, deadline, now);
  const notLater = open.filter(({ departAt }) => epochMs(departAt) <= epochMs(chosen.departAt));
  return open.find(({ id }) => id === chosen.id) ?? pickSafeConnection(notLater, deadline) ?? open.at(-1);
}
