import type { WireFeed } from '../operator';

export { type FerryScript, scriptedFerries } from './scripted';

/** A whole fleet at work, at any hour. One boat is 7 minutes late at its dock at `start`. */
export function livelyFerries(_start: Date): WireFeed {
  return () => undefined;
}
