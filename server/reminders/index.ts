import type { PushChannel } from '@dockward/core';

import type { DriveTimes } from '../drive';
import type { Board } from '../sailings';
import type { Base, Subject } from '../subject';
import type { TransitPlanner } from '../transit';

export interface ReminderSources {
  board: Board;
  driveTimes: DriveTimes;
  transit: TransitPlanner;
}

export function createReminders(_base: Base, _sources: ReminderSources, _push?: PushChannel): Subject {
  return {};
}
