import { useCallback, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Model } from '../../../domain/inventory/model';
import { filterModels, type ModelFilter } from '../../../domain/models/modelSearch';
import { countMissingPaints, sortModels } from '../../../domain/models/sortModels';
import type { StashIndex } from '../../../domain/models/stashIndex';
import { useModels } from '../../../hooks/models/useModels';
import { useSlicedTask } from '../../../hooks/tasks/useSlicedTask';
import { useShopStore } from '../../../store/services';
import { useModelView } from '../../../store/viewStores';

interface ModelResults {
  models: Model[];
  /** The number of matches that the disposed toggle hides. */
  hiddenCount: number;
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

  return useMemo(() => {
    const statusLabels = t('models.status', { returnObjects: true });
    const matches = filterModels(sortedModels, deferredFilter, { stash, statusLabels, shopsById });
    const includesDisposed = isDisposedShown || deferredFilter.statuses.includes('disposed');
    const models = matches.filter(model => includesDisposed || model.status !== 'disposed');
    return { models, hiddenCount: matches.length - models.length };
  }, [t, sortedModels, deferredFilter, stash, shopsById, isDisposedShown]);
}
