import { type Camera, type CamerasReply, minutesBetween, type SourceStatus } from '@dockward/core';

import type { CameraImage } from '../operator/cameraImage';
import type { CameraFeed, CameraReport } from '../operator/cameras';
import { pacificIso } from '../pacific';
import { createSource } from '../source';

const LIST_MAX_AGE_MIN = 15;

/** A `Last-Modified` further in the future than this is treated as unknown, since it would never become stale. */
const MAX_CLOCK_SKEW_MIN = 2;

export interface CachedCamera extends CameraReport {
  /** The last valid image, if there has been one. */
  image?: CameraImage;
}

/** The camera list and one image per camera, in memory. */
export interface CameraCache {
  /** Rejects when the list or every image fails. The previous data is kept. */
  refresh(now: Date): Promise<void>;
  getCamera(id: string): CachedCamera | undefined;
  /** Null until the list has loaded once. */
  createReply(now: Date): CamerasReply | null;
  getSources(): Record<'cameraList' | 'cameraImages', SourceStatus>;
}

function toApiCamera({ id, terminalId, title, image }: CachedCamera, now: Date): Camera {
  const takenAt = image?.lastModified;
  return {
    id,
    terminalId,
    title,
    imageUrl: image ? `/cameras/${id}/image?v=${image.version}` : `/cameras/${id}/image`,
    takenAt: takenAt && minutesBetween(now, takenAt) <= MAX_CLOCK_SKEW_MIN ? pacificIso(takenAt) : null,
  };
}

export function createCameraCache(feed: CameraFeed): CameraCache {
  const listSource = createSource();
  const imageSource = createSource();
  let cameras = new Map<string, CachedCamera>();

  function isListDue(now: Date): boolean {
    const { fetchedAt } = listSource.status();
    return !fetchedAt || Math.abs(minutesBetween(fetchedAt, now)) >= LIST_MAX_AGE_MIN;
  }

  async function refreshList(): Promise<void> {
    const reports = await feed.listCameras();
    cameras = new Map(reports.map((report) => [report.id, { ...report, image: cameras.get(report.id)?.image }]));
  }

  async function refreshImages(): Promise<void> {
    const results = await Promise.allSettled(
      [...cameras.values()].map(async (camera) => {
        camera.image = await feed.fetchImage(camera.sourceUrl, camera.image);
      }),
    );
    if (results.every((result) => result.status === 'rejected')) {
      throw new Error(`All ${results.length} camera images failed; the first with ${results[0]?.reason}`);
    }
  }

  return {
    async refresh(now) {
      try {
        if (isListDue(now)) await listSource.attempt(now, refreshList);
      } finally {
        // The images are on another host, so they are refreshed from the previous list when the list fails.
        if (cameras.size > 0) await imageSource.attempt(now, refreshImages);
      }
    },
    getCamera: (id) => cameras.get(id),
    createReply(now) {
      if (cameras.size === 0) return null;
      const { fetchedAt, healthy } = imageSource.status();
      return {
        asOf: pacificIso(now),
        cameras: [...cameras.values()].map((camera) => toApiCamera(camera, now)),
        source: { fetchedAt, healthy: healthy && listSource.status().healthy },
      };
    },
    getSources: () => ({ cameraList: listSource.status(), cameraImages: imageSource.status() }),
  };
}
