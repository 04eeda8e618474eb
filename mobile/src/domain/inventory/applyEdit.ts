import { z } from 'zod';

import { applyAttachmentEdit, attachmentEditSchema } from './attachment';
import { applyBarcodeLinkEdit, barcodeLinkEditSchema } from './barcodeLink';
import { applyListEdit, listEditSchema } from './colorList';
import { applyCustomPaintEdit, customPaintEditSchema } from './customPaint';
import { applyDiaryEdit, diaryEditSchema } from './diaryEntry';
import { type Inventory, inventorySchema } from './inventory';
import { applyInverseEdit, inverseEditSchema } from './inverseEdit';
import { applyModelEdit, modelEditSchema } from './modelEdits';
import { applyPaintReferenceEdit, paintReferenceEditSchema } from './paintReferences';
import { applyPaintStateEdit, paintStateEditSchema } from './paintState';
import { applyRequirementEdit, requirementEditSchema } from './requirementEdits';
import { applySavedSearchEdit, savedSearchEditSchema } from './savedSearch';
import { applyStockEdit, stockEditSchema } from './stock';
import { applyTodoEdit, todoEditSchema } from './todoItem';

export const inventoryEditSchema = z.discriminatedUnion('type', [
  paintStateEditSchema,
  stockEditSchema,
  listEditSchema,
  customPaintEditSchema,
  paintReferenceEditSchema,
  barcodeLinkEditSchema,
  modelEditSchema,
  requirementEditSchema,
  diaryEditSchema,
  todoEditSchema,
  attachmentEditSchema,
  savedSearchEditSchema,
  inverseEditSchema,
  z.object({ type: z.literal('restoreInventory'), inventory: inventorySchema }),
]);

/** An edit states a result, never a toggle, because sync applies it to a newer inventory too. */
export type InventoryEdit = z.infer<typeof inventoryEditSchema>;

/** False for an edit that follows a change in the catalog or the drive; it needs no entitlement. */
export function isUserEdit({ type }: InventoryEdit): boolean {
  return type !== 'replacePaintIds' && type !== 'recordDriveChange';
}

function applyEdit(inventory: Inventory, edit: InventoryEdit, editedAt: string): Inventory {
  switch (edit.type) {
    case 'setPaintsOwned':
    case 'setPaintsToBuy':
    case 'setPaintsFavorite':
    case 'setTypeFavorite':
      return applyPaintStateEdit(inventory, edit, editedAt);
    case 'updatePaintStock':
    case 'setPaintStocks':
      return applyStockEdit(inventory, edit, editedAt);
    case 'createList':
    case 'renameList':
    case 'deleteList':
    case 'addPaintsToList':
    case 'removePaintsFromList':
    case 'movePaintInList':
      return applyListEdit(inventory, edit, editedAt);
    case 'saveCustomPaints':
    case 'deleteCustomPaint':
      return applyCustomPaintEdit(inventory, edit);
    case 'replacePaintIds':
      return applyPaintReferenceEdit(inventory, edit);
    case 'linkBarcode':
      return applyBarcodeLinkEdit(inventory, edit);
    case 'createModels':
    case 'updateModel':
    case 'setModelNotes':
    case 'deleteModel':
      return applyModelEdit(inventory, edit, editedAt);
    case 'addRequirements':
    case 'updateRequirement':
    case 'removeRequirements':
      return applyRequirementEdit(inventory, edit, editedAt);
    case 'saveDiaryEntry':
    case 'deleteDiaryEntry':
      return applyDiaryEdit(inventory, edit, editedAt);
    case 'addTodoItem':
    case 'updateTodoItem':
    case 'deleteTodoItem':
      return applyTodoEdit(inventory, edit, editedAt);
    case 'saveAttachments':
    case 'recordDriveChange':
    case 'removeAttachments':
      return applyAttachmentEdit(inventory, edit, editedAt);
    case 'saveSearch':
    case 'deleteSavedSearch':
      return applySavedSearchEdit(inventory, edit);
    case 'revertChanges':
      return applyInverseEdit(inventory, edit);
    case 'restoreInventory':
      return edit.inventory;
  }
}

export function applyEdits(
  inventory: Inventory,
  edits: readonly InventoryEdit[],
  editedAt: string,
): Inventory {
  return edits.reduce((result, edit) => applyEdit(result, edit, editedAt), inventory);
}
