import type { CameraFeed } from '../operator/cameras';
import type { Base, Subject } from '../subject';

export function createCameras(_base: Base, _feed: CameraFeed): Subject {
  return {};
}
