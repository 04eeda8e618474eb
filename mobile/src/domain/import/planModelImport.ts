import { createCustomPaintResolver, type CustomPaintResolver } from './createCustomPaintResolver';
import type { ModelAnswers, ModelRow } from './modelReview';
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

function planStatusUpdate({ model, status, outcome }: ModelRow): InventoryEdit[] {
  if (outcome !== 'updated' || !model) return [];
  return [
    {
      type: 'updateModel',
      modelId: model.id,
      changes: { status },
      previous: { status: model.status },
    },
  ];
}

/** Returns edits that are to be dispatched together, so that one Undo reverts them. */
export function planModelImport(
  rows: readonly ModelRow[],
  { dateOrder }: ModelAnswers,
  { inventory, shopsById }: ModelImportTarget,
  createId: () => string,
): InventoryEdit[] {
  const resolver = createCustomPaintResolver(inventory, createId);
  const newRows = rows.filter(row => row.outcome === 'new');
  const models = newRows.map(({ entry, status }) => {
    const { fields, requiredPaints, purchaseDateByOrder: dates } = entry;
    const shop = shopsById[entry.shopId ?? ''] ?? null;
    return {
      ...fields,
      id: createId(),
      status,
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
    ...rows.flatMap(planStatusUpdate),
  ];
}
