import {
  collectTransitOptions,
  inRegion,
  isNoRouteCode,
  offsetOf,
  type Point,
  type Sailing,
  serviceDateAt,
  toIso,
  type TravelMode,
} from '@dockward/core';

import { getErrorCode } from '../services/apiClient';
import type { Feeds } from '../services/feeds';
import type { FeedRequest } from '../store/feedStore';
import type { TravelReply } from '../store/travel';

interface TravelQuery {
  sailing: Sailing;
  mode: TravelMode;
  origin: Point;
  today: string;
}

/** One `/drive-time` response covers a whole service day, so all sailings from a terminal on that day share the key. */
function createDriveRequest(feeds: Feeds, { sailing, origin, today }: TravelQuery): FeedRequest<TravelReply> {
  const { departTerminalId: terminal, scheduledDepart } = sailing;
  const date = serviceDateAt(scheduledDepart, offsetOf(scheduledDepart));
  // 10:00 UTC is the start of the service day in daylight time, and one hour before it in standard time.
  const at = date > today ? `${date}T10:00:00Z` : undefined;
  return {
    key: `drive|${origin.lat},${origin.lon}|${terminal}|${date}`,
    fetchData: async () => ({ kind: 'drive', drive: await feeds.getDriveTime({ ...origin, terminal, at }) }),
  };
}

function createTransitRequest(feeds: Feeds, { sailing, origin }: TravelQuery): FeedRequest<TravelReply> {
  function fetchOptions(deadline: Date) {
    const arriveBy = toIso(deadline, offsetOf(sailing.scheduledDepart));
    return feeds.getTransitOptions({ from: origin, to: sailing.departTerminalId, arriveBy });
  }
  return {
    key: `transit|${origin.lat},${origin.lon}|${sailing.id}`,
    fetchData: async () => ({ kind: 'transit', ...(await collectTransitOptions(sailing, fetchOptions)) }),
  };
}

/** Creates the drive or transit request for `query`. "No route" errors resolve as data, since a retry cannot change them. */
export function createTravelRequest(feeds: Feeds, query: TravelQuery): FeedRequest<TravelReply> {
  const request = query.mode === 'drive' ? createDriveRequest(feeds, query) : createTransitRequest(feeds, query);
  return {
    key: request.key,
    async fetchData() {
      if (!inRegion(query.origin)) return { kind: 'noRoute', code: 'outside_region' };
      try {
        return await request.fetchData();
      } catch (error) {
        const code = getErrorCode(error);
        if (isNoRouteCode(code)) return { kind: 'noRoute', code };
        throw error;
      }
    },
  };
}
