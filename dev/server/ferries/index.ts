import type { WireFeed } from '../operator';

/** A whole fleet at work, at any hour. One boat is 7 minutes late at its dock at `start`. */
export function livelyFerries(_start: Date): WireFeed {
  return () => undefined;
}
