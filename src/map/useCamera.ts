import { useState } from 'react';

import { clampZoom } from './geometry';
import type { CameraPosition, CameraTarget } from '../services/chart';

export interface CameraController {
  /** Where a newly mounted view starts: the last reported position, if there is one. */
  initialTarget: CameraTarget;
  target: CameraTarget;
  moveTo(target: CameraTarget): void;
  /** Does nothing until the chart has reported its position. */
  zoomBy(levels: number): void;
  recordPosition(position: CameraPosition): void;
}

/** The camera state of one `Chart`. */
export function useCamera(defaultTarget: CameraTarget): CameraController {
  const [target, setTarget] = useState(defaultTarget);
  const [position, setPosition] = useState<CameraPosition>();
  return {
    initialTarget: position ?? defaultTarget,
    target,
    moveTo: setTarget,
    zoomBy(levels) {
      if (!position) return;
      const zoom = clampZoom(position.zoom + levels);
      // Stored immediately, so that presses during the animation accumulate.
      setPosition({ ...position, zoom });
      setTarget({ zoom });
    },
    recordPosition: setPosition,
  };
}
