import { useCallback, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Model } from '../../../domain/inventory/model';
import { getDiaryEntries } from '../../../domain/inventory/selectors';
import type { ContentLine, ContentSource } from '../../../domain/models/modelContent';
import {
  filterModels,
  findMatchingLine,
  indexContent,
  type ModelFilter,
} from '../../../domain/models/modelSearch';
import { countMissingPaints, sortModels } from '../../../domain/models/sortModels';
import type { StashIndex } from '../../../domain/models/stashIndex';
import { useModels } from '../../../hooks/models/useModels';
import { useSlicedTask } from '../../../hooks/tasks/useSlicedTask';
import { useInventoryStore, useShopStore } from '../../../store/services';
import { useModelView } from '../../../store/viewStores';

interface ModelResults {
  models: Model[];
  /** The number of matches that the disposed toggle hides. */
  hiddenCount: number;
  /** True while a query may still gain matches, because the content is not indexed yet. */
  isIncomplete: boolean;
  getMatchingLine: (model: Model) => ContentLine | undefined;
}

function useContentSource({ getPaint }: StashIndex): ContentSource {
  const diaryEntries = useInventoryStore(state => state.inventory.diaryEntries);
  return useMemo(
    () => ({ getPaint, getDiaryEntries: modelId => getDiaryEntries({ diaryEntries }, modelId) }),
    [getPaint, diaryEntries],
  );
}

export function useModelResults(filter: ModelFilter, stash: StashIndex): ModelResults {
  const { t } = useTranslation();
  const allModels = useModels();
  const shopsById = useShopStore(state => state.shopsById);
  const [{ sortOrder, isDisposedShown }] = useModelView();
  const deferredFilter = useDeferredValue(filter);
  const missingCounts = useSlicedTask(
    useCallback(
      () => countMissingPaints(sortOrder === 'fewestMissing' ? allModels : [], stash),
      [allModels, sortOrder, stash],
    ),
  );
  const sortedModels = useMemo(
    () => sortModels(allModels, sortOrder, missingCounts),
    [allModels, sortOrder, missingCounts],
  );
  const source = useContentSource(stash);
  const contentByModelId = useSlicedTask(
    useCallback(() => indexContent(allModels, source), [allModels, source]),
  );

  return useMemo(() => {
    const statusLabels = t('models.status', { returnObjects: true });
    const context = {
      ...source,
      stash,
      statusLabels,
      shopsById,
      contentByModelId: contentByModelId ?? {},
    };
    const matches = filterModels(sortedModels, deferredFilter, context);
    const includesDisposed = isDisposedShown || deferredFilter.statuses.includes('disposed');
    const models = matches.filter(model => includesDisposed || model.status !== 'disposed');
    return {
      models,
      hiddenCount: matches.length - models.length,
      isIncomplete: deferredFilter.query !== '' && !contentByModelId,
      getMatchingLine: model => findMatchingLine(model, deferredFilter.query, context),
    };
  }, [
    t,
    sortedModels,
    deferredFilter,
    stash,
    shopsById,
    isDisposedShown,
    source,
    contentByModelId,
  ]);
}
