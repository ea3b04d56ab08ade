import type { Services } from '../services/services';

/** Must be called at module scope by phone entry points: the OS can start the task without mounting any UI. */
export function defineBackgroundSync(_services: Services): void {}
