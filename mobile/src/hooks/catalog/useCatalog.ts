import type { Catalog } from '../../domain/catalog/catalog';
import { useCatalogStore } from '../../store/services';

export function useCatalog(): Catalog {
  const catalog = useCatalogStore(state => state.catalog);
  if (catalog === null) throw new Error('useCatalog has no AccountDataGate above this component');
  return catalog;
}
