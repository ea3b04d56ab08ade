import {
  type Direction,
  fillRate,
  type FillTrend,
  fillTrend,
  type Sailing,
  getSailingStatus,
  isStale,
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

/** When the space count was taken, if it is no longer live. */
export function getStaleCountTime({ spacesUpdatedAt }: Sailing, now: Date): string | null {
  return spacesUpdatedAt && isStale(spacesUpdatedAt, now) ? spacesUpdatedAt : null;
}

/** "40 spaces", or "40 spaces, 6 min ago" for a stale count. */
export function formatSpaces({ t, formatAge }: I18n, sailing: Sailing, now: Date): string {
  const { takesCars, driveUpSpacesLeft, spaceGap } = sailing;
  if (!takesCars) return t('sailings.noCars');
  if (driveUpSpacesLeft === null) return t(spaceGap === 'notStarted' ? 'sailings.notCountedYet' : 'sailings.noCount');

  const spaces = driveUpSpacesLeft <= 0 ? t('sailings.full') : t('sailings.spaces', { count: driveUpSpacesLeft });
  const staleCountTime = getStaleCountTime(sailing, now);
  return staleCountTime ? t('sailings.staleSpaces', { spaces, age: formatAge(staleCountTime, now) }) : spaces;
}

/** Returns null if the sailing has no live count, is full, or has too few samples for a rate. */
export function getFillTrend(sailing: Sailing, now: Date): FillTrend | null {
  if (!sailing.driveUpSpacesLeft || getStaleCountTime(sailing, now)) return null;
  const rate = fillRate(sailing.samples);
  return rate === null ? null : fillTrend(rate);
}
