import { uniqBy } from 'es-toolkit';
import fc from 'fast-check';

import { hasColor } from './coloredPaint';
import { convertHexToLab } from './convertColor';
import { getDeltaE } from './deltaE';
import { findNearestPaints } from './nearestPaints';
import { compareTiedPaints } from './paintMatch';
import { buildBrand, buildPaint } from '../../../test/buildPaint';
import { hexArbitrary, paintsArbitrary } from '../../../test/colorArbitraries';
import { PROPERTY_TEST_OPTIONS } from '../../../test/propertyTestOptions';

const white = buildPaint({ id: 'white', hex: '#FFFFFF' });
const ivory = buildPaint({ id: 'ivory', hex: '#FAFAF5' });
const black = buildPaint({ id: 'black', hex: '#000000' });

function findIdsNearWhite(paints, options = {}) {
  return findNearestPaints(paints, white.lab, { maxResultCount: 30, ...options }).map(
    match => match.paint.id,
  );
}

function scanAllPaints(paints, targetLab) {
  const matches = paints
    .filter(hasColor)
    .map(paint => ({ paint, deltaE: getDeltaE(targetLab, paint.lab) }))
    .sort(
      (first, second) =>
        first.deltaE - second.deltaE || compareTiedPaints(first.paint, second.paint, 'opaque'),
    );
  return uniqBy(matches, match => match.paint.variantGroupId);
}

it('returns the same matches as a full scan', () => {
  fc.assert(
    fc.property(
      paintsArbitrary,
      hexArbitrary.map(convertHexToLab),
      fc.integer({ min: 1, max: 30 }),
      (paints, targetLab, maxResultCount) => {
        expect(findNearestPaints(paints, targetLab, { maxResultCount })).toEqual(
          scanAllPaints(paints, targetLab).slice(0, maxResultCount),
        );
      },
    ),
    PROPERTY_TEST_OPTIONS,
  );
});

it('omits paints without a color', () => {
  expect(findIdsNearWhite([buildPaint({ hex: null }), black])).toEqual(['black']);
});

it('applies isIncluded before maxResultCount', () => {
  const options = { maxResultCount: 1, isIncluded: paint => paint.id === 'black' };

  expect(findIdsNearWhite([white, ivory, black], options)).toEqual(['black']);
});

it('omits paints beyond maxDeltaE', () => {
  expect(findIdsNearWhite([black, ivory, white], { maxDeltaE: 5 })).toEqual(['white', 'ivory']);
});

it('returns the nearest paint of a variant group', () => {
  expect(findIdsNearWhite([{ ...ivory, variantGroupId: 'white' }, white])).toEqual(['white']);
});

it('orders equal differences by category, then section, then brand popularity', () => {
  const paints = [
    { id: 'metallic', appearanceCategory: 'metallic' },
    { id: 'art', section: 'art' },
    { id: 'niche', brand: buildBrand({ popularityRank: 90 }) },
    { id: 'popular' },
  ].map(fields => buildPaint({ ...fields, hex: '#FFFFFF' }));

  expect(findIdsNearWhite(paints)).toEqual(['popular', 'niche', 'art', 'metallic']);
});
