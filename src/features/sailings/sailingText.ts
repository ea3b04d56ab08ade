import {
  type Direction,
  fillRate,
  type FillTrend,
  fillTrend,
  type Sailing,
  getSailingStatus,
  shiftDate,
} from '@dockward/core';

import type { I18n } from '../../i18n/i18n';
import type { BadgeProps } from '../../ui/Badge';

export function formatDirection({ from, to }: Direction): string {
  return `${from.shortName}\u00a0→ ${to.shortName}`;
}

/** The screen-reader equivalent of `formatDirection`. */
export function describeDirection({ t }: I18n, { from, to }: Direction): string {
  return t('common.fromTo', { from: from.shortName, to: to.shortName });
}

/** "Today", "Tomorrow" or "Fri, Jan 8". */
export function formatRelativeDate({ t, formatDate }: I18n, date: string, today: string): string {
  if (date === today) return t('common.today');
  return date === shiftDate(today, 1) ? t('common.tomorrow') : formatDate(date);
}

/** Returns null for an upcoming sailing with no delay. */
export function getStatusBadge({ t }: I18n, sailing: Sailing, now: Date): BadgeProps | null {
  switch (getSailingStatus(sailing, now)) {
    case 'cancelled':
      return { label: t('sailings.cancelled'), tone: 'danger', icon: 'block' };
    case 'departed':
      return { label: t('sailings.departed') };
    case 'noLiveStatus':
      return { label: t('sailings.noLiveStatus'), icon: 'help-outline' };
    case 'upcoming':
      return (
        sailing.delay && {
          label: t('sailings.late', { minutes: sailing.delay.minutes }),
          tone: 'warning',
          icon: 'schedule',
        }
      );
  }
}

export function formatSpaces({ t }: I18n, { takesCars, driveUpSpacesLeft, spaceGap }: Sailing): string {
  if (!takesCars) return t('sailings.noCars');
  if (driveUpSpacesLeft === null) return t(spaceGap === 'notStarted' ? 'sailings.notCountedYet' : 'sailings.noCount');
  return driveUpSpacesLeft <= 0 ? t('sailings.full') : t('sailings.spaces', { count: driveUpSpacesLeft });
}

/** Returns null if the sailing has no count, is full, or has too few samples for a rate. */
export function getFillTrend({ driveUpSpacesLeft, samples }: Sailing): FillTrend | null {
  const rate = driveUpSpacesLeft ? fillRate(samples) : null;
  return rate === null ? null : fillTrend(rate);
}
