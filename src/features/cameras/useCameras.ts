import { CAMERA_REFRESH_MS, type CamerasReply } from '@dockward/core';

import { type Feed, useFeed } from '../../hooks/useFeed';
import { useServices } from '../../services/services';
import { camerasStore } from '../../store/cameras';
import { useConnectionStore } from '../../store/connection';

/** Polls `/cameras`. A reply whose source is unhealthy keeps its data and gets the error code "unavailable". */
export function useCameras(): Feed<CamerasReply> {
  const { feeds } = useServices();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const feed = useFeed(camerasStore, { key: 'all', fetchData: feeds.getCameras }, CAMERA_REFRESH_MS);
  const isSourceDown = isOnline && feed.data?.source.healthy === false;
  return { ...feed, errorCode: feed.errorCode ?? (isSourceDown ? 'unavailable' : undefined) };
}
