import { getMissingComponents, isActiveModel } from './readiness';
import type { StashIndex } from './stashIndex';
import type { Paint } from '../catalog/paint';
import { isWishlistKit, type Model } from '../inventory/model';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export interface PurchaseSuggestion {
  paint: Paint;
  /** The planned and building models that lack paint, without those on the wishlist. */
  models: Model[];
  /** The entries of models that lack nothing else, apart from paints already on To-buy. */
  completedModels: Model[];
  /** The sum over models of paint's share of their missing paints. */
  completionScore: number;
}

function compareSuggestions(first: PurchaseSuggestion, second: PurchaseSuggestion): number {
  return (
    second.completedModels.length - first.completedModels.length ||
    second.completionScore - first.completionScore
  );
}

/** Equal to sorting and slicing, without sorting thousands of suggestions. */
function selectBest(
  suggestions: PurchaseSuggestion[],
  maxResultCount: number,
): PurchaseSuggestion[] {
  let best: PurchaseSuggestion[] = [];
  for (const suggestion of suggestions) {
    const lastResult = best[maxResultCount - 1];
    if (lastResult && compareSuggestions(lastResult, suggestion) <= 0) continue;
    best = [...best, suggestion].sort(compareSuggestions).slice(0, maxResultCount);
  }
  return best;
}

/** Ranks the missing paints that are not on To-buy by the number of models that they complete. */
export function* suggestPurchases(
  models: readonly Model[],
  stash: StashIndex,
  maxResultCount: number,
): SlicedTask<PurchaseSuggestion[]> {
  const activeModels = models.filter(model => isActiveModel(model) && !isWishlistKit(model));
  const suggestionByGroupId = new Map<string, PurchaseSuggestion>();

  for (const [index, model] of activeModels.entries()) {
    yield index / activeModels.length;
    const unlistedComponents = getMissingComponents(model.requirements, stash).filter(
      ({ paint }) => !paint || !stash.isOnToBuy(paint),
    );
    for (const { paint } of unlistedComponents) {
      if (!paint) continue;
      let suggestion = suggestionByGroupId.get(paint.variantGroupId);
      if (!suggestion) {
        suggestion = { paint, models: [], completedModels: [], completionScore: 0 };
        suggestionByGroupId.set(paint.variantGroupId, suggestion);
      }
      suggestion.models.push(model);
      suggestion.completionScore += 1 / unlistedComponents.length;
      if (unlistedComponents.length === 1) suggestion.completedModels.push(model);
    }
  }

  return selectBest(Array.from(suggestionByGroupId.values()), maxResultCount);
}
