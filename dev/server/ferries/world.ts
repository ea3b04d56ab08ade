import type { RouteId } from '@dockward/core';

import type { VesselName } from './fleet';
import type { Fix } from './tracks';

/** One departure towards one destination. */
export interface Trip {
  from: number;
  to: number;
  at: Date;
  vessel: VesselName;
  position: number;
  takesCars: boolean;
  note: string | null;
}

export interface Count extends Pick<Trip, 'from' | 'to' | 'at' | 'vessel'> {
  capacity: number;
  /** Null hides the count. */
  spaces: number | null;
  cancelled: boolean;
}

export interface Boat extends Fix {
  vessel: VesselName;
  route: string | null;
  position: number | null;
  inService: boolean;
  atDock: boolean;
  from: number;
  to: number | null;
  scheduled: Date | null;
  leftDock: Date | null;
  eta: Date | null;
  updatedAt: Date;
}

export interface Notice {
  id: number;
  routes: RouteId[];
  title: string;
  /** HTML. */
  text: string;
  at: Date;
}

export interface Crossing extends Pick<Trip, 'from' | 'to' | 'at' | 'vessel'> {
  leftDock: Date;
  eta: Date | null;
}

/** What a made-up ferry service is doing, before it is put into the operator's words. */
export interface FerryWorld {
  timetable(date: string): Trip[];
  counts(now: Date): Count[];
  boats(now: Date): Boat[];
  notices(now: Date): Notice[];
  /** At least the boat's crossings between those calendar dates. */
  crossings(vessel: VesselName, from: string, to: string): Crossing[];
}
