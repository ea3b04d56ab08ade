import { metresBetween, TERMINALS } from '@dockward/core';

import { SAMPLE_STREETS } from '../../../dev/server/places/sampleStreets';

it.each(TERMINALS)('has a sample address within 500 m of $name', ({ entrance }) => {
  const anchors = SAMPLE_STREETS.flatMap(([, , , first, last]) => [first, last]);
  const distancesM = anchors.map(([, lat, lon]) => metresBetween(entrance, { lat, lon }));
  expect(Math.min(...distancesM)).toBeLessThan(500);
});
