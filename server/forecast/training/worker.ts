/** The entry point of the training process: receives the departures in one message and replies with the model. */
import { constants, getPriority, setPriority } from 'node:os';

import type { Departure } from '../model/legs';
import { trainModel } from '../model/train';

// A process may only lower its priority, which is a higher value.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

process.once('message', (departures: Departure[]) => process.send?.({ model: trainModel(departures) }));
