import { advisedEarlyMin, oddsLeavingAt, type Planned, type Sailing } from '@dockward/core';

import { formatLeaveEarly } from './planText';
import { useI18n } from '../../hooks/useI18n';
import { Banner } from '../../ui/Banner';

export function LeaveEarlyBanner({ sailing, plan, now }: { sailing: Sailing; plan: Planned; now: Date }) {
  const i18n = useI18n();
  if (!plan.leaveEarly) return null;

  const { at, reason } = plan.leaveEarly;
  const body = i18n.t(`odds.leaveEarly.${reason}`, {
    percent: oddsLeavingAt(plan, at).percent,
    fillsMin: sailing.fillHistory?.minutesBefore ?? 0,
    advisedMin: advisedEarlyMin(sailing) ?? 0,
  });
  return <Banner tone="warning" icon="alarm" title={formatLeaveEarly(i18n, at, now)} body={body} />;
}
