import { uniq } from 'es-toolkit';

import type { Paint } from '../catalog/paint';

/** Different binders curdle, and different makers' formulas of one binder can. */
export function getMixWarning(paints: readonly Paint[]): 'binders' | 'makers' | null {
  if (uniq(paints.flatMap(paint => paint.binder ?? [])).length > 1) return 'binders';
  return uniq(paints.map(paint => paint.brand.id)).length > 1 ? 'makers' : null;
}
