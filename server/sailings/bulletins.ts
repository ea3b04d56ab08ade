import { type Bulletin, isStale, listBulletinEffects, type PublishedEffect, type RouteId } from '@dockward/core';

import type { BoardState, BulletinRecord } from './state';
import type { BulletinReport } from '../operator/feeds';
import { pacificIso } from '../pacific';

/** An edit that drops a sailing whose time has passed is no reversal, so that cancellation gets a record of its own. */
function archiveElapsedCancellations(bulletins: BoardState['bulletins'], superseded: BulletinRecord, now: Date): void {
  const effects = superseded.effects.filter((effect) => effect.kind === 'cancelled' && effect.scheduledDepart <= now);
  const id = `${superseded.id}@${superseded.publishedAt.toISOString()}`;
  if (effects.length > 0) bulletins.set(id, { ...superseded, id, effects, withdrawnAt: now });
}

/**
 * Stores `reports` and marks the bulletins that it omits as withdrawn. An edited bulletin replaces its earlier version.
 * A list that suddenly turns empty is a failed poll until the last good reply (`lastFetchedAt`) is stale.
 */
export function recordBulletins(
  { bulletins }: BoardState,
  reports: BulletinReport[],
  lastFetchedAt: string | null,
  now: Date,
): void {
  const listed = [...bulletins.values()].filter(({ withdrawnAt }) => !withdrawnAt);
  if (reports.length === 0 && listed.length > 0 && lastFetchedAt && !isStale(lastFetchedAt, now)) {
    throw new Error('The bulletins reply is empty');
  }
  for (const bulletin of listed) bulletins.set(bulletin.id, { ...bulletin, withdrawnAt: now });
  for (const report of reports) {
    const previous = bulletins.get(report.id);
    if (previous && previous.publishedAt < report.publishedAt) archiveElapsedCancellations(bulletins, previous, now);
    bulletins.set(report.id, { ...report, withdrawnAt: null });
  }
}

function listRouteRecords({ bulletins }: BoardState, routeId: RouteId): BulletinRecord[] {
  return [...bulletins.values()].filter(({ routeIds }) => routeIds.includes(routeId));
}

export function listRouteEffects(state: BoardState, routeId: RouteId): PublishedEffect[] {
  return listBulletinEffects(listRouteRecords(state, routeId));
}

function classifyBulletin({ effects }: BulletinRecord): Bulletin['kind'] {
  if (effects.some((effect) => effect.kind === 'cancelled')) return 'cancellation';
  if (effects.some((effect) => effect.kind === 'behind' && effect.minutes > 0)) return 'delay';
  if (effects.some((effect) => effect.kind === 'wait' && effect.minutes > 0)) return 'wait';
  return 'notice';
}

/** The bulletins that the feed lists for a route, newest first. */
export function buildBulletins(state: BoardState, routeId: RouteId): Bulletin[] {
  return listRouteRecords(state, routeId)
    .filter(({ withdrawnAt }) => !withdrawnAt)
    .sort((a, b) => b.publishedAt.getTime() - a.publishedAt.getTime())
    .map((record) => ({
      id: record.id,
      kind: classifyBulletin(record),
      title: record.title,
      text: record.text,
      publishedAt: pacificIso(record.publishedAt),
    }));
}
