import { StyleSheet, View } from 'react-native';

import { BAND_TONES, getDisplayOdds } from './planText';
import { useI18n } from '../../hooks/useI18n';
import type { PlanResult } from '../../hooks/usePlans';
import { useTheme } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';

/** Compact odds for list rows. Stale odds are dimmed. */
export function OddsTile({ result: { plan, staleSince } }: { result: PlanResult }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const odds = getDisplayOdds(plan);
  if (!odds) return null;

  const isCancelled = plan.state === 'cancelled';
  const tone = staleSince && !isCancelled ? 'muted' : BAND_TONES[odds.band];
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Text variant="numeral" color={tone}>{`${odds.percent}%`}</Text>
      {!isCancelled && (
        <Text variant="captionStrong" color={tone}>
          {t(`odds.band.${odds.band}`)}
        </Text>
      )}
      {tone === 'muted' && (
        <Text variant="caption" color="muted">
          {t('odds.notLive')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', minWidth: 76, padding: spacing.sm, borderRadius: radius.control },
});
