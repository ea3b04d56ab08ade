import type { PushChannel } from '@dockward/core';

import type { DriveTimes } from '../drive';
import type { SailingBoard } from '../sailings';
import type { Base, Subject } from '../subject';
import type { TransitPlanner } from '../transit';

export interface ReminderSources {
  board: SailingBoard;
  driveTimes: DriveTimes;
  transit: TransitPlanner;
}

export function createReminders(_base: Base, _sources: ReminderSources, _push?: PushChannel): Subject {
  return {};
}
