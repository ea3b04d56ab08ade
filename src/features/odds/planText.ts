import { type Band, floorToMinute, type Odds, type Plan } from '@dockward/core';

import type { PlanResult } from '../../hooks/usePlans';
import type { I18n } from '../../i18n/i18n';
import type { TravelReply } from '../../store/travel';
import type { Tone } from '../../theme/palettes';

export const BAND_TONES: Record<Band, Tone> = { likely: 'success', tight: 'warning', unlikely: 'danger' };

/** Returns null for plan states that show no odds. */
export function getDisplayOdds(plan: Plan): Odds | null {
  if (plan.state === 'planned') return plan;
  return plan.state === 'cancelled' || plan.state === 'noConnection' ? { percent: 0, band: 'unlikely' } : null;
}

/** True if `travel` is a drive from the opposite side of the water. */
export function isFarSide(travel: TravelReply | undefined): boolean {
  return travel?.kind === 'drive' && travel.drive.farSide;
}

/** True if `leaveAt` is in the current minute or earlier. */
export function isDue(leaveAt: Date, now: Date): boolean {
  return leaveAt <= floorToMinute(now);
}

export function formatLeaveBy({ t, formatTime }: I18n, plan: Plan, now: Date): string | null {
  if (plan.state === 'noConnection') return t('odds.noConnection');
  if (plan.state !== 'planned') return null;
  return isDue(plan.leaveBy, now) ? t('odds.leaveNow') : t('odds.leaveByTime', { time: formatTime(plan.leaveBy) });
}

export function formatLeaveEarly({ t, formatTime }: I18n, leaveAt: Date, now: Date): string {
  return isDue(leaveAt, now) ? t('odds.leaveEarly.now') : t('odds.leaveEarly.at', { time: formatTime(leaveAt) });
}

/** Returns the phrases that describe a plan in an accessibility label. */
export function describePlan(i18n: I18n, { plan, staleSince }: PlanResult, now: Date): (string | null)[] {
  const { t, formatAge } = i18n;
  if (plan.state !== 'planned') return [formatLeaveBy(i18n, plan, now)];
  return [
    `${plan.percent}% ${t(`odds.band.${plan.band}`)}`,
    plan.timeOnly ? t('odds.timeOnlyShort') : null,
    formatLeaveBy(i18n, plan, now),
    plan.leaveEarly && formatLeaveEarly(i18n, plan.leaveEarly.at, now),
    staleSince && t('odds.stale', { age: formatAge(staleSince, now) }),
  ];
}
