import { useMemo } from 'react';

import { useModels } from './useModels';
import { useStashIndex } from './useStashIndex';
import { type PurchaseSuggestion, suggestPurchases } from '../domain/models/suggestPurchases';

const MAX_SUGGESTION_COUNT = 5;

export function usePurchaseSuggestions(): PurchaseSuggestion[] {
  const models = useModels();
  const stash = useStashIndex();
  return useMemo(() => suggestPurchases(models, stash, MAX_SUGGESTION_COUNT), [models, stash]);
}
