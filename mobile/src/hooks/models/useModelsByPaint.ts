import { useCallback } from 'react';

import { useModels } from './useModels';
import { memoizeByReferencePair } from '../../domain/memoizeByReference';
import { indexModelsByPaint, type ModelsByPaint } from '../../domain/models/paintUsage';
import { findModelsMissingPaint } from '../../domain/models/substituteChoice';
import { useGetPaint } from '../catalog/usePaints';
import { useFreezableValue } from '../inventory/useRowFreeze';
import { useStashIndex } from '../inventory/useStashIndex';

/** Cached outside the hook, so that all rows of a list share one index. */
const getModelsByPaint = memoizeByReferencePair(indexModelsByPaint);

export function useModelsUsingPaint(): ModelsByPaint {
  const models = useModels();
  const getPaint = useGetPaint();
  return getModelsByPaint(models, getPaint);
}

/** Limits useModelsUsingPaint to the models that still lack the paint. Follows useFreezeRows. */
export function useModelsNeedingPaint(): ModelsByPaint {
  const getModelsUsingPaint = useModelsUsingPaint();
  const stash = useFreezableValue(useStashIndex());
  return useCallback(
    paint => findModelsMissingPaint(getModelsUsingPaint(paint), paint, stash),
    [getModelsUsingPaint, stash],
  );
}
