import type { VesselName } from '../fleet';

export const TERMINAL = {
  anacortes: 1,
  bainbridge: 3,
  bremerton: 4,
  clinton: 5,
  seattle: 7,
  edmonds: 8,
  fauntleroy: 9,
  fridayHarbor: 10,
  coupeville: 11,
  kingston: 12,
  lopez: 13,
  mukilteo: 14,
  orcas: 15,
  pointDefiance: 16,
  portTownsend: 17,
  shaw: 18,
  southworth: 20,
  tahlequah: 21,
  vashon: 22,
};

/** A departure towards the terminal of the next stop. */
export interface Stop {
  from: number;
  /** Minutes after the start of the cycle. */
  offsetMin: number;
  durationMin: number;
  note?: string;
  /** When set, the departure is also listed for the stop after next, with this note. */
  throughNote?: string;
}

/** The cycle of stops that one vessel repeats day and night. */
export interface Rotation {
  vessel: VesselName;
  position: number;
  /** Must divide 24 hours, so that every day has the same departure times. */
  cycleMin: number;
  stops: Stop[];
}

interface ShuttleOptions {
  terminalIds: number[];
  offsetMin: number;
  headwayMin: number;
  durationMin: number;
}

/** Rotations between two terminals. A second vessel departs from the opposite terminal at the same times. */
function createShuttles(vessels: VesselName[], options: ShuttleOptions): Rotation[] {
  const { terminalIds, offsetMin, headwayMin, durationMin } = options;
  return vessels.map((vessel, vesselIndex) => ({
    vessel,
    position: vesselIndex + 1,
    cycleMin: 2 * headwayMin,
    stops: (vesselIndex === 0 ? terminalIds : terminalIds.toReversed()).map((from, stopIndex) => ({
      from,
      offsetMin: offsetMin + stopIndex * headwayMin,
      durationMin,
    })),
  }));
}

const VIA_VASHON = 'Via Vashon, crossing time approximately 45 minutes.';
const VIA_FAUNTLEROY = 'Via Fauntleroy, crossing time approximately 55 minutes.';
const DIRECT = 'Direct, crossing time approximately 25 minutes.';

const TRIANGLE: Rotation[] = [
  ...createShuttles(['Kittitas'], {
    terminalIds: [TERMINAL.fauntleroy, TERMINAL.vashon],
    offsetMin: 5,
    headwayMin: 30,
    durationMin: 14,
  }),
  {
    vessel: 'Cathlamet',
    position: 2,
    cycleMin: 120,
    stops: [
      { from: TERMINAL.fauntleroy, offsetMin: 25, durationMin: 14, throughNote: VIA_VASHON },
      { from: TERMINAL.vashon, offsetMin: 55, durationMin: 9 },
      { from: TERMINAL.southworth, offsetMin: 80, durationMin: 9, throughNote: VIA_VASHON },
      { from: TERMINAL.vashon, offsetMin: 110, durationMin: 14 },
    ],
  },
  {
    vessel: 'Sealth',
    position: 3,
    cycleMin: 120,
    stops: [
      { from: TERMINAL.southworth, offsetMin: 40, durationMin: 9, throughNote: VIA_VASHON },
      { from: TERMINAL.vashon, offsetMin: 70, durationMin: 14, throughNote: VIA_FAUNTLEROY },
      { from: TERMINAL.fauntleroy, offsetMin: 100, durationMin: 20, note: DIRECT },
    ],
  },
];

const SAN_JUANS: Rotation[] = [
  ...createShuttles(['Yakima', 'Samish'], {
    terminalIds: [TERMINAL.anacortes, TERMINAL.lopez],
    offsetMin: 20,
    headwayMin: 60,
    durationMin: 42,
  }),
  {
    vessel: 'Tillikum',
    position: 3,
    cycleMin: 180,
    stops: [
      { from: TERMINAL.fridayHarbor, offsetMin: 0, durationMin: 38 },
      { from: TERMINAL.orcas, offsetMin: 60, durationMin: 8 },
      { from: TERMINAL.shaw, offsetMin: 85, durationMin: 16 },
      { from: TERMINAL.lopez, offsetMin: 120, durationMin: 38 },
    ],
  },
];

export const ROTATIONS: Rotation[] = [
  ...createShuttles(['Tacoma', 'Wenatchee'], {
    terminalIds: [TERMINAL.bainbridge, TERMINAL.seattle],
    offsetMin: 20,
    headwayMin: 45,
    durationMin: 30,
  }),
  ...createShuttles(['Chimacum', 'Walla Walla'], {
    terminalIds: [TERMINAL.bremerton, TERMINAL.seattle],
    offsetMin: 30,
    headwayMin: 80,
    durationMin: 55,
  }),
  ...createShuttles(['Puyallup', 'Spokane'], {
    terminalIds: [TERMINAL.edmonds, TERMINAL.kingston],
    offsetMin: 15,
    headwayMin: 40,
    durationMin: 26,
  }),
  ...TRIANGLE,
  ...createShuttles(['Chetzemoka'], {
    terminalIds: [TERMINAL.pointDefiance, TERMINAL.tahlequah],
    offsetMin: 15,
    headwayMin: 30,
    durationMin: 12,
  }),
  ...createShuttles(['Suquamish', 'Tokitae'], {
    terminalIds: [TERMINAL.mukilteo, TERMINAL.clinton],
    offsetMin: 0,
    headwayMin: 30,
    durationMin: 14,
  }),
  ...createShuttles(['Kennewick', 'Salish'], {
    terminalIds: [TERMINAL.portTownsend, TERMINAL.coupeville],
    offsetMin: 40,
    headwayMin: 45,
    durationMin: 27,
  }),
  ...SAN_JUANS,
];
