import {
  COMFORTABLE_SPARE_MIN,
  getSpareMinutes,
  minutesBetween,
  type TransitLeg,
  type TransitMode,
  type TransitOption,
} from '@dockward/core';

import type { I18n } from '../../i18n/i18n';
import { joinAsSentence } from '../../i18n/join';
import type { BadgeProps } from '../../ui/Badge';
import type { IconName } from '../../ui/Icon';

export const MODE_ICONS: Record<TransitMode, IconName> = {
  bus: 'directions-bus',
  rail: 'tram',
  waterTaxi: 'directions-boat',
  walk: 'directions-walk',
};

function formatLine({ t }: I18n, { mode, line }: TransitLeg | TransitOption): string {
  return t(`transit.line.${mode}`, { line });
}

/** "Walk 4 min to Viking Avenue" or "Bus 390". */
export function formatLegTitle(i18n: I18n, leg: TransitLeg): string {
  const { t, formatDuration } = i18n;
  if (leg.mode === 'walk') {
    const duration = formatDuration(minutesBetween(leg.departAt, leg.arriveAt));
    return leg.to
      ? t('transit.leg.walkToStop', { duration, stop: leg.to })
      : t('transit.leg.walkToTerminal', { duration });
  }
  return formatLine(i18n, leg);
}

/** The direction of a ride, and where to board and get off. Empty for a walk. */
export function formatLegDetails({ t, formatTime }: I18n, leg: TransitLeg): string[] {
  const { mode, headsign, lineName, from, to, arriveAt } = leg;
  if (mode === 'walk' || !from || !to) return [];
  const direction = headsign ? t('transit.leg.toward', { headsign }) : lineName;
  const stops = [
    t('transit.leg.board', { stop: from }),
    t('transit.leg.alight', { stop: to, time: formatTime(arriveAt) }),
  ];
  return direction ? [direction, ...stops] : stops;
}

/** Returns null for a leg without realtime data. */
export function getLatenessNote({ t }: I18n, { lateMin }: TransitLeg): BadgeProps | null {
  if (lateMin === null) return null;
  return lateMin > 0
    ? { label: t('transit.leg.late', { minutes: lateMin }), tone: 'warning', icon: 'schedule' }
    : { label: t('transit.leg.onTime'), tone: 'success', icon: 'rss-feed' };
}

export function getSpareBadge({ t, formatDuration }: I18n, option: TransitOption, deadline: Date): BadgeProps {
  const spareMin = getSpareMinutes(option, deadline);
  const duration = formatDuration(spareMin);
  if (spareMin >= COMFORTABLE_SPARE_MIN)
    return { label: t('transit.spare', { duration }), tone: 'success', icon: 'check' };
  return {
    label: t(spareMin > 0 ? 'transit.tightSpare' : 'transit.noSpare', { duration }),
    tone: 'warning',
    icon: 'warning-amber',
  };
}

/** "Direct" and "7 min walk", or "Walk all the way". */
export function formatOptionFacts({ t, formatDuration }: I18n, { legs, walkMin }: TransitOption): string[] {
  const rideCount = legs.filter(({ mode }) => mode !== 'walk').length;
  if (rideCount === 0) return [t('transit.line.walk')];
  return [
    t('transit.transfers', { count: rideCount - 1 }),
    t('transit.walkTotal', { duration: formatDuration(walkMin) }),
  ];
}

export function describeLeg(i18n: I18n, leg: TransitLeg): string {
  const lateness = getLatenessNote(i18n, leg)?.label;
  return joinAsSentence(
    i18n.formatTime(leg.departAt),
    formatLegTitle(i18n, leg),
    ...formatLegDetails(i18n, leg),
    lateness,
  );
}

/** The accessibility label of an option: a summary, then one sentence for each leg. */
export function describeOption(i18n: I18n, option: TransitOption, deadline: Date): string {
  const { t, formatTime } = i18n;
  const summary = joinAsSentence(
    option.mode !== 'walk' && formatLine(i18n, option),
    t('transit.leaveAndArrive', { leave: formatTime(option.departAt), arrive: formatTime(option.arriveAt) }),
    ...formatOptionFacts(i18n, option),
    getSpareBadge(i18n, option, deadline).label,
  );
  return [summary, ...option.legs.map((leg) => describeLeg(i18n, leg))].join(' ');
}
