import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useI18n } from '../hooks/useI18n';
import { showToast, useToastStore } from '../store/toast';
import { useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

const DURATION_MS = 4_000;
const BOTTOM_OFFSET = 76;

/** Renders the current toast for `DURATION_MS`. */
export function ToastHost() {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(t(toast.key, toast.values));
    const timer = setTimeout(() => showToast(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, t]);

  if (!toast) return null;
  return (
    <View style={[styles.container, { bottom: bottom + BOTTOM_OFFSET }]}>
      <Row style={[styles.toast, { backgroundColor: colors[toast.tone] }]}>
        <Icon name={toast.tone === 'success' ? 'check-circle' : 'error'} color="onSolid" />
        <Text variant="strong" color="onSolid">
          {t(toast.key, toast.values)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: { borderRadius: radius.card, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
