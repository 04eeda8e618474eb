import { createStore } from 'zustand/vanilla';

import { followShopCorrections } from './followShopCorrections';
import { buildInventory, editInventory } from '../../../test/buildInventory';
import { buildShop } from '../../../test/buildShop';

const shop = buildShop({ name: 'Old name' });
const shopsById = { [shop.id]: { ...shop, name: 'New name' } };

/** Returns the model after the shop store changed to shopState. */
function publishShops(shopState) {
  const shopStore = createStore(() => ({ shopsById: {}, refreshCount: 0 }));
  const store = createStore(() => ({
    inventory: buildInventory({
      type: 'createModels',
      models: [{ id: 'tiger', name: 'Tiger', shop }],
    }),
  }));
  const dispatchEdit = edits =>
    store.setState(state => ({ inventory: editInventory(state.inventory, ...edits) }));
  followShopCorrections({ store: shopStore }, { store, dispatchEdit });
  shopStore.setState(shopState);
  return store.getState().inventory.models.tiger;
}

describe('followShopCorrections', () => {
  it('copies a published correction to the model without changing its revision', () => {
    expect(publishShops({ shopsById, refreshCount: 1 })).toMatchObject({
      shop: { name: 'New name' },
      revision: 0,
    });
  });

  it('ignores a directory that the server has not confirmed', () => {
    expect(publishShops({ shopsById }).shop.name).toBe('Old name');
  });

  it('keeps the copy of a shop that left the directory', () => {
    expect(publishShops({ shopsById: {}, refreshCount: 1 }).shop.name).toBe('Old name');
  });
});
