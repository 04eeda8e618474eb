import { uniq } from 'es-toolkit';
import { useMemo } from 'react';

import { useCatalog } from './useCatalog';
import type { Catalog } from '../../domain/catalog/catalog';
import { convertCustomPaint } from '../../domain/catalog/convertCustomPaint';
import type { Paint } from '../../domain/catalog/paint';
import type { Inventory } from '../../domain/inventory/inventory';
import { getCustomPaints } from '../../domain/inventory/selectors';
import { memoizeByReferencePair } from '../../domain/memoizeByReference';
import type { PaintLookup } from '../../domain/models/stashIndex';
import { useInventoryStore } from '../../store/services';

const createPaintGetter = memoizeByReferencePair(
  (catalog: Catalog, customPaints: Inventory['customPaints']) => {
    return function getPaint(paintId: string) {
      const customPaint = customPaints[paintId];
      return customPaint ? convertCustomPaint(customPaint) : catalog.getPaint(paintId);
    };
  },
);

/** Looks up a catalog or custom paint. All components get one function, so it can key a cache. */
export function useGetPaint(): PaintLookup {
  const customPaints = useInventoryStore(state => state.inventory.customPaints);
  return createPaintGetter(useCatalog(), customPaints);
}

export function usePaint(paintId: string | null | undefined): Paint | undefined {
  const getPaint = useGetPaint();
  return paintId ? getPaint(paintId) : undefined;
}

/** Cached outside the hook, so that all screens share one array for the stash. */
const resolvePaints = memoizeByReferencePair((getPaint: PaintLookup, paintIds: readonly string[]) =>
  uniq(paintIds.flatMap(id => getPaint(id) ?? [])),
);

/** Leaves out an id that this device's catalog does not have yet. */
export function usePaints(paintIds: readonly string[]): readonly Paint[] {
  return resolvePaints(useGetPaint(), paintIds);
}

export function useStashPaints(): readonly Paint[] {
  return usePaints(useInventoryStore(state => state.inventory.stashPaintIds));
}

export function useToBuyPaints(): readonly Paint[] {
  return usePaints(useInventoryStore(state => state.inventory.toBuyPaintIds));
}

export function useCustomPaints(): readonly Paint[] {
  const customPaints = useInventoryStore(state => getCustomPaints(state.inventory));
  return useMemo(() => customPaints.map(convertCustomPaint), [customPaints]);
}
