import { selectStashIndex, type StashIndex } from '../../domain/models/stashIndex';
import { useInventoryStore } from '../../store/services';
import { useCatalog } from '../catalog/useCatalog';

export function useStashIndex(): StashIndex {
  const catalog = useCatalog();
  return useInventoryStore(state => selectStashIndex(catalog, state.inventory));
}
