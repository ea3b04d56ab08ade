import { directionBetween, INITIAL_DEPARTURE_STATE } from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';

import { NOW } from '../../dev/fixtures/rows';

export const [SEATTLE, BAINBRIDGE, BREMERTON, FAUNTLEROY, VASHON, SOUTHWORTH] = [7, 3, 4, 9, 22, 20];

/** The time `minute` minutes after `NOW`; null stays null. */
export const toTime = (minute) => (minute === null ? null : addMinutes(NOW, minute));

/** A `TrackedSailing` of the Tacoma. Its id has the form "7-3@0". */
export function buildTrackedSailing(from, to, minute, fields = {}) {
  return {
    id: `${from}-${to}@${minute}`,
    departTerminalId: from,
    arriveTerminalId: to,
    scheduledDepart: toTime(minute),
    crossingMin: directionBetween(from, to).crossingMin,
    vesselId: 32,
    vesselName: 'Tacoma',
    vesselPosition: 1,
    cancelled: false,
    ...fields,
    state: { ...INITIAL_DEPARTURE_STATE, ...fields.state },
  };
}
