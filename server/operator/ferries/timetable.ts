import { directionBetween, type RouteId } from '@dockward/core';
import { z } from 'zod';

import type { TimetableRow } from '../feeds';
import { readReply, rowsOf } from '../wire';
import { Id, Name, orNull, PlainText, RealDate } from './fields';

const PASSENGERS_ONLY = 1;

const CROSSING_TIME = /crossing time\D{0,25}?(?=\d)(?:(\d) ?(?:hours?|hrs?)\b\D{0,6})?(?:(\d{1,3}) ?min)?/i;
const BARS_CARS = [
  /\b(?:passengers?|walk-?ons?|(?:car|van) ?pools?|bicycl(?:es|ists)|bikes|motorcycles)[ -]only\b(?! (?:ferry|service|boat))/i,
  /\b(?:no|not (?:carry|load|take)) (?:cars|vehicles|autos)(?: (?:are )?(?:allowed|permitted|loaded))?(?: on this \w+)?(?:[.,;]|$)/i,
];

const Departure = z.object({
  DepartingTime: RealDate,
  LoadingRule: orNull(z.int()),
  VesselID: orNull(Id),
  VesselName: orNull(Name),
  VesselPositionNum: orNull(Id),
  AnnotationIndexes: z.array(z.int()).catch([]),
});

const Schedule = z.object({
  TerminalCombos: rowsOf(
    z.object({
      DepartingTerminalID: Id,
      ArrivingTerminalID: Id,
      Annotations: z.array(PlainText.catch('')).catch([]),
      Times: rowsOf(Departure),
    }),
  ),
});

function crossingMinIn(note: string): number | undefined {
  const [, hours = 0, minutes = 0] = CROSSING_TIME.exec(note) ?? [];
  return Number(hours) * 60 + Number(minutes) || undefined;
}

export function readTimetable(routeId: RouteId, body: unknown): TimetableRow[] {
  return readReply('timetable', Schedule, body).TerminalCombos.flatMap((pair) => {
    const direction = directionBetween(pair.DepartingTerminalID, pair.ArrivingTerminalID);
    if (direction?.routeId !== routeId) return [];

    return pair.Times.map((departure) => {
      const note = departure.AnnotationIndexes.flatMap((index) => pair.Annotations[index] || []).join(' ');
      return {
        departTerminalId: direction.from.id,
        arriveTerminalId: direction.to.id,
        scheduledDepart: departure.DepartingTime,
        crossingMin: crossingMinIn(note) ?? direction.crossingMin,
        vesselId: departure.VesselID,
        vesselName: departure.VesselName,
        vesselPosition: departure.VesselPositionNum,
        takesCars: departure.LoadingRule !== PASSENGERS_ONLY && !BARS_CARS.some((wording) => wording.test(note)),
        note: note || null,
      };
    });
  });
}
