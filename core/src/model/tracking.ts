/** The fields of a vessel's position report that the tracking rules read. */
export interface VesselObservation {
  id: number;
  name: string;
  inService: boolean;
  atDock: boolean;
  departingTerminalId: number | null;
  arrivingTerminalId: number | null;
  scheduledDepart: Date | null;
  leftDock: Date | null;
  eta: Date | null;
  updatedAt: Date;
}

/** What vessel positions have established about one sailing, accumulated over polls. */
export interface DepartureState {
  /** The live vessel, which overrides the timetable's. */
  vessel: { id: number; name: string } | null;
  /** When the vessel reaches the departure terminal: an estimate until `docked`. Null if no approach was observed. */
  arrival: Date | null;
  docked: boolean;
  departed: boolean;
  /** Null when the departure was inferred from a later sailing. */
  leftDock: Date | null;
  delay: { minutes: number; detectedAt: Date } | null;
}

export const INITIAL_DEPARTURE_STATE: DepartureState = {
  vessel: null,
  arrival: null,
  docked: false,
  departed: false,
  leftDock: null,
  delay: null,
};

/** A timetable row with its tracking state. The `vessel…` fields are the timetable's. */
export interface TrackedSailing {
  id: string;
  departTerminalId: number;
  arriveTerminalId: number;
  scheduledDepart: Date;
  crossingMin: number;
  vesselId: number | null;
  vesselName: string | null;
  vesselPosition: number | null;
  cancelled: boolean;
  state: DepartureState;
}
