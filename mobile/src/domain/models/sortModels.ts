import { getMissingComponents, isActiveModel } from './readiness';
import type { StashIndex } from './stashIndex';
import type { Model } from '../inventory/model';
import { memoizeByReference } from '../memoizeByReference';
import { padNumbers } from '../padNumbers';
import { normalizeText } from '../paintText/normalize';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export const MODEL_SORT_ORDERS = ['updated', 'created', 'name', 'scale', 'fewestMissing'] as const;
type ModelSortOrder = (typeof MODEL_SORT_ORDERS)[number];

type MissingCountByModelId = Record<string, number>;
type SortKey = string | number;
type SortKeyGetter = (model: Model, missingCounts: MissingCountByModelId) => SortKey;

const getNameKey = memoizeByReference((model: Model) => padNumbers(normalizeText(model.name)));

const SORT_KEY_GETTERS: Record<ModelSortOrder, SortKeyGetter> = {
  updated: model => -Date.parse(model.updatedAt),
  created: model => -Date.parse(model.createdAt),
  name: getNameKey,
  scale: model => model.scaleDenominator ?? Infinity,
  fewestMissing: (model, missingCounts) => missingCounts[model.id] ?? Infinity,
};

/** Omits the models that need no paint, so that they sort last. */
export function* countMissingPaints(
  models: readonly Model[],
  stash: StashIndex,
): SlicedTask<MissingCountByModelId> {
  const missingCounts: MissingCountByModelId = {};
  for (const [index, model] of models.entries()) {
    if (!isActiveModel(model) || model.requirements.length === 0) continue;
    missingCounts[model.id] = getMissingComponents(model.requirements, stash).length;
    yield index / models.length;
  }
  return missingCounts;
}

function compareKeys(first: SortKey, second: SortKey): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function sortModels(
  models: readonly Model[],
  sortOrder: ModelSortOrder,
  missingCounts: MissingCountByModelId = {},
): Model[] {
  const getSortKey = SORT_KEY_GETTERS[sortOrder];
  return models
    .map(model => ({ model, key: getSortKey(model, missingCounts) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({ model }) => model);
}
