import type { Point } from '@dockward/core';

export function PointPicker(_props: { initial: Point | null; onChange(point: Point): void }) {
  return null;
}
