import type { VesselsReply } from '@dockward/core';

import { type Feed, useFeed } from '../../hooks/useFeed';
import { useServices } from '../../services/services';
import { useConnectionStore } from '../../store/connection';
import { fleetStore } from '../../store/fleet';

const POLL_INTERVAL_MS = 15_000;

/** Polls `/vessels`. A response whose source is unhealthy keeps its vessels and reports the `unavailable` error. */
export function useFleet(): Feed<VesselsReply> {
  const { feeds } = useServices();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const feed = useFeed(fleetStore, { key: 'vessels', fetchData: () => feeds.getVessels() }, POLL_INTERVAL_MS);
  const isSourceDown = isOnline && feed.data?.source.healthy === false;
  return { ...feed, errorCode: feed.errorCode ?? (isSourceDown ? 'unavailable' : undefined) };
}
