export const STEP_MIN = 10;

/** Each fault lasts `FAULT_STEPS` steps, and the rest of its window is for recovery. */
export const WINDOW_STEPS = 3;
export const FAULT_STEPS = 2;

/** By source, the path fragments of the operator stand-in that serve it. */
export const SOURCE_PATHS = {
  timetable: ['/rest/schedule/'],
  vessels: ['/vessellocations'],
  space: ['/terminalsailingspace'],
  bulletins: ['/alerts'],
  history: ['/vesselhistory/'],
  cameraList: ['/GetCamerasAsJson'],
  cameraImages: ['/HighwayCameras/images/'],
  traffic: ['/TrafficFlow/', '/TravelTimes/'],
};

export const FAULT_KINDS = ['fail', 'hang', 'html', 'empty', 'nonsense'];

export const FAULTS = FAULT_KINDS.flatMap((kind) => [
  ...Object.keys(SOURCE_PATHS).map((source) => ({ source, kind })),
  { source: 'database', kind: 'outage' },
  { source: 'transitRealtime', kind },
]);

/** The fault in force at `stepIndex`, or null. Each window starts healthy and ends with its fault. */
export function getFault(stepIndex) {
  const isFaulty = stepIndex % WINDOW_STEPS >= WINDOW_STEPS - FAULT_STEPS;
  return isFaulty ? FAULTS[Math.floor(stepIndex / WINDOW_STEPS) % FAULTS.length] : null;
}

/** The first download precedes the trace. Its failure brings the next one forward from 6 hours to 30 minutes. */
const DOWNLOAD_FAULTS = ['fail', ...FAULT_KINDS, null];

/** Transit timetables are fetched too seldom for a window, so their faults go by download instead of by step. */
export function getDownloadFault(downloadIndex) {
  return DOWNLOAD_FAULTS[downloadIndex % DOWNLOAD_FAULTS.length];
}
