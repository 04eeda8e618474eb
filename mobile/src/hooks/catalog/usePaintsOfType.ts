import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useCatalog } from './useCatalog';
import { collapseVariants } from '../../domain/catalog/collapseVariants';
import type { Paint } from '../../domain/catalog/paint';
import { useInventoryStore } from '../../store/services';

/** One size and release of each paint: the owned one, or else the default one. */
export function usePaintsOfType(typeId: string): readonly Paint[] {
  const paints = useCatalog().getPaintsOfType(typeId);
  // Without the default variants, so that toggling one of them does not render the list again.
  const ownedVariants = useInventoryStore(
    useShallow(({ inventory }) =>
      paints.filter(
        ({ id, variantGroupId }) => id !== variantGroupId && inventory.paintStates[id]?.owned,
      ),
    ),
  );
  return useMemo(() => collapseVariants(paints, ownedVariants), [paints, ownedVariants]);
}
