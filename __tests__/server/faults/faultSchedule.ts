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

export const FAULTS = ['fail', 'hang', 'html', 'empty', 'nonsense'].flatMap((kind) => [
  ...Object.keys(SOURCE_PATHS).map((source) => ({ source, kind })),
  { source: 'database', kind: 'outage' },
]);

/** The fault in force at `stepIndex`, or null. Each window starts healthy and ends with its fault. */
export function getFault(stepIndex) {
  const isFaulty = stepIndex % WINDOW_STEPS >= WINDOW_STEPS - FAULT_STEPS;
  return isFaulty ? FAULTS[Math.floor(stepIndex / WINDOW_STEPS) % FAULTS.length] : null;
}
