import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from './Column';
import { useIsWide } from '../hooks/useIsWide';
import { spacing } from '../theme/tokens';

/** Renders `first` and `second` side by side on wide screens, and stacked otherwise or when `stacked` is set. */
export function TwoColumns({ first, second, stacked }: { first: ReactNode; second: ReactNode; stacked?: boolean }) {
  const isSideBySide = useIsWide() && !stacked;
  return (
    <View style={isSideBySide ? styles.sideBySide : styles.stacked}>
      <Column gap="md" fill={isSideBySide}>
        {first}
      </Column>
      <Column gap="md" fill={isSideBySide}>
        {second}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: spacing.md },
  sideBySide: { flexDirection: 'row', gap: spacing.xl },
});
