import type { OperatorSettings } from './http';

export type CameraFeed = object;

export function createCameraFeed(_settings: OperatorSettings): CameraFeed {
  return {};
}
