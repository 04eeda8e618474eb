import { buildCatalog } from './buildCatalog';
import { buildInventory, buildOwnEdit } from './buildInventory';
import type { Paint } from '../src/domain/catalog/paint';
import {
  createComponent,
  getComponentKey,
  type PaintRequirement,
  type RequirementComponent,
} from '../src/domain/inventory/paintRequirement';
import { createStashIndex, type StashIndex } from '../src/domain/models/stashIndex';
import { selectOwnership } from '../src/domain/ownership/ownership';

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
  const inventory = buildInventory(buildOwnEdit(...owned.map(paint => paint.id)), {
    type: 'setPaintsToBuy',
    paintIds: toBuy.map(paint => paint.id),
    toBuy: true,
  });
  return createStashIndex({
    catalog,
    getPaint: catalog.getPaint,
    stashPaints: owned,
    ownership: selectOwnership(catalog, inventory),
  });
}
