import { metresBetween, type Point, type Vessel } from '@dockward/core';

/** Vessels closer together than this, as at one terminal, overlap on the chart at most zoom levels. */
const OVERLAP_DISTANCE_M = 300;

/**
 * The vessel that a tap at `point` selects from the `candidates` under the finger: the nearest one.
 * Repeated taps cycle through vessels that overlap it, so that each can be reached.
 */
export function pickVessel(candidates: Vessel[], point: Point, selectedId: number | null): Vessel | undefined {
  const [nearest] = [...candidates].sort((a, b) => metresBetween(a, point) - metresBetween(b, point));
  if (!nearest) return undefined;
  const overlapping = candidates.filter((vessel) => metresBetween(vessel, nearest) < OVERLAP_DISTANCE_M);
  const selectedIndex = overlapping.findIndex(({ id }) => id === selectedId);
  return selectedIndex === -1 ? nearest : overlapping[(selectedIndex + 1) % overlapping.length];
}
