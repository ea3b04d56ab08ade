import { directionOf, isStale, planTrip, type Sailing, type TransitOption } from '@dockward/core';

import { OptionList } from './OptionList';
import { TransitCoverageBanner } from './TransitCoverageBanner';
import { useI18n } from '../../hooks/useI18n';
import { useNow } from '../../hooks/useNow';
import { resolveTravel, usePlan } from '../../hooks/usePlans';
import type { Schedule } from '../../hooks/useSchedule';
import { useStartPoint } from '../../hooks/useStartPoint';
import { showToast } from '../../store/toast';
import { selectConnection, setTravelMode } from '../../store/trip';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { EmptyState } from '../../ui/EmptyState';
import { InlineNote } from '../../ui/InlineNote';
import { PanelError } from '../../ui/PanelError';
import { Readout } from '../../ui/Readout';
import { ReadoutRow } from '../../ui/ReadoutRow';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { NextLikelyBoat } from '../detail/NextLikelyBoat';
import { SailingHeading } from '../detail/SailingHeading';
import { LeaveEarlyBanner } from '../odds/LeaveEarlyBanner';
import { PlanCard } from '../odds/PlanCard';
import { isDue } from '../odds/planText';
import { StartPointRow } from '../places/StartPointRow';
import { ScheduleErrors } from '../sailings/ScheduleErrors';

interface Props {
  sailing: Sailing;
  /** The service date of `sailing`. */
  date: string;
  schedule: Schedule;
}

/** The content of Transit Leg, for each plan state. */
export function TransitPlan({ sailing, date, schedule }: Props) {
  const { t, formatTime, formatAge } = useI18n();
  const now = useNow();
  const origin = useStartPoint()?.origin;
  const result = usePlan(sailing, schedule, now);
  const { plan, mode, travel } = result;

  if (mode === 'drive') {
    return (
      <ScrollContent>
        <EmptyState icon="directions-car" title={t('transit.driving.title')} body={t('transit.driving.body')}>
          <Button label={t('transit.driving.action')} onPress={() => setTravelMode('transit')} />
        </EmptyState>
      </ScrollContent>
    );
  }

  function selectOption(option: TransitOption): void {
    if (!origin) return;
    selectConnection(sailing.id, origin, option);

    const selectedPlan = planTrip({ sailing, mode, bufferMin: 0, travel: resolveTravel(travel.data, option) }, now);
    const time = formatTime(option.departAt);
    if (selectedPlan.state === 'planned' && selectedPlan.leaveEarly) {
      const earlyTime = formatTime(selectedPlan.leaveEarly.at);
      showToast({ key: 'transit.leaveByOrEarly', values: { time, earlyTime }, tone: 'success' });
    } else {
      showToast({ key: 'odds.leaveByTime', values: { time }, tone: 'success' });
    }
  }

  return (
    <ScrollContent onRefresh={() => Promise.all([schedule.refetch(), travel.refetch()])}>
      <Column>
        <Text variant="label" color="muted">
          {t('transit.ferryTo', { terminal: directionOf(sailing).to.shortName })}
        </Text>
        <SailingHeading sailing={sailing} date={date} now={now} />
      </Column>
      {plan.state === 'planned' ? (
        <ReadoutRow>
          <Readout
            label={t('odds.leaveBy')}
            value={isDue(plan.leaveBy, now) ? t('transit.now') : formatTime(plan.leaveBy)}
            color="accent"
          />
          <Readout label={t('transit.cutoff')} value={formatTime(plan.deadline)} />
        </ReadoutRow>
      ) : (
        <PlanCard result={result} now={now} />
      )}
      {plan.state === 'planned' && <LeaveEarlyBanner sailing={sailing} plan={plan} now={now} />}
      {travel.fetchedAt && isStale(travel.fetchedAt, now) && (
        <InlineNote
          tone="warning"
          icon="history"
          label={t('transit.stale', { age: formatAge(travel.fetchedAt, now) })}
        />
      )}
      <ScheduleErrors schedule={schedule} />
      {plan.state !== 'travelUnknown' && <PanelError title={t('odds.travelError.transit')} feed={travel} />}
      <TransitCoverageBanner travel={travel.data} />
      {plan.state === 'planned' && travel.data?.kind === 'transit' && (
        <OptionList options={travel.data.options} plan={plan} now={now} onSelect={selectOption} />
      )}
      {plan.state === 'noConnection' && <NextLikelyBoat sailing={sailing} date={date} schedule={schedule} now={now} />}
      {(plan.state === 'planned' || plan.state === 'noConnection') && <StartPointRow />}
    </ScrollContent>
  );
}
