import type { ReactNode } from 'react';

import { CatalogDownloadScreen } from './CatalogDownloadScreen';
import { Screen } from '../../components/primitives';
import { useCatalogStore } from '../../store/catalogStore';

/** Renders children once a catalog exists. With a cache, that waits for no request and no index. */
export function CatalogGate({ children }: { children: ReactNode }): ReactNode {
  const hasCatalog = useCatalogStore(state => state.catalog !== null);
  const isCacheRead = useCatalogStore(state => state.isCacheRead);
  if (hasCatalog) return children;
  return isCacheRead ? <CatalogDownloadScreen /> : <Screen>{null}</Screen>;
}
