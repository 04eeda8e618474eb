import { range } from 'es-toolkit';

import { findSimilarPaints, findStandardMatches, NO_SIMILARITY_FILTERS } from './similarPaints';
import { buildCatalog } from '../../../test/buildCatalog';
import { buildBrand, buildPaint } from '../../../test/buildPaint';

const standards = ['RAL 7028'];
const reference = buildPaint({
  id: 'reference',
  hex: '#808080',
  standards,
  appearanceCategory: 'metallic',
});
const artGreys = range(40).map(index =>
  buildPaint({ id: `grey-${index}`, hex: '#818181', section: 'art' }),
);
const gold = buildPaint({
  id: 'gold',
  hex: '#D4AF37',
  appearanceCategory: 'metallic',
  brand: buildBrand({ id: 'vallejo' }),
});

function buildScope(paints, { stashPaints = [], ...filters } = {}) {
  return {
    catalog: buildCatalog([reference, ...paints]),
    stashPaints,
    filters: { ...NO_SIMILARITY_FILTERS, ...filters },
  };
}

function getIds(matches) {
  return matches.map(match => match.paint.id);
}

describe('findSimilarPaints', () => {
  it('returns 30 paints', () => {
    expect(findSimilarPaints(reference, buildScope(artGreys))).toHaveLength(30);
  });

  it.each([
    { isComparableOnly: true },
    { isStashOnly: true },
    { isModelPaintsOnly: true },
    { isSameCategory: true },
    { brandIds: ['vallejo'] },
  ])('applies %j before the limit', filters => {
    const scope = buildScope([...artGreys, gold], { ...filters, stashPaints: [gold] });

    expect(getIds(findSimilarPaints(reference, scope))).toEqual(['gold']);
  });

  it('omits the variants of the reference', () => {
    const scope = buildScope([{ ...reference, id: 'large-pot' }, gold]);

    expect(getIds(findSimilarPaints(reference, scope))).toEqual(['gold']);
  });

  it('represents a variant group by its owned paint', () => {
    const largeGold = { ...gold, id: 'large-gold' };
    const scope = buildScope([gold, largeGold], { stashPaints: [largeGold] });

    expect(getIds(findSimilarPaints(reference, scope))).toEqual(['large-gold']);
  });

  it('keeps a paint whose owned variant is of an excluded brand', () => {
    const rebrandedGold = { ...gold, id: 'rebranded-gold', brand: buildBrand({ id: 'other' }) };
    const scope = buildScope([gold, rebrandedGold], {
      stashPaints: [rebrandedGold],
      brandIds: ['vallejo'],
    });

    expect(getIds(findSimilarPaints(reference, scope))).toEqual(['gold']);
  });

  it('keeps a paint whose owned variant has no color', () => {
    const colorlessGold = { ...gold, id: 'colorless-gold', hex: null, lab: null };
    const scope = buildScope([gold, colorlessGold], { stashPaints: [colorlessGold] });

    expect(getIds(findSimilarPaints(reference, scope))).toEqual(['gold']);
  });

  it('includes an owned custom paint', () => {
    const scope = buildScope([], { stashPaints: [buildPaint({ id: 'custom', type: null })] });

    expect(getIds(findSimilarPaints(reference, scope))).toEqual(['custom']);
  });
});

describe('findStandardMatches', () => {
  it('requires the exact standard', () => {
    const scope = buildScope([
      buildPaint({ id: 'same', standards }),
      buildPaint({ id: 'other', standards: ['RAL 7021'] }),
    ]);

    expect(getIds(findStandardMatches(reference, 'RAL 7028', scope))).toEqual(['same']);
  });

  it('keeps a paint whose owned variant lacks the standard', () => {
    const scope = buildScope([gold, { ...gold, id: 'standard-gold', standards }], {
      stashPaints: [gold],
    });

    expect(getIds(findStandardMatches(reference, 'RAL 7028', scope))).toEqual(['standard-gold']);
  });

  it('orders by difference, with unknown colors last', () => {
    const scope = buildScope([
      buildPaint({ id: 'colorless', hex: null, standards }),
      buildPaint({ id: 'far', hex: '#000000', standards }),
      buildPaint({ id: 'near', hex: '#818181', standards }),
    ]);

    expect(getIds(findStandardMatches(reference, 'RAL 7028', scope))).toEqual([
      'near',
      'far',
      'colorless',
    ]);
  });
});
