import { createCustomPaintResolver, type CustomPaintResolver } from './createCustomPaintResolver';
import type { ModelAnswers } from './modelReview';
import type { ModelEntry } from './parsing/readModelEntries';
import type { RequiredPaints } from './requiredPaintsCell';
import type { InventoryEdit } from '../inventory/applyEdit';
import type { Inventory } from '../inventory/inventory';
import { mapComponents, type PaintRequirement } from '../inventory/paintRequirement';
import type { Shop } from '../shops/shop';

interface ModelImportTarget {
  inventory: Inventory;
  shopsById: Readonly<Record<string, Shop>>;
}

/** Replaces the exported ids of custom paints with their ids in the target inventory. */
function resolveRequirements(
  { requirements, customPaints }: RequiredPaints,
  resolver: CustomPaintResolver,
): PaintRequirement[] {
  function resolvePaintId(paintId: string): string {
    const customPaint = customPaints.find(paint => paint.id === paintId);
    return customPaint ? resolver.resolveId(customPaint) : paintId;
  }
  return mapComponents(requirements, component => ({
    ...component,
    paintIds: component.paintIds.map(resolvePaintId),
    substitutePaintId: component.substitutePaintId && resolvePaintId(component.substitutePaintId),
  }));
}

/** Returns edits that are to be dispatched together, so that one Undo reverts them. */
export function planModelImport(
  newEntries: readonly ModelEntry[],
  { defaultStatus, dateOrder }: ModelAnswers,
  { inventory, shopsById }: ModelImportTarget,
  createId: () => string,
): InventoryEdit[] {
  const resolver = createCustomPaintResolver(inventory, createId);
  const models = newEntries.map(entry => {
    const { fields, requiredPaints, purchaseDateByOrder: dates } = entry;
    const shop = shopsById[entry.shopId ?? ''] ?? null;
    return {
      ...fields,
      id: createId(),
      status: entry.status ?? defaultStatus,
      shop,
      // The export writes the name of a listed shop into the same column.
      purchaseSource: fields.purchaseSource === shop?.name ? null : fields.purchaseSource,
      purchaseDate: (dateOrder && dates[dateOrder]) ?? dates.dayFirst ?? dates.monthFirst,
      requirements: requiredPaints ? resolveRequirements(requiredPaints, resolver) : [],
    };
  });
  return [
    { type: 'saveCustomPaints', paints: resolver.newPaints },
    { type: 'createModels', models },
  ];
}
