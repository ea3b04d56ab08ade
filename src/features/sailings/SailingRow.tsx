import { effectiveDeparture, getVisibleForecast, type Sailing } from '@dockward/core';

import { formatSpaces, getFillTrend, getStatusBadge } from './sailingText';
import { SpacesLeft } from './SpacesLeft';
import { useI18n } from '../../hooks/useI18n';
import { usePlan } from '../../hooks/usePlans';
import type { Schedule } from '../../hooks/useSchedule';
import { joinAsSentence, joinWithDots } from '../../i18n/join';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { Column } from '../../ui/Column';
import { InlineNote } from '../../ui/InlineNote';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { TouchTarget } from '../../ui/TouchTarget';
import { OddsTile } from '../odds/OddsTile';
import { PlanCaveats } from '../odds/PlanCaveats';
import { describePlan, formatLeaveBy } from '../odds/planText';

interface Props {
  sailing: Sailing;
  schedule: Schedule;
  now: Date;
  selected: boolean;
  onPress(sailingId: string): void;
}

export function SailingRow({ sailing, schedule, now, selected, onPress }: Props) {
  const i18n = useI18n();
  const { t, formatTime } = i18n;
  const styles = useStyles();
  const result = usePlan(sailing, schedule, now);
  const { plan } = result;

  const isBoardable = plan.state !== 'departed' && plan.state !== 'cancelled';
  const isTimeOnly = plan.state === 'planned' && plan.timeOnly;
  const scheduledTime = formatTime(sailing.scheduledDepart);
  const predictedTime = isBoardable
    ? t('sailings.expected', { time: formatTime(effectiveDeparture(sailing)) })
    : sailing.leftDock && t('sailings.leftAt', { time: formatTime(sailing.leftDock) });
  const badge = getStatusBadge(i18n, sailing, now);
  const forecast = getVisibleForecast(sailing, now);
  const forecastText = forecast && t('sailings.forecast', { minutes: forecast.minutes });
  const leaveByText = formatLeaveBy(i18n, plan, now);
  const trend = getFillTrend(sailing, now);

  const accessibilityLabel = joinAsSentence(
    scheduledTime,
    sailing.vesselName,
    badge?.label,
    predictedTime,
    forecastText,
    sailing.note,
    isBoardable && formatSpaces(i18n, sailing, now),
    isBoardable && trend && t(`sailings.trend.${trend}`),
    ...describePlan(i18n, result, now),
  );

  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      onPress={() => onPress(sailing.id)}
      style={[styles.row, selected && styles.selected]}
    >
      <Row wrap style={styles.summary}>
        <Column style={styles.facts}>
          <Row wrap>
            <Text variant="numeral" color={isBoardable ? 'text' : 'muted'}>
              {scheduledTime}
            </Text>
            {badge && <Badge {...badge} />}
          </Row>
          <Text variant="caption" color="muted">
            {joinWithDots(predictedTime, sailing.vesselName)}
          </Text>
          {isBoardable && (
            <Row wrap gap="md">
              {leaveByText && (
                <Text variant="captionStrong" color="accent">
                  {leaveByText}
                </Text>
              )}
              {!isTimeOnly && <SpacesLeft sailing={sailing} now={now} />}
              <PlanCaveats plan={plan} now={now} />
            </Row>
          )}
        </Column>
        <OddsTile result={result} />
      </Row>
      {forecastText && <InlineNote icon="insights" label={forecastText} />}
      {sailing.note ? <InlineNote label={sailing.note} /> : null}
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  summary: { alignItems: 'center' },
  facts: { flexGrow: 1, flexBasis: 172, gap: 2 },
}));
