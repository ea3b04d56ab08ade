import type { Clock } from '@dockward/core';

import { stoppedClock } from '../stoppedClock';

// Set by `npm run dev`. Unset in the static build that the browser tests use.
export const apiPort = process.env.EXPO_PUBLIC_API_PORT;
export const dataLabel = process.env.EXPO_PUBLIC_DATA_LABEL ?? 'Sample data';
const stoppedAt = process.env.EXPO_PUBLIC_STOPPED_AT;

export const devClock: Clock = stoppedAt ? stoppedClock(stoppedAt) : { now: () => new Date() };
