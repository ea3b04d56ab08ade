import { inMinutes } from '../../../dev/fixtures/rows';

/** A 20-minute drive to the 14:00 sailing, with leave-by at 13:10. */
export function createTestEstimate(fields = {}) {
  return {
    scheduledDepart: inMinutes(120),
    delayMin: 0,
    cutoffMin: 20,
    travelMin: 20,
    liveShare: 0.6,
    leaveBy: inMinutes(70),
    leaveEarly: null,
    percent: 95,
    timeOnly: false,
    connection: null,
    obstacle: null,
    lookupFailedAt: null,
    ...fields,
  };
}

export function createTestNotice(kind, minute, sequence = 1) {
  return { kind, sequence, issuedAt: new Date(inMinutes(minute)) };
}
