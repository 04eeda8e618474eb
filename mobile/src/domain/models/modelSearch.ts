import { mapValues } from 'es-toolkit';

import { getReadiness, isActiveModel } from './readiness';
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

/** Without spaces and punctuation, "bf109" matches "Bf 109" and "f-16" matches "F16". */
function compactText(text: string | null): string {
  return text ? splitWords(text).join('') : '';
}

const getShopText = memoizeByReference((shop: Shop) => compactText(shop.name));
const getModelText = memoizeByReference((model: Model) => {
  const scale = model.scaleDenominator === null ? null : `1/${model.scaleDenominator}`;
  return [model.name, model.maker, model.kitNumber, scale, model.purchaseSource]
    .map(compactText)
    .join(' ');
});

function isReadyToPaint(model: Model, stash: StashIndex): boolean {
  return (
    isActiveModel(model) &&
    model.requirements.length > 0 &&
    getReadiness(model.requirements, stash).missingComponents.length === 0
  );
}

/** Each term of the query must match the name, maker, kit number, scale, status or shop. */
export function filterModels(
  models: readonly Model[],
  { query, statuses, shopId, isReadyOnly }: ModelFilter,
  { stash, statusLabels, shopsById }: ModelSearchContext,
): Model[] {
  const terms = query.split(/\s+/).map(compactText).filter(Boolean);
  const statusTexts = mapValues(statusLabels, compactText);

  const matchesTerm = (model: Model, term: string): boolean =>
    getModelText(model).includes(term) ||
    statusTexts[model.status].includes(term) ||
    (model.shop !== null && getShopText(shopsById[model.shop.id] ?? model.shop).includes(term));

  return models.filter(
    model =>
      (statuses.length === 0 || statuses.includes(model.status)) &&
      (shopId === null || model.shop?.id === shopId) &&
      terms.every(term => matchesTerm(model, term)) &&
      (!isReadyOnly || isReadyToPaint(model, stash)),
  );
}
