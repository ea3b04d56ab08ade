import type { Sailing } from '@dockward/core';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../hooks/useI18n';
import { useServiceDate } from '../../hooks/useNow';
import { joinWithDots } from '../../i18n/join';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { getStatusBadge } from '../sailings/sailingText';
import { useRelativeDate } from '../sailings/useRelativeDate';

/** `date` is the service date of `sailing`. It is shown unless it is today. */
export function SailingHeading({ sailing, date, now }: { sailing: Sailing; date: string; now: Date }) {
  const i18n = useI18n();
  const today = useServiceDate(now);
  const day = useRelativeDate(date, now);
  const badge = getStatusBadge(i18n, sailing, now);
  return (
    <Row wrap spread>
      <Row wrap style={styles.title}>
        <Text variant="numeral">{i18n.formatTime(sailing.scheduledDepart)}</Text>
        <Text color="muted">{joinWithDots(date !== today && day, sailing.vesselName)}</Text>
      </Row>
      {badge && <Badge {...badge} />}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { alignItems: 'baseline' } });
