import { uniq } from 'es-toolkit';

import { lookUpComponents } from './componentPaints';
import type { PaintLookup } from './stashIndex';
import type { Paint } from '../catalog/paint';
import type { Model } from '../inventory/model';
import { getComponentKey } from '../inventory/paintRequirement';

/** Returns the models that name any variant of paint, accept it as a substitute or by standard. */
export type ModelsByPaint = (paint: Paint) => Model[];

export function indexModelsByPaint(models: readonly Model[], getPaint: PaintLookup): ModelsByPaint {
  // The keys are variant group ids and standards.
  const modelsByKey = new Map<string, Model[]>();

  function addModel(key: string, model: Model): void {
    const indexedModels = modelsByKey.get(key);
    if (indexedModels) indexedModels.push(model);
    else modelsByKey.set(key, [model]);
  }

  for (const model of models) {
    for (const { component, paints, substitute } of lookUpComponents(
      model.requirements,
      getPaint,
    )) {
      for (const paint of paints) addModel(paint.variantGroupId, model);
      if (component.paintIds.length === 0) addModel(getComponentKey(component), model);
      if (substitute) addModel(substitute.variantGroupId, model);
    }
  }

  return paint =>
    uniq([paint.variantGroupId, ...paint.standards].flatMap(key => modelsByKey.get(key) ?? []));
}
