import type { WireFeed } from '../operator';

export const sampleCameras: WireFeed = () => undefined;
