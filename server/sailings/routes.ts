import {
  type Clock,
  ErrorReply,
  planningDates,
  Refusal,
  SailingsQuery,
  SailingsReply,
  VesselsReply,
} from '@dockward/core';

import { listActiveDates } from './departures';
import type { Snapshot } from './snapshot';
import type { Api } from '../http/api';
import { prebuild, type Prebuilt, PREBUILT_ROUTE } from '../http/prebuilt';
import { serviceDate } from '../pacific';

/** The previous service day cannot be fetched. If `isLoaded`, it is accepted while one of its sailings can be pending. */
function assertDateInWindow(date: string, isLoaded: boolean, now: Date): void {
  const dates = planningDates(serviceDate(now));
  if (dates.includes(date) || (isLoaded && listActiveDates(now).includes(date))) return;
  throw new Refusal('bad_request', `date: expected a date from ${dates[0]} to ${dates.at(-1)}`);
}

export function registerSailingRoutes(api: Api, clock: Clock, getSnapshot: () => Snapshot): void {
  const prebuiltReplies = new WeakMap<SailingsReply | VesselsReply, Prebuilt>();

  function cacheReply(body: SailingsReply | VesselsReply): Prebuilt {
    const prebuilt = prebuild(body);
    prebuiltReplies.set(body, prebuilt);
    return prebuilt;
  }

  function getPrebuiltSailings({ route, date = serviceDate(clock.now()) }: SailingsQuery): Prebuilt {
    const body = getSnapshot().getSailingsReply(route, date);
    const cached = body && prebuiltReplies.get(body);
    if (cached) return cached;

    assertDateInWindow(date, body !== undefined, clock.now());
    if (!body) throw new Refusal('unavailable', `The timetable for ${date} has not loaded yet. Try again shortly.`);
    return cacheReply(body);
  }

  function getPrebuiltVessels(): Prebuilt {
    const body = getSnapshot().getVesselsReply();
    // An empty list would replace the last good positions that a phone holds.
    if (body.vessels.length === 0 && !body.source.healthy) {
      throw new Refusal('unavailable', 'The vessel positions have not loaded yet. Try again shortly.');
    }
    return prebuiltReplies.get(body) ?? cacheReply(body);
  }

  api.get(
    '/sailings',
    {
      ...PREBUILT_ROUTE,
      schema: { querystring: SailingsQuery, response: { 200: SailingsReply, 400: ErrorReply, 503: ErrorReply } },
    },
    (request, reply) => getPrebuiltSailings(request.query)(request, reply),
  );
  api.get(
    '/vessels',
    { ...PREBUILT_ROUTE, schema: { response: { 200: VesselsReply, 503: ErrorReply } } },
    (request, reply) => getPrebuiltVessels()(request, reply),
  );
}
