import type { Model } from '../../domain/inventory/model';
import { getModel, getModels } from '../../domain/inventory/selectors';
import { useInventoryStore } from '../../store/services';

export function useModels(): readonly Model[] {
  return useInventoryStore(state => getModels(state.inventory));
}

export function useModel(modelId: string | undefined): Model | undefined {
  return useInventoryStore(state => (modelId ? getModel(state.inventory, modelId) : undefined));
}
