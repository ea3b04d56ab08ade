import { STAND_IN_ACCESS_CODE } from '../../../dev/server/operator';

/** North of Seattle, on the sample motorway that has live traffic and beside a sample transit stop. */
export const ORIGIN = { lat: 47.76412, lon: -122.32213 };
export const TYPED_ADDRESS = '123 Winslow Way';
export const PUSH_TOKEN = 'push-token-under-test';
export const INSTALL_SECRET = 'c0ffee42'.repeat(8);

export const AUTHORIZATION = { authorization: `Bearer ${INSTALL_SECRET}` };

export function buildReminderRequest(sailingId, mode = 'drive') {
  return {
    sailingId,
    mode,
    placeId: null,
    originLat: ORIGIN.lat,
    originLon: ORIGIN.lon,
    leadMin: 5,
    bufferMin: 10,
    pushToken: PUSH_TOKEN,
  };
}

// Coordinates are matched to 3 decimals, which also catches their rounded form.
const SENSITIVE_TEXTS = [
  STAND_IN_ACCESS_CODE,
  INSTALL_SECRET,
  PUSH_TOKEN,
  'winslow',
  ORIGIN.lat.toFixed(3),
  ORIGIN.lon.toFixed(3),
];

/** The lines of `log` that hold the access code or any of this rider's private data. */
export function findSensitiveLines(log) {
  return log.split('\n').filter((line) => SENSITIVE_TEXTS.some((text) => line.toLowerCase().includes(text)));
}
