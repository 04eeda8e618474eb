import { partition, uniq } from 'es-toolkit';
import { useMemo } from 'react';

import { collapseVariants, uniqByGroup } from '../../../domain/catalog/collapseVariants';
import type { Paint } from '../../../domain/catalog/paint';
import { type ColoredPaint, hasColor } from '../../../domain/color/coloredPaint';
import type { Inventory } from '../../../domain/inventory/inventory';
import { getListedPaintIds, NO_PAINT_IDS } from '../../../domain/lists/paintListSource';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { usePaint, usePaints } from '../../../hooks/catalog/usePaints';
import { useOwnership } from '../../../hooks/inventory/useOwnership';
import { useFreezableValue } from '../../../hooks/inventory/useRowFreeze';
import { useModelPaints } from '../../../hooks/models/useModelPaints';
import type { ColorMapSource } from '../../../routes/appRoutes';
import { useInventoryStore } from '../../../store/services';

export interface MapContent {
  /** focusPaint, then the owned paints, then the rest: the first paint of a dot gives its color. */
  paints: readonly ColoredPaint[];
  /** The paint that the map was opened on, if it has a color. */
  focusPaint: ColoredPaint | undefined;
  /** The paints to mark as owned; empty on the stash, where all are. */
  markedIds: ReadonlySet<string>;
  counts: { owned: number; notOwned: number; toBuy: number; colorless: number };
}

function getInventoryPaintIds(inventory: Inventory, source: ColorMapSource): readonly string[] {
  if (source.kind === 'type' || source.kind === 'model') return NO_PAINT_IDS;
  return getListedPaintIds(inventory, source.kind === 'paint' ? { kind: 'stash' } : source);
}

function useSourcePaints(source: ColorMapSource, focusPaint: Paint | undefined): readonly Paint[] {
  const catalog = useCatalog();
  const listedPaints = usePaints(
    useFreezableValue(useInventoryStore(state => getInventoryPaintIds(state.inventory, source))),
  );
  const modelPaints = useModelPaints(source.kind === 'model' ? source.modelId : undefined);
  return useMemo(() => {
    if (source.kind === 'type') return collapseVariants(catalog.getPaintsOfType(source.typeId));
    if (source.kind === 'model') return uniqByGroup(modelPaints);
    return focusPaint ? uniqByGroup([focusPaint, ...listedPaints]) : listedPaints;
  }, [catalog, focusPaint, listedPaints, modelPaints, source]);
}

export function useMapContent(source: ColorMapSource): MapContent {
  const focusPaint = usePaint(source.kind === 'paint' ? source.paintId : undefined);
  const sourcePaints = useSourcePaints(source, focusPaint);
  const ownership = useOwnership();

  return useMemo(() => {
    const [owned, notOwned] = partition(sourcePaints, ownership.isOwned);
    const paints = uniq([focusPaint ?? [], owned, notOwned].flat()).filter(hasColor);
    const counts = {
      owned: owned.length,
      notOwned: notOwned.length,
      toBuy: notOwned.filter(ownership.isOnToBuy).length,
      colorless: sourcePaints.length - paints.length,
    };
    const markedIds = new Set(source.kind === 'stash' ? [] : owned.map(paint => paint.id));
    return { paints, focusPaint: paints.find(paint => paint === focusPaint), markedIds, counts };
  }, [focusPaint, ownership, source.kind, sourcePaints]);
}
