import { MIN_DELAY_MIN } from './delay';
import { isSameDeparture } from './vesselMatch';
import type { TrackedSailing } from '../model/tracking';
import { minutesBetween } from '../time';

const DELAY_HORIZON_MIN = 90;
const DELAY_RECOVERY_MIN = 10;
const WAIT_HORIZON_MIN = 120;
const WAIT_EXPIRY_MIN = 360;

/** A boat as a bulletin names it: by slot, by name, or (with neither) every boat of the route. */
export interface NamedBoat {
  position: number | null;
  name: string | null;
}

export type BulletinEffect =
  /** `minutes` is the low end of the range; 0 means back on schedule. */
  | { kind: 'behind'; boat: NamedBoat; minutes: number }
  /** With no `arriveTerminalId`, every destination of that departure. */
  | {
      kind: 'cancelled' | 'reinstated';
      departTerminalId: number;
      arriveTerminalId: number | null;
      scheduledDepart: Date;
    }
  /** 0 minutes withdraws a wait. With no `arriveTerminalId`, every destination on the bulletin's routes. */
  | { kind: 'wait'; terminalId: number; arriveTerminalId: number | null; minutes: number };

interface Publication {
  publishedAt: Date;
  /** When the feed stopped listing the bulletin. */
  withdrawnAt: Date | null;
}

export type PublishedEffect = BulletinEffect & Publication;

const getListedUntilMs = ({ withdrawnAt }: Publication) => withdrawnAt?.getTime() ?? Number.MAX_SAFE_INTEGER;

/** The effects of one route's bulletins in order of precedence: of two about the same subject, the last applies. */
export function listBulletinEffects(
  bulletins: readonly (Publication & { effects: BulletinEffect[] })[],
): PublishedEffect[] {
  return bulletins
    .flatMap(({ effects, publishedAt, withdrawnAt }) =>
      effects.map((effect) => ({ ...effect, publishedAt, withdrawnAt })),
    )
    .sort((a, b) => a.publishedAt.getTime() - b.publishedAt.getTime() || getListedUntilMs(a) - getListedUntilMs(b));
}

function servesTerminals(sailing: TrackedSailing, departTerminalId: number, arriveTerminalId: number | null): boolean {
  return (
    sailing.departTerminalId === departTerminalId &&
    (arriveTerminalId === null || sailing.arriveTerminalId === arriveTerminalId)
  );
}

function isOperatedBy(sailing: TrackedSailing, { name, position }: NamedBoat): boolean {
  const vesselName = sailing.state.vessel?.name ?? sailing.vesselName;
  if (name !== null) return vesselName?.toLowerCase() === name.toLowerCase();
  return position === null || sailing.vesselPosition === position;
}

/** A cancellation covers every destination of its departure. Only a reversal ends it, not a withdrawal. */
export function isCancelledByBulletin(
  sailing: TrackedSailing,
  routeSailings: readonly TrackedSailing[],
  effects: readonly PublishedEffect[],
): boolean {
  const latest = effects.findLast(
    (effect) =>
      (effect.kind === 'cancelled' || effect.kind === 'reinstated') &&
      effect.scheduledDepart.getTime() === sailing.scheduledDepart.getTime() &&
      routeSailings.some(
        (row) =>
          isSameDeparture(row, sailing) && servesTerminals(row, effect.departTerminalId, effect.arriveTerminalId),
      ),
  );
  return latest?.kind === 'cancelled';
}

/** The delay that a bulletin announces for `sailing`. `routeSailings` supplies the departures that make it lapse. */
export function findBulletinDelay(
  sailing: TrackedSailing,
  routeSailings: readonly TrackedSailing[],
  effects: readonly PublishedEffect[],
): { minutes: number; publishedAt: Date } | undefined {
  const latest = effects
    .filter((effect) => effect.kind === 'behind')
    .findLast(({ boat }) => isOperatedBy(sailing, boat));
  if (!latest || latest.withdrawnAt || latest.minutes < MIN_DELAY_MIN) return undefined;

  const { minutes, publishedAt } = latest;
  if (minutesBetween(publishedAt, sailing.scheduledDepart) > DELAY_HORIZON_MIN) return undefined;

  // A bulletin about the whole route lapses for each vessel separately.
  const boat = { name: latest.boat.name, position: sailing.vesselPosition };
  const hasRecovered = routeSailings.some(
    (other) =>
      other.state.leftDock !== null &&
      other.state.leftDock >= publishedAt &&
      isOperatedBy(other, boat) &&
      minutesBetween(other.scheduledDepart, other.state.leftDock) <= minutes - DELAY_RECOVERY_MIN,
  );
  return hasRecovered ? undefined : { minutes, publishedAt };
}

/** The posted wait for drivers that applies to `sailing`, or 0. */
export function findPostedWaitMin(sailing: TrackedSailing, effects: readonly PublishedEffect[], now: Date): number {
  const latest = effects
    .filter((effect) => effect.kind === 'wait')
    .findLast(({ terminalId, arriveTerminalId }) => servesTerminals(sailing, terminalId, arriveTerminalId));
  if (!latest || latest.withdrawnAt || minutesBetween(latest.publishedAt, now) >= WAIT_EXPIRY_MIN) return 0;
  return minutesBetween(now, sailing.scheduledDepart) <= latest.minutes + WAIT_HORIZON_MIN ? latest.minutes : 0;
}
