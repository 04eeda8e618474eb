import { mapValues, memoize } from 'es-toolkit';

import { hasMissingPaint, isActiveModel } from './readiness';
import type { StashIndex } from './stashIndex';
import type { Model, ModelStatus } from '../inventory/model';
import type { SavedSearch } from '../inventory/savedSearch';
import { memoizeByReference } from '../memoizeByReference';
import { compactText, splitWords } from '../paintText/normalize';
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

const SCALE_TERM = /\b1[/:](\d+)/;

export function getSavedFilter({ id, name, ...filter }: SavedSearch): ModelFilter {
  return filter;
}

const getLabelWords = memoize(splitWords);
const getShopText = memoizeByReference((shop: Shop) => compactText(shop.name));
const getSearchEntry = memoizeByReference((model: Model) => {
  const { scaleDenominator, name, maker, kitNumber, purchaseSource } = model;
  const text = compactText([scaleDenominator, name, maker, kitNumber, purchaseSource].join(' '));
  return { model, text };
});
const getSearchEntries = memoizeByReference((models: readonly Model[]) =>
  models.map(getSearchEntry),
);

function isReadyToPaint(model: Model, stash: StashIndex): boolean {
  return (
    isActiveModel(model) &&
    model.requirements.length > 0 &&
    !hasMissingPaint(model.requirements, stash)
  );
}

function findModelsWithTerms(
  models: readonly Model[],
  terms: readonly string[],
  { statusLabels, shopsById }: ModelSearchContext,
): readonly Model[] {
  if (terms.length === 0) return models;
  let entries = getSearchEntries(models);
  for (const term of terms) {
    const matchesStatus = mapValues(statusLabels, label =>
      getLabelWords(label).some(word => word.startsWith(term)),
    );
    entries = entries.filter(
      ({ model, text }) =>
        matchesStatus[model.status] ||
        text.includes(term) ||
        (model.shop !== null && getShopText(shopsById[model.shop.id] ?? model.shop).includes(term)),
    );
  }
  return entries.map(entry => entry.model);
}

/** Each term of the query must match the name, maker, kit number, scale, status or shop. */
export function filterModels(
  models: readonly Model[],
  { query, statuses, shopId, isReadyOnly }: ModelFilter,
  context: ModelSearchContext,
): readonly Model[] {
  const scaleText = SCALE_TERM.exec(query)?.[1];
  const terms = query.replace(SCALE_TERM, '').split(/\s+/).map(compactText).filter(Boolean);

  let matches = findModelsWithTerms(models, terms, context);
  if (statuses.length > 0) matches = matches.filter(model => statuses.includes(model.status));
  if (shopId !== null) matches = matches.filter(model => model.shop?.id === shopId);
  if (scaleText) matches = matches.filter(model => model.scaleDenominator === Number(scaleText));
  return isReadyOnly ? matches.filter(model => isReadyToPaint(model, context.stash)) : matches;
}
