import type { Model } from '../../domain/inventory/model';
import { getModels } from '../../domain/inventory/selectors';
import { useInventoryStore } from '../../store/services';

export function useModels(): readonly Model[] {
  return useInventoryStore(state => getModels(state.inventory));
}

/** Also returns a deleted model, so that a screen that is open on it keeps the user's input. */
export function useModel(modelId: string | undefined): Model | undefined {
  return useInventoryStore(state => (modelId ? state.inventory.models[modelId] : undefined));
}
