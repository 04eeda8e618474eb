import { useMemo } from 'react';

import { useCatalog } from './useCatalog';
import { collapseVariants } from '../../domain/catalog/collapseVariants';
import type { Paint, PaintType } from '../../domain/catalog/paint';

/** One variant of each paint of types that is still sold. types must be stable. */
export function usePurchasablePaints(types: readonly PaintType[]): readonly Paint[] {
  const catalog = useCatalog();
  return useMemo(() => {
    const paints = types.flatMap(type => catalog.getPaintsOfType(type.id));
    return collapseVariants(paints.filter(paint => !paint.isDiscontinued));
  }, [catalog, types]);
}
