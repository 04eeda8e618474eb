import { useDeferredValue, useMemo } from 'react';

import { useModels } from './useModels';
import { useStashIndex } from './useStashIndex';
import { type PurchaseSuggestion, suggestPurchases } from '../domain/models/suggestPurchases';

const MAX_SUGGESTION_COUNT = 5;

export function usePurchaseSuggestions(): PurchaseSuggestion[] {
  const models = useModels();
  // Deferred, so that checking off a paint renders before every model is evaluated again.
  const stash = useDeferredValue(useStashIndex());
  return useMemo(() => suggestPurchases(models, stash, MAX_SUGGESTION_COUNT), [models, stash]);
}
