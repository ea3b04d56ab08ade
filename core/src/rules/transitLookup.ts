import { subMinutes } from 'date-fns/subMinutes';

import { arrivalDeadline } from './departure';
import { getRecoverableMin } from './leaveEarly';
import type { Sailing } from '../model/sailings';
import type { TransitReply } from '../model/transit';
import { epochMs } from '../time';

/**
 * Collects the options that `planTrip` needs for `sailing`, latest start first. A reply has only the last few before
 * its deadline, so a delay that the boat may make up takes a second query, at the deadline that "Leave early" uses.
 */
export async function collectTransitOptions(
  sailing: Sailing,
  findOptions: (arriveBy: Date) => Promise<TransitReply>,
): Promise<TransitReply> {
  const deadline = arrivalDeadline(sailing, 'transit');
  const recoverableMin = getRecoverableMin(sailing);
  if (recoverableMin <= 0) return findOptions(deadline);

  const [reply, earlyReply] = await Promise.all([
    findOptions(deadline),
    findOptions(subMinutes(deadline, recoverableMin)),
  ]);
  const listedIds = new Set(reply.options.map(({ id }) => id));
  const options = [...reply.options, ...earlyReply.options.filter(({ id }) => !listedIds.has(id))];
  return { ...reply, options: options.sort((a, b) => epochMs(b.departAt) - epochMs(a.departAt)) };
}
