import { type Direction, DIRECTIONS, type Instant, minutesBetween, type RouteId } from '@dockward/core';

import { driveUpCapacity, type VesselName } from './fleet';
import { serveWorld } from './serveWorld';
import { fixAlong, trackBetween } from './tracks';
import type { Boat, Count, Crossing, Trip } from './world';
import { serviceDate } from '../../../server/pacific';
import type { WireFeed } from '../operator';

interface Passage {
  /** Defaults to Seattle. */
  from?: number;
  /** Defaults to the first destination that `from` has: Bainbridge Island for Seattle. */
  to?: number;
  /** Defaults to the Tacoma. */
  vessel?: VesselName;
  /** The boat's slot on its route. Defaults to 1. */
  position?: number;
}

export interface ScriptedSailing extends Passage {
  at: Instant;
  /** Null hides the count; undefined keeps the sailing out of the space feed. Fractions are rounded. */
  spaces?: number | null | ((now: Date) => number | null | undefined);
  /** Defaults to the boat's: 197 for the Tacoma. */
  capacity?: number;
  /** Sets the space feed's flag. The operator itself cancels by bulletin. */
  cancelled?: boolean;
  takesCars?: boolean;
  note?: string;
}

export interface ScriptedBoat extends Passage {
  /** The time of the sailing that it is working. */
  scheduled?: Instant | null;
  /** Puts it under way from that time. Until then, or without one, it lies at `from`. */
  leftDock?: Instant | null;
  eta?: Instant | null;
  /** Overrides what `leftDock` implies, as a flicker does. */
  atDock?: boolean;
  inService?: boolean;
  /** Defaults to the time of each request. */
  updatedAt?: Instant;
}

export interface ScriptedBulletin {
  title: string;
  /** HTML. */
  text?: string;
  /** Defaults to Seattle – Bainbridge. */
  routes?: RouteId[];
  /** It is listed from then on. Defaults to when it is first asked for. */
  at?: Instant;
  id?: number;
}

export interface ScriptedCrossing extends Passage {
  at: Instant;
  leftDock: Instant;
  eta?: Instant;
}

export interface FerryScript {
  sailings?: ScriptedSailing[];
  boats?: ScriptedBoat[];
  bulletins?: ScriptedBulletin[];
  history?: ScriptedCrossing[];
}

const SEATTLE = 7;

const optionalDate = (time?: Instant | null) => (time ? new Date(time) : null);

function directionFor({ from = SEATTLE, to }: Passage): Direction {
  const direction = DIRECTIONS.find((each) => each.from.id === from && each.to.id === (to ?? each.to.id));
  if (!direction) throw new RangeError(`Dockward covers no sailing from terminal ${from} to ${to ?? 'anywhere'}`);
  return direction;
}

function withDefaults(passage: Passage): Required<Passage> {
  const { from, to } = directionFor(passage);
  return { from: from.id, to: to.id, vessel: passage.vessel ?? 'Tacoma', position: passage.position ?? 1 };
}

function tripOf(sailing: ScriptedSailing): Trip {
  const { at, takesCars = true, note = null } = sailing;
  return { ...withDefaults(sailing), at: new Date(at), takesCars, note };
}

function countsOf(sailing: ScriptedSailing, now: Date): Count[] {
  const trip = tripOf(sailing);
  const { capacity = driveUpCapacity(trip.vessel), cancelled = false } = sailing;
  const spaces = typeof sailing.spaces === 'function' ? sailing.spaces(now) : sailing.spaces;
  if (spaces === undefined && !cancelled) return [];
  return [{ ...trip, capacity, cancelled, spaces: typeof spaces === 'number' ? Math.round(spaces) : null }];
}

function boatOf(boat: ScriptedBoat, now: Date): Boat {
  const { from, to, routeId, crossingMin } = directionFor(boat);
  const leftDock = boat.leftDock && new Date(boat.leftDock) <= now ? new Date(boat.leftDock) : null;
  const eta = leftDock && optionalDate(boat.eta);
  const underWayMin = leftDock && eta && eta > leftDock ? minutesBetween(leftDock, eta) : crossingMin;
  return {
    ...withDefaults(boat),
    ...fixAlong(trackBetween(from.id, to.id), minutesBetween(leftDock ?? now, now), underWayMin),
    route: routeId,
    inService: boat.inService ?? true,
    atDock: boat.atDock ?? !leftDock,
    scheduled: optionalDate(boat.scheduled),
    leftDock,
    eta,
    updatedAt: new Date(boat.updatedAt ?? now),
  };
}

function crossingOf(crossing: ScriptedCrossing): Crossing {
  return { ...tripOf(crossing), leftDock: new Date(crossing.leftDock), eta: optionalDate(crossing.eta) };
}

/**
 * Serves what the script describes and nothing else. It is read at every request, so a test can change it as it goes.
 *
 * @example
 * scriptedFerries({ sailings: [{ at, spaces: (now) => 40 - minutesBetween(start, now) }] }); // losing 1 a minute
 * scriptedFerries({ sailings: [{ at }], boats: [{ scheduled: at }] }); // at the dock, however late it gets
 */
export function scriptedFerries(script: FerryScript): WireFeed {
  const stamps = new Map<string, { id: number; at: Date }>();
  function stampOf({ title }: ScriptedBulletin, now: Date) {
    const stamp = stamps.get(title) ?? { id: 1000 + stamps.size, at: now };
    stamps.set(title, stamp);
    return stamp;
  }

  return serveWorld({
    timetable: (date) => (script.sailings ?? []).filter(({ at }) => serviceDate(at) === date).map(tripOf),
    counts: (now) => (script.sailings ?? []).flatMap((sailing) => countsOf(sailing, now)),
    boats: (now) => (script.boats ?? []).map((boat) => boatOf(boat, now)),
    notices: (now) =>
      (script.bulletins ?? [])
        .map((bulletin) => {
          const { id, at, title, text = '', routes = ['sea-bi'] } = { ...stampOf(bulletin, now), ...bulletin };
          return { id, routes, title, text, at: new Date(at) };
        })
        .filter(({ at }) => at <= now),
    crossings: (vessel) => (script.history ?? []).map(crossingOf).filter((crossing) => crossing.vessel === vessel),
  });
}
