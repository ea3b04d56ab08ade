import { terminalById } from '@dockward/core';

import { isFarSide } from '../../../server/drive/farSide';

test.each([
  ['Bellevue to Bainbridge', 47.61, -122.2, 3, 150, true],
  ['Poulsbo to Seattle', 47.736, -122.646, 7, 125, true],
  ['Bellingham to Kingston', 48.75, -122.48, 12, 290, true],
  ['Port Angeles to Edmonds', 48.118, -123.43, 8, 250, true],
  ['Gig Harbor to Fauntleroy', 47.329, -122.58, 9, 65, true],
  ['Gig Harbor to Point Defiance, a short way over the Narrows', 47.329, -122.58, 16, 16, false],
  ['Tacoma to Bremerton, a direct road over the Narrows', 47.253, -122.444, 4, 55, false],
  ['Brinnon to Bremerton, a detour on the same shore', 47.679, -122.898, 4, 90, false],
  ['Aberdeen to Seattle, from south of the Sound', 46.975, -123.816, 7, 175, false],
  ['Spokane to Seattle', 47.659, -117.426, 7, 450, false],
])('%s', (_description, lat, lon, terminalId, distanceKm, expected) => {
  expect(isFarSide({ lat, lon }, terminalById(terminalId).entrance, distanceKm)).toBe(expected);
});
