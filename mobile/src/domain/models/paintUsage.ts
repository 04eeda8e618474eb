import { uniq } from 'es-toolkit';

import type { PaintLookup } from './stashIndex';
import type { Paint } from '../catalog/paint';
import type { Model } from '../inventory/model';

/** Returns the models that name any variant of paint, accept it as a substitute or by standard. */
export type ModelsByPaint = (paint: Paint) => Model[];

export function indexModelsByPaint(models: readonly Model[], getPaint: PaintLookup): ModelsByPaint {
  // The keys are variant group ids and standards.
  const modelsByKey = new Map<string, Model[]>();

  function addModel(key: string | null | undefined, model: Model): void {
    if (!key) return;
    const indexedModels = modelsByKey.get(key);
    if (indexedModels) indexedModels.push(model);
    else modelsByKey.set(key, [model]);
  }

  for (const model of models) {
    for (const { components } of model.requirements) {
      for (const { paintIds, standard, substitutePaintId } of components) {
        for (const paintId of paintIds) addModel(getPaint(paintId)?.variantGroupId, model);
        if (paintIds.length === 0) addModel(standard, model);
        if (substitutePaintId) addModel(getPaint(substitutePaintId)?.variantGroupId, model);
      }
    }
  }

  return paint =>
    uniq([paint.variantGroupId, ...paint.standards].flatMap(key => modelsByKey.get(key) ?? []));
}
