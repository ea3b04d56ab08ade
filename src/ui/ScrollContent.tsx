import type { PropsWithChildren } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { spacing } from '../theme/tokens';

/** Scrollable screen body with standard padding. `onRefresh` enables pull-to-refresh. */
export function ScrollContent({ onRefresh, children }: PropsWithChildren<{ onRefresh?(): Promise<unknown> }>) {
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
