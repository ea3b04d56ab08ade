import { isDeepStrictEqual } from 'node:util';

import {
  type Bulletin,
  type BulletinEffect,
  isStale,
  listBulletinEffects,
  type PublishedEffect,
  type RouteId,
} from '@dockward/core';

import type { BoardState, BulletinRecord } from './state';
import type { BulletinReport } from '../operator/feeds';
import { pacificIso, serviceDate } from '../pacific';

type BulletinRecords = BoardState['bulletins'];

const formatTimeOfDay = (time: Date) => pacificIso(time).slice(11, 16);

/** The effects of `edited`. A sailing that `previous` listed for today stays today's, however late the edit is. */
function restoreSailingDates(edited: BulletinRecord, previous: BulletinRecord | undefined): BulletinEffect[] {
  const today = serviceDate(edited.publishedAt);
  const listedTimes = (previous?.effects ?? [])
    .flatMap((effect) => ('scheduledDepart' in effect ? [effect.scheduledDepart] : []))
    .filter((time) => serviceDate(time) === today);
  return edited.effects.map((effect) => {
    if (!('scheduledDepart' in effect)) return effect;
    const listedTime = listedTimes.find((time) => formatTimeOfDay(time) === formatTimeOfDay(effect.scheduledDepart));
    return { ...effect, scheduledDepart: listedTime ?? effect.scheduledDepart };
  });
}

/** An edit that omits a cancellation or a reversal does not undo it, so those stay in a record of their own. */
function archiveOmittedEffects(bulletins: BulletinRecords, edited: BulletinRecord, now: Date): void {
  const previous = bulletins.get(edited.id);
  if (!previous) return;
  const effects = previous.effects.filter(
    (effect) => 'scheduledDepart' in effect && !edited.effects.some((each) => isDeepStrictEqual(each, effect)),
  );
  if (effects.length > 0)
    bulletins.set(`${edited.id}@${now.toISOString()}`, { ...previous, effects, withdrawnAt: now });
}

/** Removes, from every stored version of a bulletin, the cancellations of sailings after `publishedAt`. */
function removeUpcomingCancellations(bulletins: BulletinRecords, { id, publishedAt }: BulletinRecord): void {
  for (const [key, version] of bulletins) {
    if (version.id !== id) continue;
    const effects = version.effects.filter(
      (effect) => effect.kind !== 'cancelled' || effect.scheduledDepart <= publishedAt,
    );
    bulletins.set(key, { ...version, effects });
  }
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
  for (const { restoresService, namesOtherDay, ...report } of reports) {
    const record = { ...report, withdrawnAt: null };
    if (!namesOtherDay) record.effects = restoreSailingDates(record, bulletins.get(record.id));
    if (restoresService) removeUpcomingCancellations(bulletins, record);
    archiveOmittedEffects(bulletins, record, now);
    bulletins.set(record.id, record);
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
