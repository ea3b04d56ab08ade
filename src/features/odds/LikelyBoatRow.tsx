import { StyleSheet } from 'react-native';

import { OddsTile } from './OddsTile';
import { PlanCaveats } from './PlanCaveats';
import { describePlan, formatLeaveBy } from './planText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../hooks/useI18n';
import type { PlanResult } from '../../hooks/usePlans';
import { joinAsSentence, joinWithDots } from '../../i18n/join';
import { spacing } from '../../theme/tokens';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { TouchTarget } from '../../ui/TouchTarget';
import { getStatusBadge } from '../sailings/sailingText';

/** A recommended sailing with its leave-by time. Opens the sailing's detail screen. */
export function LikelyBoatRow({ result, now, heading }: { result: PlanResult; now: Date; heading?: string }) {
  const i18n = useI18n();
  const { openSailingDetail } = useAppNavigation();
  const { sailing, plan } = result;
  const boatText = i18n.t('odds.goFor', { time: i18n.formatTime(sailing.scheduledDepart) });
  const delayText = getStatusBadge(i18n, sailing, now)?.label;
  return (
    <TouchTarget
      aria-label={joinAsSentence(heading, boatText, delayText, ...describePlan(i18n, result, now))}
      onPress={() => openSailingDetail(sailing.id)}
      style={styles.row}
    >
      <Row wrap>
        <Column style={styles.facts}>
          {heading && (
            <Text variant="label" color="accent">
              {heading}
            </Text>
          )}
          <Text color="muted">{joinWithDots(boatText, delayText)}</Text>
          <Text variant="numeral">{formatLeaveBy(i18n, plan, now)}</Text>
        </Column>
        <OddsTile result={result} />
      </Row>
      <PlanCaveats plan={plan} now={now} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, padding: spacing.md, paddingLeft: spacing.lg },
  facts: { flexGrow: 1, flexBasis: 172, gap: 2 },
});
