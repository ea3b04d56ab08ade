import { type Camera, isStale } from '@dockward/core';
import { useState } from 'react';

import { useI18n } from '../../hooks/useI18n';

export interface CameraImageState {
  /** Null until the camera has been visible. */
  url: string | null;
  hasError: boolean;
  /** "Taken at 4:45 PM", or why there is no such time. */
  caption: string;
  /** "6 min ago" for a stale image, otherwise null. */
  staleAge: string | null;
  handleLoad(): void;
  handleError(): void;
  retry(): void;
}

/** Follows `camera.imageUrl` only while `isVisible`. The caption describes the image on screen, not one still loading. */
export function useCameraImage(camera: Camera, isVisible: boolean, now: Date): CameraImageState {
  const { t, formatTime, formatAge } = useI18n();
  const [loadedCamera, setLoadedCamera] = useState<Camera | null>(null);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  const displayedCamera = loadedCamera && loadedCamera.imageUrl !== camera.imageUrl ? loadedCamera : camera;
  const requestedCamera = isVisible ? camera : loadedCamera;
  const url = requestedCamera?.imageUrl ?? null;
  const hasError = failedUrl === camera.imageUrl;

  const { takenAt } = displayedCamera;
  const timeCaption = takenAt ? t('cameras.takenAt', { time: formatTime(takenAt) }) : t('cameras.timeUnknown');
  return {
    url,
    hasError,
    caption: hasError ? t('cameras.imageError') : timeCaption,
    staleAge: !hasError && takenAt && isStale(takenAt, now) ? formatAge(takenAt, now) : null,
    handleLoad: () => setLoadedCamera(requestedCamera),
    handleError: () => setFailedUrl(url),
    retry: () => setFailedUrl(null),
  };
}
