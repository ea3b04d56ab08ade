import type { TransitLeg } from '@dockward/core';

import { LegRow } from './LegRow';
import { Column } from '../../ui/Column';

export function LegList({ legs }: { legs: TransitLeg[] }) {
  return (
    <Column gap="sm">
      {legs.map((leg, index) => (
        <LegRow key={index} leg={leg} />
      ))}
    </Column>
  );
}
