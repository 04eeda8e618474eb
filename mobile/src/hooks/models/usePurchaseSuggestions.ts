import { useCallback } from 'react';

import { useModels } from './useModels';
import { type PurchaseSuggestion, suggestPurchases } from '../../domain/models/suggestPurchases';
import { useFreezableValue } from '../inventory/useRowFreeze';
import { useStashIndex } from '../inventory/useStashIndex';
import { useSlicedTask } from '../tasks/useSlicedTask';

const MAX_SUGGESTION_COUNT = 5;

export function usePurchaseSuggestions(): PurchaseSuggestion[] {
  const models = useModels();
  const stash = useFreezableValue(useStashIndex());
  const createTask = useCallback(
    () => suggestPurchases(models, stash, MAX_SUGGESTION_COUNT),
    [models, stash],
  );
  return useSlicedTask(createTask) ?? [];
}
