import { isShopFlagged } from './shop';
import { buildShop } from '../../../test/buildShop';

describe('isShopFlagged', () => {
  it('flags a foreign shop without a webshop', () => {
    expect(isShopFlagged(buildShop({ country: 'US', hasWebshop: false }), 'DE')).toBe(true);
  });

  it('does not flag a foreign shop with a webshop', () => {
    expect(isShopFlagged(buildShop({ country: 'US', hasWebshop: true }), 'DE')).toBe(false);
  });

  it('does not flag a shop in the device region', () => {
    expect(isShopFlagged(buildShop({ country: 'DE', hasWebshop: false }), 'DE')).toBe(false);
  });

  it('does not flag a shop when region is null', () => {
    expect(isShopFlagged(buildShop({ hasWebshop: false }), null)).toBe(false);
  });
});
