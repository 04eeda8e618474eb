import { mapValues } from 'es-toolkit';

import { hasMissingPaint, isActiveModel } from './readiness';
import type { StashIndex } from './stashIndex';
import type { Model, ModelStatus } from '../inventory/model';
import type { SavedSearch } from '../inventory/savedSearch';
import { memoizeByReference } from '../memoizeByReference';
import { splitWords } from '../search/normalize';
import type { Shop } from '../shops/shop';

export type ModelFilter = Omit<SavedSearch, 'id' | 'name'>;

export const EMPTY_MODEL_FILTER: ModelFilter = {
  query: '',
  statuses: [],
  shopId: null,
  isReadyOnly: false,
};

interface ModelSearchContext {
  stash: StashIndex;
  statusLabels: Record<ModelStatus, string>;
  shopsById: Record<string, Shop>;
}

export function getSavedFilter({ id, name, ...filter }: SavedSearch): ModelFilter {
  return filter;
}

/** Without spaces and punctuation, "bf109" matches "Bf 109" and "f-16" matches "F16". */
function compactText(text: string): string {
  return splitWords(text).join('');
}

const getShopText = memoizeByReference((shop: Shop) => compactText(shop.name));
const getModelText = memoizeByReference((model: Model) => {
  const scale = model.scaleDenominator === null ? null : `1/${model.scaleDenominator}`;
  return compactText(
    [scale, model.name, model.maker, model.kitNumber, model.purchaseSource].join(' '),
  );
});

function isReadyToPaint(model: Model, stash: StashIndex): boolean {
  return (
    isActiveModel(model) &&
    model.requirements.length > 0 &&
    !hasMissingPaint(model.requirements, stash)
  );
}

/** Each term of the query must match the name, maker, kit number, scale, status or shop. */
export function filterModels(
  models: readonly Model[],
  { query, statuses, shopId, isReadyOnly }: ModelFilter,
  { stash, statusLabels, shopsById }: ModelSearchContext,
): readonly Model[] {
  const terms = query.split(/\s+/).map(compactText).filter(Boolean);
  const statusTexts = mapValues(statusLabels, compactText);

  let matches = models;
  if (statuses.length > 0) matches = matches.filter(model => statuses.includes(model.status));
  if (shopId !== null) matches = matches.filter(model => model.shop?.id === shopId);
  for (const term of terms) {
    const matchesStatus = mapValues(statusTexts, statusText => statusText.includes(term));
    matches = matches.filter(
      model =>
        matchesStatus[model.status] ||
        getModelText(model).includes(term) ||
        (model.shop !== null && getShopText(shopsById[model.shop.id] ?? model.shop).includes(term)),
    );
  }
  return isReadyOnly ? matches.filter(model => isReadyToPaint(model, stash)) : matches;
}
