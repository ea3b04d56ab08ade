import type { Clock } from '@dockward/core';

import { devClock } from '../app/devSettings';

/** Browser tests stop and advance this clock by writing an ISO time to `sessionStorage.stoppedAt`. */
export const browserClock: Clock = {
  now() {
    const stoppedAt = sessionStorage.getItem('stoppedAt');
    return stoppedAt ? new Date(stoppedAt) : devClock.now();
  },
};
