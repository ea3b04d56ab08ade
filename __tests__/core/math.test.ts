import { clampNumber } from '@dockward/core';

test.each([
  [-1, 0],
  [4, 4],
  [11, 10],
])('clampNumber(%i, 0, 10) is %i', (value, expected) => {
  expect(clampNumber(value, 0, 10)).toBe(expected);
});
