import { View } from 'react-native';

import { useI18n } from '../hooks/useI18n';
import { useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

/** Loading placeholder that reserves layout space: `count` blocks of `height` points. */
export function Skeleton({ height, count = 1 }: { height: number; count?: number }) {
  const { t } = useI18n();
  const blockStyle = { height, borderRadius: radius.card, backgroundColor: useTheme().colors.mutedSoft };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={{ gap: spacing.sm }}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={blockStyle} />
      ))}
    </View>
  );
}
