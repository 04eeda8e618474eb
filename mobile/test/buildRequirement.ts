import { buildCatalog } from './buildCatalog';
import { buildInventory, buildOwnEdit, buildToBuyEdit } from './buildInventory';
import type { Paint } from '../src/domain/catalog/paint';
import {
  createComponent,
  getComponentKey,
  type PaintRequirement,
  type RequirementComponent,
} from '../src/domain/inventory/paintRequirement';
import { createStashIndex, type StashIndex } from '../src/domain/models/stashIndex';

/** Each argument is one component: a paint, or the fields of a component. */
export function buildRequirement(
  ...entries: (Paint | Partial<RequirementComponent>)[]
): PaintRequirement {
  const components = entries.map(entry =>
    createComponent('id' in entry ? { paintIds: [entry.id] } : entry),
  );
  return { id: components.map(getComponentKey).join('+'), usage: null, components };
}

export function buildStashIndex(
  catalogPaints: Paint[],
  { owned = [], toBuy = [] }: { owned?: Paint[]; toBuy?: Paint[] } = {},
): StashIndex {
  const catalog = buildCatalog(catalogPaints);
  const inventory = buildInventory(
    buildOwnEdit(...owned.map(paint => paint.id)),
    buildToBuyEdit(...toBuy.map(paint => paint.id)),
  );
  return createStashIndex(catalog, inventory);
}
