import type { BulletinEffect, Direction, Point, RouteId } from '@dockward/core';

/** One departure towards one destination. On the triangle, a departure that serves two has a row for each. */
export interface TimetableRow {
  departTerminalId: number;
  arriveTerminalId: number;
  scheduledDepart: Date;
  /** The direction's usual time, or the one that the row's note gives. */
  crossingMin: number;
  vesselId: number | null;
  vesselName: string | null;
  /** The boat's slot on its route: the "#1" of bulletins. It outlasts a swap of boats. */
  vesselPosition: number | null;
  takesCars: boolean;
  note: string | null;
}

export interface VesselReport extends Point {
  id: number;
  name: string;
  headingDeg: number;
  speedKn: number;
  inService: boolean;
  atDock: boolean;
  routeId: RouteId | null;
  position: number | null;
  departingTerminalId: number | null;
  departingTerminalName: string | null;
  arrivingTerminalId: number | null;
  arrivingTerminalName: string | null;
  scheduledDepart: Date | null;
  leftDock: Date | null;
  eta: Date | null;
  updatedAt: Date;
}

export interface SpaceReport {
  departTerminalId: number;
  /** The destinations that share this count. */
  arriveTerminalIds: number[];
  scheduledDepart: Date;
  vesselId: number | null;
  capacity: number;
  /** From 0 to `capacity`; null when the count is hidden, missing or not live. */
  spacesLeft: number | null;
  cancelled: boolean;
}

export interface BulletinReport {
  id: string;
  routeIds: RouteId[];
  /** Plain text, like `text`. */
  title: string;
  text: string;
  publishedAt: Date;
  /** Empty when the wording is doubtful. */
  effects: BulletinEffect[];
  /** The text says that all service runs again, which reverses the cancellations of its earlier versions. */
  restoresService: boolean;
  /** The text names a day other than that of `publishedAt`. */
  namesOtherDay: boolean;
}

export interface PastDeparture {
  vesselName: string;
  departTerminalId: number;
  arriveTerminalId: number | null;
  scheduledDepart: Date;
  leftDock: Date;
  eta: Date | null;
}

/** The ferry operator's feeds in our own terms. A call rejects when its feed hangs, fails or sends nonsense. */
export interface FerryFeeds {
  /** Every direction of a route on one service day. */
  timetable(routeId: RouteId, date: string): Promise<TimetableRow[]>;
  /** Whether the operator states that `direction` has no service on `date`. False for an empty or failed reply. */
  confirmNoService(direction: Direction, date: string): Promise<boolean>;
  /** The whole fleet. */
  vessels(): Promise<VesselReport[]>;
  /** Sailings from our terminals. A terminal that publishes no count has no rows. */
  space(): Promise<SpaceReport[]>;
  /** Those that touch our routes. */
  bulletins(): Promise<BulletinReport[]>;
  /** One boat's departures from our terminals between two calendar dates, both included. */
  history(vesselName: string, from: string, to: string): Promise<PastDeparture[]>;
}
