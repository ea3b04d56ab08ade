import { View } from 'react-native';

import { useI18n } from '../../hooks/useI18n';
import type { Tone } from '../../theme/palettes';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';

/** The large percentage, its band label and a progress bar. */
export function OddsMeter({ percent, label, tone }: { percent: number; label: string; tone: Tone }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={t('odds.meter', { percent, label })} style={styles.meter}>
      <Text variant="hero" color={tone}>{`${percent}%`}</Text>
      <Text variant="title" color={tone}>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { flexGrow: 1, maxWidth: '100%' },
  track: { marginTop: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.mutedSoft, overflow: 'hidden' },
  bar: { height: 6, borderRadius: radius.pill },
}));
