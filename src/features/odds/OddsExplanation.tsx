import { minutesBetween } from '@dockward/core';
import { useState } from 'react';

import { BreakdownSheet } from './BreakdownSheet';
import { OddsChart } from './OddsChart';
import { SharePlanRow } from './SharePlanRow';
import { useI18n } from '../../hooks/useI18n';
import type { PlanResult } from '../../hooks/usePlans';
import type { Schedule } from '../../hooks/useSchedule';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

/** The odds chart, "How we got this" and "Share this plan". Renders nothing unless the trip is planned. */
export function OddsExplanation({ result, schedule, now }: { result: PlanResult; schedule: Schedule; now: Date }) {
  const { t } = useI18n();
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);
  const { sailing, plan, mode, travel } = result;
  if (plan.state !== 'planned') return null;

  const canStillArrive = minutesBetween(now, plan.deadline) > plan.travelMin;
  const hasCurve = canStillArrive && (mode === 'drive' || plan.connection !== null);
  return (
    <>
      <ListCard>
        {hasCurve && (
          <OddsChart plan={plan} options={travel.data?.kind === 'transit' ? travel.data.options : []} now={now} />
        )}
        <ListRow
          icon="calculate"
          title={t('odds.breakdown.title')}
          showChevron
          onPress={() => setIsBreakdownOpen(true)}
        />
        <SharePlanRow sailing={sailing} plan={plan} />
      </ListCard>
      {isBreakdownOpen && (
        <BreakdownSheet
          result={result}
          plan={plan}
          schedule={schedule}
          now={now}
          onClose={() => setIsBreakdownOpen(false)}
        />
      )}
    </>
  );
}
