import { type Point, Refusal, type TransitReply } from '@dockward/core';

import type { Base, Subject } from '../subject';

export interface TransitPlanner {
  /** Rejects with a `Refusal` when the start is outside the region, or no timetable covers that day. */
  findOptions(origin: Point, terminalId: number, arriveBy: Date, now: Date): Promise<TransitReply>;
}

export async function createTransit(_base: Base, _dataDir: string): Promise<TransitPlanner & Subject> {
  return { findOptions: () => Promise.reject(new Refusal('not_imported', 'No timetable has been imported.')) };
}
