import type { Sailing, SpaceSample } from '../model/sailings';
import { type Instant, minutesBetween } from '../time';

export const SAMPLE_RETENTION_MIN = 180;
const FILL_WINDOW_MIN = 60;
const MIN_SAMPLE_SPAN_MIN = 2;

/** A sailing's count, and how it is moving. */
export interface Deck {
  spacesLeft: number;
  countedAt: string;
  /** Spaces taken per minute; null until there are samples enough to tell. */
  rate: number | null;
}

export type FillTrend = 'steady' | 'filling' | 'fillingFast';

/** The window ends at the newest sample, not at now, so that a feed going quiet cannot flatten the slope. */
export function filterFillWindow<Sample extends { at: Instant }>(samples: readonly Sample[]): Sample[] {
  const newest = samples.at(-1);
  if (!newest) return [];
  return samples.slice(samples.findIndex(({ at }) => minutesBetween(at, newest.at) <= FILL_WINDOW_MIN));
}

/** The negated least-squares slope of the last hour's samples, never below 0. */
export function fillRate(samples: readonly SpaceSample[]): number | null {
  const recentSamples = filterFillWindow(samples);
  const [oldest] = recentSamples;
  if (!oldest) return null;
  const points = recentSamples.map(({ at, spacesLeft }) => ({ minute: minutesBetween(oldest.at, at), spacesLeft }));
  if (points.every(({ minute }) => minute < MIN_SAMPLE_SPAN_MIN)) return null;

  const middle = points.reduce((sum, { minute }) => sum + minute, 0) / points.length;
  let taken = 0;
  let spread = 0;
  for (const { minute, spacesLeft } of points) {
    taken += (minute - middle) * (oldest.spacesLeft - spacesLeft);
    spread += (minute - middle) ** 2;
  }
  return Math.max(0, taken / spread);
}

/** How long the count has been seen moving: from the last sample before its first change to the newest. */
export function movingMinutes(samples: readonly SpaceSample[]): number {
  const beforeChange = samples[samples.findIndex(({ spacesLeft }) => spacesLeft !== samples[0]?.spacesLeft) - 1];
  const newest = samples.at(-1);
  return beforeChange && newest ? minutesBetween(beforeChange.at, newest.at) : 0;
}

export function deckOf({ driveUpSpacesLeft, spacesUpdatedAt, samples }: Sailing): Deck | null {
  if (driveUpSpacesLeft === null || spacesUpdatedAt === null) return null;
  return { spacesLeft: Math.max(0, driveUpSpacesLeft), countedAt: spacesUpdatedAt, rate: fillRate(samples) };
}

/** Projected on from when the count was taken. Negative when more cars will come than fit. */
export function spacesAt(deck: Deck, arrival: Instant): number {
  return deck.spacesLeft - (deck.rate ?? 0) * Math.max(0, minutesBetween(deck.countedAt, arrival));
}

export function fillPerTenMinutes(rate: number): number {
  return Math.round(rate * 10);
}

export function fillTrend(rate: number): FillTrend {
  const perTen = fillPerTenMinutes(rate);
  if (perTen === 0) return 'steady';
  return perTen < 20 ? 'filling' : 'fillingFast';
}
