import { SAMPLE_RETENTION_MIN } from './space';
import { minutesBetween } from '../time';

/** One row of the space feed for one sailing. */
export interface SpaceReading {
  vesselId: number | null;
  /** 0 when the feed omits it. */
  capacity: number;
  /** Null when the count is hidden or missing. */
  spacesLeft: number | null;
  cancelled: boolean;
  /** Whether this is the first sailing that the feed lists for its direction. */
  isNextSailing: boolean;
}

/** The counts of one sailing on one vessel. */
export interface SpaceSeries {
  vesselId: number | null;
  capacity: number;
  cancelled: boolean;
  /** False while the only sample is the full capacity that the feed reports before counting begins. */
  counting: boolean;
  /** Oldest first. */
  samples: { at: Date; spacesLeft: number }[];
}

function hasVesselChanged(series: SpaceSeries, { vesselId, capacity }: SpaceReading): boolean {
  return (vesselId !== null && vesselId !== series.vesselId) || (capacity > 0 && capacity !== series.capacity);
}

/** Adds `reading` to the series. A reading without a usable count leaves the last count in place. */
export function recordSpaceReading(previous: SpaceSeries | undefined, reading: SpaceReading, now: Date): SpaceSeries {
  const { vesselId, capacity, cancelled, spacesLeft, isNextSailing } = reading;
  const series: SpaceSeries =
    previous && !hasVesselChanged(previous, reading)
      ? { ...previous, cancelled }
      : { vesselId, capacity, cancelled, counting: false, samples: [] };
  if (spacesLeft === null) return series;

  const sample = { at: now, spacesLeft: Math.max(0, spacesLeft) };
  const olderSamples = series.samples.filter(({ at }) => at < now);
  if (spacesLeft >= capacity) {
    // Only the newest of the leading full-capacity samples is kept, or the flat stretch would lower the slope.
    const hasMoved = olderSamples.some((older) => older.spacesLeft < capacity);
    if (!hasMoved) return { ...series, counting: isNextSailing, samples: [sample] };
    if (!isNextSailing) return series;
  }
  return { ...series, counting: true, samples: [...olderSamples, sample] };
}

/** Removes the samples older than `SAMPLE_RETENTION_MIN`. Returns `series` itself when there are none. */
export function pruneSpaceSeries(series: SpaceSeries, now: Date): SpaceSeries {
  const samples = series.samples.filter(({ at }) => minutesBetween(at, now) <= SAMPLE_RETENTION_MIN);
  return samples.length === series.samples.length ? series : { ...series, samples };
}
