import { getMissingComponents, isActiveModel } from './readiness';
import type { StashIndex } from './stashIndex';
import type { Model } from '../inventory/model';
import { memoizeByReference } from '../memoizeByReference';
import { normalizeText } from '../search/normalize';

export const MODEL_SORT_ORDERS = ['updated', 'created', 'name', 'scale', 'fewestMissing'] as const;
type ModelSortOrder = (typeof MODEL_SORT_ORDERS)[number];

type SortKeyGetter = (model: Model, stash: StashIndex) => string | number;

/** Numbers are zero-padded, so that F-4 sorts before F-16. */
const getNameKey = memoizeByReference((model: Model) =>
  normalizeText(model.name).replace(/\d+/g, digits => digits.padStart(6, '0')),
);

const SORT_KEY_GETTERS: Record<ModelSortOrder, SortKeyGetter> = {
  updated: model => -Date.parse(model.updatedAt),
  created: model => -Date.parse(model.createdAt),
  name: getNameKey,
  scale: model => model.scaleDenominator ?? Infinity,
  fewestMissing: (model, stash) =>
    isActiveModel(model) && model.requirements.length > 0
      ? getMissingComponents(model.requirements, stash).length
      : Infinity,
};

export function sortModels(
  models: readonly Model[],
  sortOrder: ModelSortOrder,
  stash: StashIndex,
): Model[] {
  const getSortKey = SORT_KEY_GETTERS[sortOrder];
  return models
    .map(model => ({ model, key: getSortKey(model, stash) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ model }) => model);
}
