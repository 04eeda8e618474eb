import { summarizeBrands } from './sections';
import { buildCatalog } from '../../../test/buildCatalog';
import { buildPaint, buildType } from '../../../test/buildPaint';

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
