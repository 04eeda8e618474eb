import { useMemo } from 'react';

import { useOwnership } from './useOwnership';
import { createStashIndex, type StashIndex } from '../../domain/models/stashIndex';
import { useCatalog } from '../catalog/useCatalog';
import { useGetPaint, useStashPaints } from '../catalog/usePaints';

/** Each call indexes the whole stash, so call it once in a screen and pass the result to its rows. */
export function useStashIndex(): StashIndex {
  const catalog = useCatalog();
  const getPaint = useGetPaint();
  const stashPaints = useStashPaints();
  const ownership = useOwnership();
  return useMemo(
    () => createStashIndex({ catalog, getPaint, stashPaints, ownership }),
    [catalog, getPaint, stashPaints, ownership],
  );
}
