import { useDeferredValue, type ReactNode } from 'react';

import { useCatalogStore } from '../../store/catalogStore';

/** Mounts children once the cached catalog is read, which follows the first frame of Home. */
export function CatalogContent({ children }: { children: ReactNode }): ReactNode {
  const isCatalogRead = useCatalogStore(state => state.catalog !== null);
  return useDeferredValue(isCatalogRead) ? children : null;
}
