import { useCallback } from 'react';

import { useModels } from './useModels';
import type { Model } from '../../domain/inventory/model';
import { memoizeByReference } from '../../domain/memoizeByReference';
import { indexModelsByPaint, type ModelsByPaint } from '../../domain/models/paintUsage';
import { isActiveModel } from '../../domain/models/readiness';
import type { PaintLookup } from '../../domain/models/stashIndex';
import { useGetPaint } from '../catalog/usePaints';

/** Cached outside the hook, so that all rows of a list share one index. */
const getModelsByPaint = memoizeByReference((getPaint: PaintLookup) =>
  memoizeByReference((models: readonly Model[]) => indexModelsByPaint(models, getPaint)),
);

export function useModelsUsingPaint(): ModelsByPaint {
  const models = useModels();
  const getPaint = useGetPaint();
  return getModelsByPaint(getPaint)(models);
}

/** Limits useModelsUsingPaint to planned and building models. */
export function useModelsNeedingPaint(): ModelsByPaint {
  const getModelsUsingPaint = useModelsUsingPaint();
  return useCallback(
    paint => getModelsUsingPaint(paint).filter(isActiveModel),
    [getModelsUsingPaint],
  );
}
