import { useCallback } from 'react';

import type { PaintRequirement } from '../../domain/inventory/paintRequirement';
import { getMissingComponents } from '../../domain/models/readiness';
import type { StashIndex } from '../../domain/models/stashIndex';
import { hasSubstitute } from '../../domain/models/substitutes';
import type { SlicedTask } from '../../domain/scheduling/runInTimeSlices';
import { useSlicedTask } from '../tasks/useSlicedTask';

function* countSubstitutable(
  requirements: readonly PaintRequirement[],
  stash: StashIndex,
): SlicedTask<{ substituteCount: number; toBuyCount: number }> {
  const missingComponents = getMissingComponents(requirements, stash);
  let substituteCount = 0;
  for (const [index, missing] of missingComponents.entries()) {
    yield index / missingComponents.length;
    if (hasSubstitute(missing, stash)) substituteCount += 1;
  }
  return { substituteCount, toBuyCount: missingComponents.length - substituteCount };
}

/** Counts the missing paints with and without an owned equivalent. requirements must be stable. */
export function useSubstituteCounts(
  requirements: readonly PaintRequirement[],
  stash: StashIndex,
): { substituteCount: number; toBuyCount: number } | undefined {
  return useSlicedTask(
    useCallback(() => countSubstitutable(requirements, stash), [requirements, stash]),
  );
}
