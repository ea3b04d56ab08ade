import type { WireFeed } from '../operator';

export const sampleTraffic: WireFeed = () => undefined;
