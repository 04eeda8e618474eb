import fc from 'fast-check';

import { convertHexToLab } from './convertColor';
import { createDeltaELowerBound, getDeltaE, isCloseDeltaE, roundDeltaE } from './deltaE';
import { hexArbitrary } from '../../../test/colorArbitraries';
import { PROPERTY_TEST_OPTIONS } from '../../../test/propertyTestOptions';

// Pairs 1, 7, 17 and 25 of Sharma, Wu and Dalal (2005).
it.each([
  { first: [50, 2.6772, -79.7751], second: [50, 0, -82.7485], expectedDeltaE: 2.0425 },
  { first: [50, 0, 0], second: [50, -1, 2], expectedDeltaE: 2.3669 },
  { first: [50, 2.5, 0], second: [73, 25, -18], expectedDeltaE: 27.1492 },
  {
    first: [60.2574, -34.0099, 36.2677],
    second: [60.4626, -34.1751, 39.4387],
    expectedDeltaE: 1.2644,
  },
])('returns the published difference $expectedDeltaE', ({ first, second, expectedDeltaE }) => {
  expect(getDeltaE(first, second)).toBeCloseTo(expectedDeltaE, 4);
});

it('counts a difference up to and including 5 as close', () => {
  expect([4.9, 5, 5.1].map(isCloseDeltaE)).toEqual([true, true, false]);
});

it('keeps the lower bound at or below the difference', () => {
  const labArbitrary = hexArbitrary.map(convertHexToLab);
  fc.assert(
    fc.property(labArbitrary, labArbitrary, (target, lab) => {
      expect(createDeltaELowerBound(target)(lab)).toBeLessThanOrEqual(getDeltaE(target, lab));
    }),
    { ...PROPERTY_TEST_OPTIONS, numRuns: 5000 },
  );
});

it.each([
  [0, 0],
  [0.04, 0.1],
  [2.14, 2.1],
  [4.96, 5],
  [5.04, 5.1],
])('rounds %d to %d', (deltaE, expectedValue) => {
  expect(roundDeltaE(deltaE)).toBe(expectedValue);
});
