import { useEffect, useState } from 'react';

import type { Paint } from '../../../domain/catalog/paint';
import { convertHexToLab } from '../../../domain/color/convertColor';
import type { MixRecipe } from '../../../domain/mix/recipe';
import { searchMixes } from '../../../domain/mix/searchMixes';
import { runInTimeSlices } from '../../../domain/scheduling/runInTimeSlices';

/** Returns undefined until the first search for targetHex ends. */
export function useMixRecipes(
  paints: readonly Paint[],
  targetHex: string,
): MixRecipe[] | undefined {
  const [result, setResult] = useState<{ targetHex: string; recipes: MixRecipe[] }>();

  useEffect(() => {
    const controller = new AbortController();
    const search = searchMixes(paints, convertHexToLab(targetHex));
    void runInTimeSlices(search, { signal: controller.signal }).then(
      recipes => recipes && setResult({ targetHex, recipes }),
    );
    return () => controller.abort();
  }, [paints, targetHex]);

  return result?.targetHex === targetHex ? result.recipes : undefined;
}
