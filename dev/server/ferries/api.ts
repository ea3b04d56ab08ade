import { ServiceDate, shiftDate } from '@dockward/core';
import type { FastifyRequest } from 'fastify';

import { pacificIso, serviceDate } from '../../../server/pacific';
import { STAND_IN_ACCESS_CODE, type WireFeed } from '../operator';

const POSTED_DAYS = 120;

/** The two terminals of each route that the operator numbers. */
const ROUTE_ENDS = new Map<number, [number, number]>([
  [5, [7, 3]],
  [3, [7, 4]],
  [6, [8, 12]],
  [14, [9, 22]],
  [13, [9, 20]],
  [15, [20, 22]],
  [1, [16, 21]],
]);

/** Bodies in the operator's wire format. A feed with nothing to answer gives undefined, and the call is refused. */
export interface FerryReplies {
  /** One entry of a timetable's `TerminalCombos`. */
  terminalCombo(date: string, from: number, to: number): unknown;
  vessels(now: Date): unknown;
  space(now: Date): unknown;
  alerts(now: Date): unknown;
  /** `vessel` is a boat's name as it stands in the path. */
  history(vessel: string, from: string, to: string, now: Date): unknown;
}

type Request = FastifyRequest<{
  Params: Record<'date' | 'route' | 'vessel' | 'from' | 'to', string>;
  Querystring: { apiaccesscode?: string };
}>;

class Refused {
  constructor(readonly Message: string) {}
}

const isDate = (text: string) => ServiceDate.safeParse(text).success;
const american = (date: string) => new Date(date).toLocaleDateString('en-US', { timeZone: 'UTC' });

/** A vessel name as a segment of the history path. */
export const formatVesselSegment = (vessel: string) => vessel.replaceAll(' ', '');

/** Whether the Pacific calendar date of `time` is in the inclusive range. */
export function isBetweenDates(time: Date, from: string, to: string): boolean {
  const date = pacificIso(time).slice(0, 10);
  return date >= from && date <= to;
}

function refuseInvalidDate(date: string, now: Date): Refused | undefined {
  const today = serviceDate(now);
  const last = shiftDate(today, POSTED_DAYS);
  if (isDate(date) && date >= today && date <= last) return undefined;
  return new Refused(
    `The TripDate ${american(date)} is not valid. The valid range is ${american(today)} to ${american(last)}.`,
  );
}

function buildDirectionSchedule(replies: FerryReplies, { date, from, to }: Request['params']): unknown {
  const combo = replies.terminalCombo(date, Number(from), Number(to));
  if (combo) return { TerminalCombos: [combo] };
  return new Refused(
    `The combination of terminals ${from} and ${to} is not valid for a TripDate of ${american(date)}.`,
  );
}

function buildRouteSchedule(replies: FerryReplies, { date, route }: Request['params']): unknown {
  const ends = ROUTE_ENDS.get(Number(route));
  const combos = ends ? [replies.terminalCombo(date, ...ends), replies.terminalCombo(date, ends[1], ends[0])] : [];
  if (!combos.some(Boolean))
    return new Refused(`The RouteID ${route} is not valid for a TripDate of ${american(date)}.`);
  return { AllRoutes: [Number(route)], TerminalCombos: combos.filter(Boolean) };
}

/** The ferry paths, with the operator's checks of the access code and of dates. It refuses with 400, never 401. */
export function ferryApi(replies: FerryReplies): WireFeed {
  return (app, clock) => {
    function serve(path: string, answer: (now: Date, params: Request['params']) => unknown): void {
      app.get(`/ferries/api/${path}`, ({ params, query }: Request, reply) => {
        const body =
          query.apiaccesscode === STAND_IN_ACCESS_CODE
            ? (answer(clock.now(), params) ?? new Refused('The request is invalid.'))
            : new Refused('Register for a developer Access Code and pass it with every request.');
        return reply.code(body instanceof Refused ? 400 : 200).send(body);
      });
    }

    serve(
      'schedule/rest/schedule/:date/:route',
      (now, params) => refuseInvalidDate(params.date, now) ?? buildRouteSchedule(replies, params),
    );
    serve(
      'schedule/rest/schedule/:date/:from/:to',
      (now, params) => refuseInvalidDate(params.date, now) ?? buildDirectionSchedule(replies, params),
    );
    serve('schedule/rest/alerts', replies.alerts);
    serve('terminals/rest/terminalsailingspace', replies.space);
    serve('vessels/rest/vessellocations', replies.vessels);
    serve('vessels/rest/vesselhistory/:vessel/:from/:to', (now, { vessel, from, to }) =>
      isDate(from) && isDate(to) ? replies.history(vessel, from, to, now) : undefined,
    );
  };
}
