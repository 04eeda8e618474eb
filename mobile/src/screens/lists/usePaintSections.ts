import { useMemo } from 'react';

import type { Paint } from '../../domain/catalog/paint';
import { groupPaints, type PaintSection } from '../../domain/lists/groupPaints';
import { useModelsNeedingPaint } from '../../hooks/models/useModelsByPaint';
import type { ListView } from '../../store/listViewStore';
import { useInventoryStore } from '../../store/services';

export function usePaintSections(
  paints: readonly Paint[],
  order: ListView['order'],
): PaintSection[] {
  const getModelsNeedingPaint = useModelsNeedingPaint();
  const paintStates = useInventoryStore(state =>
    order === 'location' ? state.inventory.paintStates : undefined,
  );
  return useMemo(() => {
    switch (order) {
      case 'brand':
        // The name is the id, so that a custom paint joins the catalog's paints of its brand.
        return groupPaints(paints, ({ brand: { name } }) => (name ? [{ id: name, name }] : []));
      case 'model':
        return groupPaints(paints, getModelsNeedingPaint);
      case 'location':
        return groupPaints(paints, paint => {
          const name = paintStates?.[paint.id]?.storageLocation;
          return name ? [{ id: name, name }] : [];
        });
      default:
        return groupPaints(paints, () => []);
    }
  }, [paints, order, getModelsNeedingPaint, paintStates]);
}
