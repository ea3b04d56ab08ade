import { MAX_LIVE_REMINDERS, MAX_PUSHES_PER_DAY, Refusal } from '@dockward/core';

const REFUSAL_MESSAGES = {
  not_found: 'No such reminder.',
  unknown_sailing: 'No such sailing.',
  sailing_cancelled: 'That sailing is cancelled.',
  sailing_departed: 'That sailing has left, or its departure time has passed.',
  no_cars: 'That sailing takes no cars.',
  no_connection: 'No connection reaches the terminal in time.',
  too_many_reminders: `A device can have ${MAX_LIVE_REMINDERS} live reminders. Delete one first.`,
  too_many_pushes: `The device's ${MAX_PUSHES_PER_DAY} notifications for this service day are used or reserved.`,
};

export function createRefusal(code: keyof typeof REFUSAL_MESSAGES): Refusal {
  return new Refusal(code, REFUSAL_MESSAGES[code]);
}
