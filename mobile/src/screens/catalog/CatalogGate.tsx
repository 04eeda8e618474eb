import type { ReactNode } from 'react';

import { CatalogDownloadScreen } from './CatalogDownloadScreen';
import { Screen } from '../../components/primitives';
import { useCatalogStore } from '../../store/catalogStore';

/** Renders children once the device has a catalog, even if its cache is not read yet. */
export function CatalogGate({ children }: { children: ReactNode }): ReactNode {
  const hasCatalog = useCatalogStore(state => state.catalog !== null || state.hasCache);
  if (hasCatalog === null) return <Screen>{null}</Screen>;
  return hasCatalog ? children : <CatalogDownloadScreen />;
}
