import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Paint } from '../../domain/catalog/paint';
import { type GroupState, type Ownership, selectOwnership } from '../../domain/ownership/ownership';
import { useAccountServices, useInventoryStore } from '../../store/services';
import { useCatalog } from '../catalog/useCatalog';

/** Renders again only when the result of selector changes, compared shallowly. */
export function useOwnershipSelector<Value>(selector: (ownership: Ownership) => Value): Value {
  const catalog = useCatalog();
  return useInventoryStore(
    useShallow(({ inventory }) => selector(selectOwnership(catalog, inventory))),
  );
}

/** Renders again when any paint changes, so a row calls useGroupState instead. */
export function useOwnership(): Ownership {
  return useOwnershipSelector(ownership => ownership);
}

export function useGroupState(paint: Paint): GroupState {
  return useOwnershipSelector(ownership => ownership.getGroupState(paint));
}

/** For event handlers: reads the current ownership without subscribing to it. */
export function useGetOwnership(): () => Ownership {
  const catalog = useCatalog();
  const { store } = useAccountServices().inventory;
  return useCallback(() => selectOwnership(catalog, store.getState().inventory), [catalog, store]);
}
