import { minutesBetween } from '@dockward/core';
import { StyleSheet } from 'react-native';

import { isDue } from './planText';
import { useI18n } from '../../hooks/useI18n';
import { joinAsSentence } from '../../i18n/join';
import { Column } from '../../ui/Column';
import { Text } from '../../ui/Text';

export function LeaveByReadout({ leaveBy, now }: { leaveBy: Date; now: Date }) {
  const { t, formatTime, formatTimeParts, formatDuration } = useI18n();
  const time = formatTime(leaveBy);

  if (isDue(leaveBy, now)) {
    const detail = t('odds.leaveByWas', { time });
    return (
      <Column accessible role="group" aria-label={joinAsSentence(t('odds.leaveNow'), detail)} style={styles.readout}>
        <Text variant="numeral">{t('odds.leaveNow')}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Column>
    );
  }

  const { digits, period } = formatTimeParts(leaveBy);
  const countdown = t('odds.countdown', { duration: formatDuration(Math.ceil(minutesBetween(now, leaveBy))) });
  return (
    <Column
      accessible
      role="group"
      aria-label={joinAsSentence(t('odds.leaveByTime', { time }), countdown)}
      style={styles.readout}
    >
      <Text variant="label" color="muted">
        {t('odds.leaveBy')}
      </Text>
      <Text variant="figure">
        {digits}
        {period ? <Text variant="strong" style={styles.period}>{`\u00a0${period}`}</Text> : null}
      </Text>
      <Text variant="strong" color="accent">
        {countdown}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  // Nested text with its own line height would override the line height of the digits on Android.
  period: { lineHeight: undefined },
});
