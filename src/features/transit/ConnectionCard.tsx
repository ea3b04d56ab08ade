import type { TransitOption } from '@dockward/core';

export function ConnectionCard(_props: { sailingId: string; connection: TransitOption }) {
  return null;
}
