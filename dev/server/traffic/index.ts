import type { WireFeed } from '../operator';

export const registerTrafficRoutes: WireFeed = () => undefined;
