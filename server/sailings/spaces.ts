import {
  filterFillWindow,
  makeSailingId,
  recordSpaceReading,
  type Sailing,
  type SpaceGap,
  type SpaceSample,
  type SpaceSeries,
} from '@dockward/core';

import { type BoardState, findPublishingTerminals } from './state';
import type { SpaceReport } from '../operator/feeds';
import { pacificIso, serviceDate } from '../pacific';

type SpaceFields = Pick<Sailing, 'driveUpSpacesTotal' | 'driveUpSpacesLeft' | 'spacesUpdatedAt' | 'spaceGap'>;

/** Adds one poll's counts. A sailing that `reports` omits keeps its last count. */
export function recordSpaces(state: BoardState, reports: SpaceReport[], now: Date): void {
  const { spaces } = state;
  const seenDirections = new Set<string>();
  for (const report of reports.toSorted((a, b) => a.scheduledDepart.getTime() - b.scheduledDepart.getTime())) {
    const { departTerminalId, scheduledDepart } = report;
    for (const arriveTerminalId of report.arriveTerminalIds) {
      const id = makeSailingId(serviceDate(scheduledDepart), departTerminalId, arriveTerminalId, scheduledDepart);
      const directionId = `${departTerminalId}-${arriveTerminalId}`;
      const reading = { isNextSailing: !seenDirections.has(directionId), ...report };
      spaces.set(id, recordSpaceReading(spaces.get(id), reading, now));
      if (!report.cancelled) seenDirections.add(directionId);
    }
  }
  state.publishingTerminals = findPublishingTerminals(spaces);
}

/** Why a sailing that the space feed has never listed has no count. */
export function explainUnlisted(terminalId: number, publishingTerminals: Set<number>, isFutureDay: boolean): SpaceGap {
  if (publishingTerminals.size > 0 && !publishingTerminals.has(terminalId)) return 'notPublished';
  return isFutureDay ? 'notStarted' : 'unreported';
}

export function buildSpaceFields(series: SpaceSeries | undefined, unlistedGap: SpaceGap): SpaceFields {
  const noCount = { driveUpSpacesTotal: series?.capacity ?? 0, driveUpSpacesLeft: null, spacesUpdatedAt: null };
  if (!series) return { ...noCount, spaceGap: unlistedGap };

  const newest = series.samples.at(-1);
  if (!newest) return { ...noCount, spaceGap: 'unreported' };
  if (!series.counting) return { ...noCount, spaceGap: 'notStarted' };
  return {
    driveUpSpacesTotal: series.capacity,
    driveUpSpacesLeft: newest.spacesLeft,
    spacesUpdatedAt: pacificIso(newest.at),
    spaceGap: null,
  };
}

/** Only the samples that the fill rate reads, to keep replies small. */
export function buildSamples(sailingId: string, series: SpaceSeries | undefined): SpaceSample[] {
  if (!series?.counting) return [];
  return filterFillWindow(series.samples).map(({ at, spacesLeft }) => ({ sailingId, at: pacificIso(at), spacesLeft }));
}
