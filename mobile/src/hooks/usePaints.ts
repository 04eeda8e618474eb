import { uniq } from 'es-toolkit';
import { useCallback, useMemo } from 'react';

import { useCatalog } from './useCatalog';
import { convertCustomPaint } from '../domain/catalog/convertCustomPaint';
import type { Paint } from '../domain/catalog/paint';
import { useInventoryStore } from '../store/inventoryStore';

/** Returns a function that looks up a catalog paint or a custom paint. */
export function useGetPaint(): (paintId: string) => Paint | undefined {
  const catalog = useCatalog();
  const customPaints = useInventoryStore(state => state.inventory.customPaints);
  return useCallback(
    paintId => {
      const customPaint = customPaints[paintId];
      return customPaint ? convertCustomPaint(customPaint) : catalog.getPaint(paintId);
    },
    [catalog, customPaints],
  );
}

export function usePaint(paintId: string | null | undefined): Paint | undefined {
  const getPaint = useGetPaint();
  return paintId ? getPaint(paintId) : undefined;
}

/** Leaves out an id that this device's catalog does not have yet. */
export function usePaints(paintIds: readonly string[]): readonly Paint[] {
  const getPaint = useGetPaint();
  return useMemo(() => uniq(paintIds.flatMap(id => getPaint(id) ?? [])), [paintIds, getPaint]);
}

export function useStashPaints(): readonly Paint[] {
  return usePaints(useInventoryStore(state => state.inventory.stashPaintIds));
}

export function useCustomPaints(): readonly Paint[] {
  const customPaints = useInventoryStore(state => state.inventory.customPaints);
  return useMemo(() => Object.values(customPaints).map(convertCustomPaint), [customPaints]);
}
