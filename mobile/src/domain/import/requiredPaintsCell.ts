import { noop, uniq } from 'es-toolkit';
import { z } from 'zod';

import { customPaintSchema } from '../inventory/customPaint';
import type { Inventory } from '../inventory/inventory';
import {
  getRequiredPaintIds,
  paintRequirementSchema,
  type PaintRequirement,
} from '../inventory/paintRequirement';
import { parseStoredJson } from '../parseStoredJson';

/** Independent of the inventory's format, so that a file exported by any release can be imported. */
const CELL_FORMAT_VERSION = 1;

/** A model's required paints as one CSV cell, with the custom paints that they reference. */
const requiredPaintsSchema = z.object({
  formatVersion: z.literal(CELL_FORMAT_VERSION),
  requirements: z.array(paintRequirementSchema),
  customPaints: z.array(customPaintSchema),
});
export type RequiredPaints = z.infer<typeof requiredPaintsSchema>;

export function formatRequiredPaints(
  requirements: PaintRequirement[],
  customPaintsById: Inventory['customPaints'],
): string | null {
  if (requirements.length === 0) return null;
  const paintIds = getRequiredPaintIds(requirements);
  const customPaints = uniq(paintIds).flatMap(paintId => customPaintsById[paintId] ?? []);
  return JSON.stringify({ formatVersion: CELL_FORMAT_VERSION, requirements, customPaints });
}

/** Returns null for any other cell, such as free text from another app. */
export function parseRequiredPaints(cell: string): RequiredPaints | null {
  return parseStoredJson(requiredPaintsSchema, cell, noop);
}
