import { TERMINALS } from '@dockward/core';
import fc from 'fast-check';

import { createGridRows, getColumnCount } from '../../../src/features/cameras/gridRows';

const createCameras = (terminalIds) => terminalIds.map((terminalId, index) => ({ id: String(index), terminalId }));

test.each([
  [320, 1, 1],
  [390, 1, 2],
  [390, 2, 1],
  [1024, 1, 3],
])('width %i at font scale %i has %i columns', (width, fontScale, expected) => {
  expect(getColumnCount({ width, fontScale })).toBe(expected);
});

test('in two columns, the first of an odd number of cameras has its own row', () => {
  const rows = createGridRows(TERMINALS, createCameras([3, 3, 3, 3, 3]), 2);
  expect(rows.map(({ cameras }) => cameras.length)).toEqual([1, 2, 2]);
});

test('every camera appears once, grouped by terminal and otherwise in its original order', () => {
  const terminalIds = fc.array(fc.constantFrom(...TERMINALS.map(({ id }) => id)));
  fc.assert(
    fc.property(terminalIds, fc.integer({ min: 1, max: 3 }), (ids, columnCount) => {
      const cameras = createCameras(ids);
      const expected = TERMINALS.flatMap(({ id }) => cameras.filter(({ terminalId }) => terminalId === id));
      expect(createGridRows(TERMINALS, cameras, columnCount).flatMap((row) => row.cameras)).toEqual(expected);
    }),
  );
});
