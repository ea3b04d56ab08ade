import type { Planned } from '@dockward/core';
import { StyleSheet } from 'react-native';

import { LeaveByReadout } from './LeaveByReadout';
import { OddsMeter } from './OddsMeter';
import { BAND_TONES } from './planText';
import { useI18n } from '../../hooks/useI18n';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { InlineNote } from '../../ui/InlineNote';
import { Row } from '../../ui/Row';

interface Props {
  plan: Planned;
  staleSince: Date | null;
  now: Date;
}

export function OddsCard({ plan, staleSince, now }: Props) {
  const { t, formatTime, formatAge } = useI18n();
  return (
    <Card style={styles.card}>
      <Row wrap gap="xl" style={styles.readouts}>
        <OddsMeter
          percent={plan.percent}
          label={t(`odds.band.${plan.band}`)}
          tone={staleSince ? 'muted' : BAND_TONES[plan.band]}
        />
        <LeaveByReadout leaveBy={plan.leaveBy} now={now} />
      </Row>
      <Column gap="xs">
        <InlineNote icon="flag" label={t('odds.atTerminalBy', { time: formatTime(plan.deadline) })} />
        {plan.timeOnly && <InlineNote icon="timelapse" label={t('odds.timeOnly')} />}
        {staleSince && (
          <InlineNote tone="warning" icon="history" label={t('odds.stale', { age: formatAge(staleSince, now) })} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  readouts: { rowGap: spacing.md },
});
