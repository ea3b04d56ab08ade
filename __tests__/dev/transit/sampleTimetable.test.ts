import { minutesBetween } from '@dockward/core';
import { addHours } from 'date-fns/addHours';

import { POULSBO } from '../../../dev/fixtures/places';
import { NOW } from '../../../dev/fixtures/rows';
import { seedTransit } from '../../../dev/server/transit';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { startTransit } from '../../support/transit';

const dataDir = createTemporaryDirectory();
const DOWNTOWN = { lat: 47.61, lon: -122.335 };
const PORT_ORCHARD = { lat: 47.54, lon: -122.636 };
const VASHON = { lat: 47.447, lon: -122.46 };

beforeAll(() => seedTransit(dataDir, NOW));

test.each([
  [3, 'bus', POULSBO],
  [12, 'bus', POULSBO],
  [4, 'waterTaxi', PORT_ORCHARD],
  [20, 'bus', PORT_ORCHARD],
  [7, 'walk', DOWNTOWN],
  [7, 'rail', { lat: 47.816, lon: -122.295 }],
  [7, 'waterTaxi', { lat: 47.561, lon: -122.387 }],
  [8, 'rail', DOWNTOWN],
  [9, 'bus', DOWNTOWN],
  [22, 'bus', VASHON],
  [21, 'bus', VASHON],
  [16, 'bus', { lat: 47.253, lon: -122.444 }],
])(
  'terminal %i is reached by %s at every hour, on the night that clocks go back too',
  async (terminalId, mode, origin) => {
    const transit = await startTransit(dataDir);
    for (let hour = 0; hour < 48; hour++) {
      const arriveBy = addHours('2027-11-05T12:00:00-07:00', hour).toISOString();
      const { options } = await transit.findOptions(arriveBy, origin, terminalId);
      const timely = options.filter(({ arriveAt }) => minutesBetween(arriveAt, arriveBy) <= 30);
      expect(timely.map((option) => option.mode)).toContain(mode);
    }
  },
);
