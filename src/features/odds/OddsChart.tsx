import { getOddsCurve, getPercentLeavingAt, type Planned, type TransitOption } from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { StyleSheet } from 'react-native';

import { AXIS_WIDTH, OddsPlot, type PlotMarker } from './OddsPlot';
import { useI18n } from '../../hooks/useI18n';
import { spacing } from '../../theme/tokens';
import { Column } from '../../ui/Column';
import { InlineNote } from '../../ui/InlineNote';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

/** The text summary also gives the odds of leaving this many minutes late. */
const LATE_EXAMPLE_MIN = 10;

/** Odds by leave time: a plot, and a legend that doubles as its text equivalent. */
export function OddsChart({ plan, options, now }: { plan: Planned; options: TransitOption[]; now: Date }) {
  const { t, formatTime } = useI18n();
  const curve = getOddsCurve(plan, options, now);
  const createMarker = (at: Date, filled: boolean): PlotMarker => ({
    at,
    filled,
    percent: getPercentLeavingAt(plan, options, at),
  });
  const nowMarker = curve.start <= now ? createMarker(now, false) : null;
  const leaveByMarker = plan.leaveBy > now ? createMarker(plan.leaveBy, true) : null;
  const lateTime = addMinutes(max([now, plan.leaveBy]), LATE_EXAMPLE_MIN);

  return (
    <Column gap="sm" style={styles.chart}>
      <Text variant="label" color="muted" role="heading">
        {t('odds.chart.title')}
      </Text>
      <Column>
        <OddsPlot curve={curve} markers={[nowMarker, leaveByMarker].filter((marker) => marker !== null)} />
        <Row aria-hidden spread wrap style={styles.timeAxis}>
          <Text variant="caption" color="muted">
            {formatTime(curve.start)}
          </Text>
          <Text variant="caption" color="muted">
            {formatTime(curve.end)}
          </Text>
        </Row>
      </Column>
      <Column gap="xs">
        {nowMarker && (
          <InlineNote icon="radio-button-unchecked" label={t('odds.chart.now', { percent: nowMarker.percent })} />
        )}
        {leaveByMarker && (
          <InlineNote
            icon="circle"
            label={t('odds.chart.leaveBy', { time: formatTime(plan.leaveBy), percent: leaveByMarker.percent })}
          />
        )}
        <InlineNote
          icon="trending-down"
          label={t('odds.chart.late', {
            time: formatTime(lateTime),
            percent: getPercentLeavingAt(plan, options, lateTime),
          })}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ chart: { padding: spacing.lg }, timeAxis: { paddingLeft: AXIS_WIDTH } });
