import { useCallback } from 'react';

import type { Paint } from '../../../domain/catalog/paint';
import { convertHexToLab } from '../../../domain/color/convertColor';
import type { MixRecipe } from '../../../domain/mix/recipe';
import { searchMixes } from '../../../domain/mix/searchMixes';
import type { SlicedTask } from '../../../domain/scheduling/runInTimeSlices';
import { useSlicedTask } from '../../../hooks/tasks/useSlicedTask';

function* searchTargetRecipes(
  paints: readonly Paint[],
  targetHex: string,
): SlicedTask<{ targetHex: string; recipes: MixRecipe[] }> {
  const recipes = yield* searchMixes(paints, convertHexToLab(targetHex));
  return { targetHex, recipes };
}

/** Returns undefined until the first search for targetHex ends. */
export function useMixRecipes(
  paints: readonly Paint[],
  targetHex: string,
): MixRecipe[] | undefined {
  const result = useSlicedTask(
    useCallback(() => searchTargetRecipes(paints, targetHex), [paints, targetHex]),
  );
  return result?.targetHex === targetHex ? result.recipes : undefined;
}
