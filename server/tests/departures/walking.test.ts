import { expect, it } from 'vitest';

import { computeWalkMin } from '../../src/common/walking.js';

it.each([
  [0, 0],
  [1, 1],
  [61, 1],
  [62, 2],
  [800, 13],
  [801, 14],
])('counts %i m in a straight line as a walk of %i min', (distanceM, expectedMin) => {
  expect(computeWalkMin(distanceM)).toBe(expectedMin);
});
