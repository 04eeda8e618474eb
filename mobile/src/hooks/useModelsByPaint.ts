import { useCallback, useMemo } from 'react';

import { useModels } from './useModels';
import { useGetPaint } from './usePaints';
import { indexModelsByPaint, type ModelsByPaint } from '../domain/models/paintUsage';
import { isActiveModel } from '../domain/models/readiness';

export function useModelsUsingPaint(): ModelsByPaint {
  const models = useModels();
  const getPaint = useGetPaint();
  return useMemo(() => indexModelsByPaint(models, getPaint), [models, getPaint]);
}

/** Limits useModelsUsingPaint to planned and building models. */
export function useModelsNeedingPaint(): ModelsByPaint {
  const getModelsUsingPaint = useModelsUsingPaint();
  return useCallback(
    paint => getModelsUsingPaint(paint).filter(isActiveModel),
    [getModelsUsingPaint],
  );
}
