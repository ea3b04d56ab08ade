import type { PropsWithChildren } from 'react';

import { Column } from './Column';
import { Text } from './Text';
import { spacing } from '../theme/tokens';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="sm" style={{ marginTop: spacing.sm }}>
      <Text variant="label" color="muted" role="heading" style={{ marginHorizontal: spacing.xs }}>
        {title}
      </Text>
      {children}
    </Column>
  );
}
