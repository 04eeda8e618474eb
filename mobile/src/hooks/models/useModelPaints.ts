import { uniq } from 'es-toolkit';
import { useMemo } from 'react';

import { useModel } from './useModels';
import type { Paint } from '../../domain/catalog/paint';
import { getPaintsInUse, getReadiness } from '../../domain/models/readiness';
import { useStashIndex } from '../inventory/useStashIndex';

export function useModelPaints(modelId: string | undefined): readonly Paint[] {
  const requirements = useModel(modelId)?.requirements;
  const stash = useStashIndex();
  return useMemo(
    () => uniq(getPaintsInUse(getReadiness(requirements ?? [], stash))),
    [requirements, stash],
  );
}
