import { epochMs, type Instant, type RouteId, SERVICE_DAY_START_HOUR } from '@dockward/core';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { pacificOffset, serviceDate } from '../../pacific';
import { groupBy } from '../aggregate';

/** One vessel leaving one terminal, for any number of destinations. Times are whole minutes since the Unix epoch. */
export interface Leg {
  /** From `normalizeVesselName`. */
  vessel: string;
  routeId: RouteId;
  terminalId: number;
  scheduledAt: number;
  /** Null until a departure time is known. */
  departedAt: number | null;
  /** At the next terminal; null when unknown. */
  eta: number | null;
  /** When the leg was last known not to have departed; -Infinity if never. Defaults to the time of the forecast. */
  observedAt?: number;
}

export interface Departure extends Leg {
  departedAt: number;
}

/** Two consecutive legs of one vessel, with a crossing and a turnaround between them. */
export interface LegPair<Item extends Leg = Leg> {
  previous: Item;
  leg: Item;
}

export interface ServiceDay {
  date: string;
  /** One list for each route, in timetable order. */
  departuresByRoute: Departure[][];
}

export const toEpochMinute = (instant: Instant): number => Math.floor(epochMs(instant) / millisecondsInMinute);
export const fromEpochMinute = (minute: number): Date => new Date(minute * millisecondsInMinute);

export const hasDeparted = (leg: Leg): leg is Departure => leg.departedAt !== null;
export const getDelay = ({ departedAt, scheduledAt }: Departure): number => departedAt - scheduledAt;

/** The history feed writes "WallaWalla" where the live feeds write "Walla Walla". */
export const normalizeVesselName = (name: string): string => name.normalize('NFKC').replace(/[^\p{L}\p{N}]/gu, '');

export const getLegKey = ({ vessel, terminalId, scheduledAt }: Leg): string => `${vessel}|${terminalId}|${scheduledAt}`;

/** Identifies a terminal's dock. Seattle has one for each of its two routes. */
export const getDockId = ({ terminalId, routeId }: Leg): number => (routeId === 'sea-br' ? 100 : 0) + terminalId;

/** Wall-clock minutes since the start of the service day, which a daylight-saving change leaves the same. */
export function getMinuteOfDay(epochMinute: number): number {
  return (epochMinute + pacificOffset(fromEpochMinute(epochMinute)) - SERVICE_DAY_START_HOUR * 60) % minutesInDay;
}

export function sortByTimetable<Item extends Leg>(legs: Iterable<Item>): Item[] {
  return [...legs].sort(
    (a, b) => a.scheduledAt - b.scheduledAt || a.terminalId - b.terminalId || a.vessel.localeCompare(b.vessel),
  );
}

/** `legs` is in timetable order. Two legs from the same terminal have an unlisted leg between them and are no pair. */
export function listLegPairs<Item extends Leg>(legs: Item[]): LegPair<Item>[] {
  const previousByVessel = new Map<string, Item>();
  const pairs: LegPair<Item>[] = [];
  for (const leg of legs) {
    const previous = previousByVessel.get(leg.vessel);
    if (previous && previous.terminalId !== leg.terminalId) pairs.push({ previous, leg });
    previousByVessel.set(leg.vessel, leg);
  }
  return pairs;
}

/** Oldest first. */
export function groupByServiceDay(departures: Departure[]): ServiceDay[] {
  const byDate = groupBy(sortByTimetable(departures), ({ scheduledAt }) => serviceDate(fromEpochMinute(scheduledAt)));
  return Array.from(byDate, ([date, group]) => ({
    date,
    departuresByRoute: [...groupBy(group, ({ routeId }) => routeId).values()],
  }));
}
