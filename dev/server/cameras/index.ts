import type { WireFeed } from '../operator';

export const registerCameraRoutes: WireFeed = () => undefined;
