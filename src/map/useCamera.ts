import { useRef, useState } from 'react';

import { clampZoom } from './geometry';
import type { CameraPosition, CameraTarget } from '../services/chart';

export interface CameraController {
  target: CameraTarget;
  moveTo(target: CameraTarget): void;
  /** Does nothing until the chart has reported its position. */
  zoomBy(levels: number): void;
  recordPosition(position: CameraPosition): void;
}

/** The camera state of one `Chart`. */
export function useCamera(initialTarget: CameraTarget): CameraController {
  const [target, moveTo] = useState(initialTarget);
  const zoomRef = useRef<number>(null);
  return {
    target,
    moveTo,
    zoomBy(levels) {
      if (zoomRef.current === null) return;
      // Stored immediately, so that presses during the animation add up.
      zoomRef.current = clampZoom(zoomRef.current + levels);
      moveTo({ zoom: zoomRef.current });
    },
    recordPosition({ zoom }) {
      zoomRef.current = zoom;
    },
  };
}
