import type { Plan } from '@dockward/core';

import { formatLeaveEarly } from './planText';
import { useI18n } from '../../hooks/useI18n';
import { InlineNote } from '../../ui/InlineNote';

/** The "Leave early" and "time odds only" notes that accompany odds in list rows. */
export function PlanCaveats({ plan, now }: { plan: Plan; now: Date }) {
  const i18n = useI18n();
  if (plan.state !== 'planned') return null;
  return (
    <>
      {plan.timeOnly && <InlineNote icon="timelapse" label={i18n.t('odds.timeOnlyShort')} />}
      {plan.leaveEarly && (
        <InlineNote tone="warning" icon="alarm" label={formatLeaveEarly(i18n, plan.leaveEarly.at, now)} />
      )}
    </>
  );
}
