import { useMemo } from 'react';

import { useCatalog } from './useCatalog';
import { collapseVariants } from '../../domain/catalog/collapseVariants';
import type { Paint } from '../../domain/catalog/paint';

/** One paint for each variant group. */
export function usePaintsOfType(typeId: string): readonly Paint[] {
  const paints = useCatalog().getPaintsOfType(typeId);
  return useMemo(() => collapseVariants(paints), [paints]);
}
