import { buildPaint, buildType } from '../../../test/buildPaint';
import { buildStashIndex } from '../../../test/buildRequirement';

function buildEnamel(id, typeName, overrides = {}) {
  const type = buildType({ id: typeName, brandId: buildPaint().brand.id, name: typeName });
  return buildPaint({ id, type, binder: 'enamel', ...overrides });
}

const acrylic = buildPaint({ id: 'acrylic' });
const ownedEnamel = buildEnamel('owned', 'Enamels Matt');

function sortPurchases(paints) {
  const stash = buildStashIndex([ownedEnamel, ...paints], { owned: [ownedEnamel] });
  return [...paints].sort(stash.comparePurchases).map(paint => paint.id);
}

describe('comparePurchases', () => {
  it('prefers the binder that is owned in another type of the brand', () => {
    const enamel = buildEnamel('enamel', 'Enamels Metallics');

    expect(sortPurchases([acrylic, enamel])).toEqual(['enamel', 'acrylic']);
  });

  it('prefers a paint on sale to a discontinued one of the owned type', () => {
    const enamel = buildEnamel('enamel', 'Enamels Matt', { isDiscontinued: true });

    expect(sortPurchases([enamel, acrylic])).toEqual(['acrylic', 'enamel']);
  });
});
