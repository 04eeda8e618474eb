import { useCallback } from 'react';

import { useModels } from './useModels';
import { memoizeByReferencePair } from '../../domain/memoizeByReference';
import { indexModelsByPaint, type ModelsByPaint } from '../../domain/models/paintUsage';
import { isActiveModel } from '../../domain/models/readiness';
import { useGetPaint } from '../catalog/usePaints';

/** Cached outside the hook, so that all rows of a list share one index. */
const getModelsByPaint = memoizeByReferencePair(indexModelsByPaint);

export function useModelsUsingPaint(): ModelsByPaint {
  const models = useModels();
  const getPaint = useGetPaint();
  return getModelsByPaint(models, getPaint);
}

/** Limits useModelsUsingPaint to planned and building models. */
export function useModelsNeedingPaint(): ModelsByPaint {
  const getModelsUsingPaint = useModelsUsingPaint();
  return useCallback(
    paint => getModelsUsingPaint(paint).filter(isActiveModel),
    [getModelsUsingPaint],
  );
}
