import { StyleSheet } from 'react-native';

import { OddsTile } from './OddsTile';
import { PlanCaveats } from './PlanCaveats';
import { describePlan, formatLeaveBy } from './planText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../hooks/useI18n';
import type { PlanResult } from '../../hooks/usePlans';
import { joinAsSentence, joinWithDots } from '../../i18n/join';
import { useConnectionStore } from '../../store/connection';
import { spacing } from '../../theme/tokens';
import { Column } from '../../ui/Column';
import { InlineNote } from '../../ui/InlineNote';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { TouchTarget } from '../../ui/TouchTarget';
import { formatDepartureTime } from '../routes/departureDay';
import { getStatusBadge } from '../sailings/sailingText';

interface Props {
  result: PlanResult;
  now: Date;
  heading?: string;
  warning?: string;
}

/** A recommended sailing with its leave-by time. Opens the sailing's detail screen. */
export function LikelyBoatRow({ result, now, heading, warning }: Props) {
  const i18n = useI18n();
  const { openSailingDetail } = useAppNavigation();
  const zone = useConnectionStore((state) => state.zone);
  const { sailing, plan, mode } = result;
  const modeText = i18n.t(`odds.mode.${mode}`);
  const boatText = i18n.t('odds.goFor', { time: formatDepartureTime(i18n, sailing.scheduledDepart, now, zone) });
  const delayText = getStatusBadge(i18n, sailing, now)?.label;
  return (
    <TouchTarget
      aria-label={joinAsSentence(heading, boatText, delayText, ...describePlan(i18n, result, now), modeText, warning)}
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
      <Row wrap gap="md">
        <InlineNote icon={mode === 'drive' ? 'directions-car' : 'directions-bus'} label={modeText} />
        <PlanCaveats plan={plan} now={now} />
      </Row>
      {warning && <InlineNote tone="warning" icon="warning-amber" label={warning} />}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, padding: spacing.md, paddingLeft: spacing.lg },
  facts: { flexGrow: 1, flexBasis: 172, gap: 2 },
});
