import { range } from 'es-toolkit';

import { findBrands, selectMainTypes, summarizeBrands } from './sections';
import { buildCatalog } from '../../../test/buildCatalog';
import { buildBrand, buildPaint, buildType } from '../../../test/buildPaint';

const catalog = buildCatalog([
  buildPaint({ id: 'black' }),
  buildPaint({ id: 'white' }),
  buildPaint({
    id: 'umber',
    section: 'art',
    type: buildType({ id: 'studio', brandId: 'tamiya', name: 'Studio' }),
  }),
]);

it('counts only the paints that a brand has in the section', () => {
  expect(summarizeBrands(catalog, 'model')).toMatchObject([
    { brand: { id: 'tamiya' }, paintCount: 2 },
  ]);
});

it('leaves out a brand that has no paints in the section', () => {
  expect(summarizeBrands(catalog, 'craft')).toEqual([]);
});

it('counts the sizes of a paint once', () => {
  const sizes = ['small', 'large'].map(id => buildPaint({ id, variantGroupId: 'small' }));

  expect(summarizeBrands(buildCatalog(sizes), 'model')).toMatchObject([{ paintCount: 1 }]);
});

it.each([
  ['hob', 1],
  ['Mr. Hobby', 1],
  ['gunze', 1],
  ['obby', 0],
])('finds a brand of another section by %s', (query, expectedCount) => {
  const brand = buildBrand({ name: 'Mr Hobby', aliases: ['Gunze Sangyo'] });

  expect(findBrands(buildCatalog([buildPaint({ brand })]), 'art', query)).toHaveLength(
    expectedCount,
  );
});

it.each([
  { typeCount: 8, mainCount: 2, expectedCount: 8 },
  { typeCount: 9, mainCount: 2, expectedCount: 2 },
  { typeCount: 9, mainCount: 0, expectedCount: 8 },
])(
  'shows $expectedCount of $typeCount types with $mainCount main ones',
  ({ typeCount, mainCount, expectedCount }) => {
    const types = range(typeCount).map(index => buildType({ isMain: index < mainCount }));

    expect(selectMainTypes(types)).toHaveLength(expectedCount);
  },
);
