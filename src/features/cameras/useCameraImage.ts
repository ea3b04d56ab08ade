import { type Camera, isStale, minutesBetween } from '@dockward/core';
import { useState } from 'react';

import { useI18n } from '../../hooks/useI18n';
import type { I18n } from '../../i18n/i18n';

/** Past this age a time of day could be mistaken for today's, so the caption gives the age. */
const MAX_CLOCK_CAPTION_AGE_MIN = 6 * 60;

export interface CameraImageState {
  /** Null until the camera has been visible. */
  url: string | null;
  hasError: boolean;
  /** "Taken at 4:45 PM", or why there is no such time. */
  caption: string;
  isStale: boolean;
  handleLoad(): void;
  handleError(): void;
  retry(): void;
}

function formatTakenAt(takenAt: string | null, now: Date, { t, formatTime, formatAge }: I18n): string {
  if (takenAt === null) return t('cameras.timeUnknown');
  return minutesBetween(takenAt, now) > MAX_CLOCK_CAPTION_AGE_MIN
    ? t('cameras.takenAgo', { age: formatAge(takenAt, now) })
    : t('cameras.takenAt', { time: formatTime(takenAt) });
}

/** Follows `camera.imageUrl` only while `isVisible`. The caption describes the image on screen, not one still loading. */
export function useCameraImage(camera: Camera, isVisible: boolean, now: Date): CameraImageState {
  const i18n = useI18n();
  const [loadedCamera, setLoadedCamera] = useState<Camera | null>(null);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  const displayedCamera = loadedCamera && loadedCamera.imageUrl !== camera.imageUrl ? loadedCamera : camera;
  const requestedCamera = isVisible ? camera : loadedCamera;
  const url = requestedCamera?.imageUrl ?? null;
  const hasError = failedUrl === camera.imageUrl;

  const { takenAt } = displayedCamera;
  return {
    url,
    hasError,
    caption: hasError ? i18n.t('cameras.imageError') : formatTakenAt(takenAt, now, i18n),
    isStale: !hasError && takenAt !== null && isStale(takenAt, now),
    handleLoad: () => setLoadedCamera(requestedCamera),
    handleError: () => setFailedUrl(url),
    retry: () => setFailedUrl(null),
  };
}
