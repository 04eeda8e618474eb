import { isEqual, uniq } from 'es-toolkit';

import type { ShopService } from './shopService';
import type { Unsubscribe } from '../../adapters/Lifecycle';
import type { InventoryService } from '../inventory/inventoryService';

/**
 * Keeps each model's copy of its shop current, since only that copy remains once the shop leaves
 * the directory. It ignores the cached directory, which can be older than another device's.
 */
export function followShopCorrections(
  shopService: Pick<ShopService, 'store'>,
  inventoryService: Pick<InventoryService, 'store' | 'dispatchEdit'>,
): Unsubscribe {
  return shopService.store.subscribe(({ shopsById, refreshCount }, previousState) => {
    if (refreshCount === previousState.refreshCount) return;
    const { models } = inventoryService.store.getState().inventory;
    const shops = Object.values(models).flatMap(({ shop }) => {
      const listedShop = shop && shopsById[shop.id];
      return listedShop && !isEqual(listedShop, shop) ? listedShop : [];
    });
    if (shops.length === 0) return;
    void inventoryService.dispatchEdit([{ type: 'recordShopCorrections', shops: uniq(shops) }]);
  });
}
