import { compact } from 'es-toolkit';
import { useMemo } from 'react';

import { useCatalog } from './useCatalog';
import type { Catalog } from '../../domain/catalog/catalog';
import { uniqByGroup } from '../../domain/catalog/collapseVariants';
import { convertCustomPaint } from '../../domain/catalog/convertCustomPaint';
import type { Paint } from '../../domain/catalog/paint';
import type { Inventory } from '../../domain/inventory/inventory';
import { getCustomPaints } from '../../domain/inventory/selectors';
import { getListedPaintIds, type PaintListSource } from '../../domain/lists/paintListSource';
import { memoizeByReferencePair } from '../../domain/memoizeByReference';
import type { PaintLookup } from '../../domain/models/stashIndex';
import { useInventoryStore } from '../../store/services';
import { useFreezableValue } from '../inventory/useRowFreeze';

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
  uniqByGroup(compact(paintIds.map(getPaint))),
);

/** Returns the first paint of each variant group, and omits an id that the catalog lacks. */
export function usePaints(paintIds: readonly string[]): readonly Paint[] {
  return resolvePaints(useGetPaint(), paintIds);
}

/** For rows: after a tap on a paint's toggle, the result follows with a delay. See useFreezeRows. */
export function useListedPaints(source: PaintListSource): readonly Paint[] {
  const paintIds = useInventoryStore(state => getListedPaintIds(state.inventory, source));
  return usePaints(useFreezableValue(paintIds));
}

export function useStashPaints(): readonly Paint[] {
  return useListedPaints({ kind: 'stash' });
}

export function useToBuyPaints(): readonly Paint[] {
  return useListedPaints({ kind: 'toBuy' });
}

export function useCustomPaints(): readonly Paint[] {
  const customPaints = useInventoryStore(state => getCustomPaints(state.inventory));
  return useMemo(() => customPaints.map(convertCustomPaint), [customPaints]);
}
