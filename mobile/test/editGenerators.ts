import { buildAttachment } from './buildInventory';
import { buildShop } from './buildShop';
import { hashContent } from './createFakeFileAdapters';
import type { InventoryEdit } from '../src/domain/inventory/applyEdit';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type DeletableRecord,
  getRecords,
  isRecordDeleted,
} from '../src/domain/inventory/deletableRecord';
import { findFieldChanges } from '../src/domain/inventory/fieldChanges';
import type { Inventory } from '../src/domain/inventory/inventory';
import { createComponent } from '../src/domain/inventory/paintRequirement';
import { getPaintState } from '../src/domain/inventory/paintState';
import { getCustomPaints, getDiaryEntries } from '../src/domain/inventory/selectors';
import type { ImportedFile } from '../src/services/attachments/importFile';

export interface GeneratorContext {
  /** What the user sees. It is older than the device's inventory while an editor is open. */
  inventory: Inventory;
  /** A unique id for a new record. */
  id: string;
  /** A unique text that stands for the user's input. The property test traces it. */
  marker: string;
  /** The file that the user picked, for the edits that attach one. Its fileName is marker. */
  file?: ImportedFile;
  chooseItem<Item>(items: readonly Item[]): Item | undefined;
  /** The Undo of the device's last edit. */
  inverseEdit?: InventoryEdit;
}

/** Returns the edit without its type, or undefined if it could apply to nothing in inventory. */
type EditGenerator = (context: GeneratorContext) => object | undefined;

function withRecord<Name extends CollectionName>(
  collectionName: Name,
  generateFields: (record: DeletableRecord<Name>, context: GeneratorContext) => object | undefined,
): EditGenerator {
  return context => {
    const records = getRecords(context.inventory, collectionName);
    const record = context.chooseItem(
      records.filter(item => !isRecordDeleted(context.inventory, item)),
    );
    return record && generateFields(record, context);
  };
}

/** Returns a paint that other edits use too. */
function choosePaintId({ chooseItem, inventory }: GeneratorContext): string {
  return chooseItem([...getCustomPaints(inventory).map(paint => paint.id), 'red']);
}

function chooseChanges(record, candidates: object[], { chooseItem }: GeneratorContext) {
  return findFieldChanges(record, chooseItem(candidates)) ?? { changes: {}, previous: {} };
}

function buildRequirement(context: GeneratorContext) {
  const components = [createComponent({ paintIds: [choosePaintId(context)] })];
  return { id: context.id, usage: context.marker, components };
}

/** A new edit type needs an entry here, with marker in each text that the user types. */
export const EDIT_GENERATORS: Record<InventoryEdit['type'], EditGenerator> = {
  setPaintsOwned: context => ({
    paintIds: [context.marker, choosePaintId(context)],
    owned: context.chooseItem([true, false]),
    isQuantityKept: context.chooseItem([true, false]),
  }),
  setPaintsToBuy: context => ({
    paintIds: [choosePaintId(context)],
    toBuy: context.chooseItem([true, false]),
    quantity: context.chooseItem([1, 2]),
  }),
  setPaintsFavorite: context => ({ paintIds: [choosePaintId(context)], favorite: true }),
  setTypeFavorite: ({ marker }) => ({ typeId: marker, favorite: true }),
  setTypePreferred: ({ marker }) => ({ typeId: marker, isPreferred: true }),
  updatePaintStock(context) {
    const paintId = choosePaintId(context);
    const state = getPaintState(context.inventory, paintId);
    const fieldChanges = findFieldChanges(state, { storageLocation: context.marker });
    return { paintIds: [paintId], ...fieldChanges };
  },
  setPaintStocks: ({ id, marker }) => ({
    stockByPaintId: { [id]: { quantity: 2, isLowStock: false, storageLocation: marker } },
  }),
  setPaintNote(context) {
    const paintId = choosePaintId(context);
    const previousNote = getPaintState(context.inventory, paintId).note ?? '';
    return { paintId, note: `${previousNote} ${context.marker}`, previousNote };
  },
  replacePaintIds: () => ({ newIdByOldId: { red: 'crimson' } }),
  linkBarcode: context => ({ barcode: '1', paintId: choosePaintId(context) }),

  addSupply: ({ id, marker }) => ({ supply: { id, text: marker, quantity: 1 } }),
  updateSupply: withRecord('supplies', (supply, context) => ({
    supplyId: supply.id,
    ...chooseChanges(supply, [{ text: context.marker }, { isBought: !supply.isBought }], context),
  })),
  deleteSupply: withRecord('supplies', ({ id, revision }) => ({
    supplyId: id,
    expectedRevision: revision,
  })),

  createList: ({ id, marker }) => ({ listId: id, name: marker }),
  renameList: withRecord('lists', ({ id, name }, { marker }) => ({
    listId: id,
    name: marker,
    previous: { name },
  })),
  addPaintsToList: withRecord('lists', ({ id }, context) => ({
    listId: id,
    paintIds: [context.marker, choosePaintId(context)],
  })),
  removePaintsFromList: withRecord('lists', ({ id, paintIds }) => ({
    listId: id,
    paintIds: paintIds.slice(0, 1),
  })),
  movePaintInList: withRecord('lists', ({ id }, context) => ({
    listId: context.chooseItem([id, 'stash', 'toBuy']),
    paintId: choosePaintId(context),
    toIndex: 0,
  })),
  deleteList: withRecord('lists', ({ id, revision }) => ({
    listId: id,
    expectedRevision: revision,
  })),

  saveCustomPaints: ({ id, marker }) => ({
    paints: [{ id, brandName: 'AKAN', code: null, name: marker, hex: null }],
  }),
  updateCustomPaint: withRecord('customPaints', (paint, context) => ({
    paintId: paint.id,
    ...chooseChanges(paint, [{ name: context.marker }, { code: context.marker }], context),
  })),
  deleteCustomPaint: withRecord('customPaints', ({ id, revision }) => ({
    paintId: id,
    expectedRevision: revision,
  })),

  createModels: ({ id, marker }) => ({ models: [{ id, name: marker }] }),
  updateModel: withRecord('models', (model, context) => ({
    modelId: model.id,
    ...chooseChanges(
      model,
      [
        { name: context.marker },
        { maker: context.marker },
        { isOnWishlist: true },
        { status: 'finished', startDate: '2027-01-01', finishDate: '2027-01-02' },
        { shop: buildShop() },
      ],
      context,
    ),
  })),
  recordShopCorrections: () => ({ shops: [buildShop({ address: '2 Corrected Street' })] }),
  setModelNotes: withRecord('models', ({ id, notes }, { marker }) => ({
    modelId: id,
    notes: `${notes} ${marker}`,
    previousNotes: notes,
  })),
  deleteModel: withRecord('models', ({ id, revision }) => ({
    modelId: id,
    expectedRevision: revision,
  })),

  addRequirements: withRecord('models', ({ id }, context) => ({
    modelId: id,
    requirements: [buildRequirement(context)],
  })),
  updateRequirement: withRecord('models', ({ id: modelId, requirements }, context) => {
    const previous = context.chooseItem(requirements);
    const substitute = context.chooseItem([
      { substitutePaintId: choosePaintId(context) },
      { substituteMix: { mixUnit: 'percent', components: buildRequirement(context).components } },
    ]);
    const changes = context.chooseItem([
      { usage: context.marker },
      { part: context.marker },
      { note: context.marker },
      { technique: 'wash' },
      { completedDate: context.chooseItem(['2027-01-02', null]) },
      { components: [createComponent({ paintIds: ['red'], ...substitute })] },
    ]);
    return previous && { modelId, requirementId: previous.id, changes, previous };
  }),
  moveRequirements: withRecord('models', ({ id: modelId, requirements }, { chooseItem }) => {
    const ids = requirements.map(({ id }) => id);
    return { modelId, requirementIds: ids.slice(-1), beforeId: chooseItem([...ids, null]) };
  }),
  removeRequirements: withRecord('models', ({ id: modelId, requirements }) => {
    const previous = requirements.slice(0, 1);
    return { modelId, requirementIds: previous.map(({ id }) => id), previous };
  }),

  saveDiaryEntry: withRecord('models', (model, { id, marker }) => ({
    entry: { id, modelId: model.id, date: '2027-01-01', text: marker },
    previousText: '',
  })),
  updateDiaryEntry: withRecord('diaryEntries', (entry, context) => ({
    entryId: entry.id,
    ...chooseChanges(entry, [{ text: context.marker }, { date: '2027-01-02' }], context),
  })),
  deleteDiaryEntry: withRecord('diaryEntries', ({ id, revision }) => ({
    entryId: id,
    expectedRevision: revision,
  })),

  addTodoItem: withRecord('models', (model, { id, marker }) => ({
    item: { id, modelId: model.id, text: marker },
  })),
  updateTodoItem: withRecord('todoItems', (item, context) => ({
    itemId: item.id,
    ...chooseChanges(item, [{ text: context.marker }, { isDone: !item.isDone }], context),
  })),
  deleteTodoItem: withRecord('todoItems', ({ id, revision }) => ({
    itemId: id,
    expectedRevision: revision,
  })),

  saveAttachments: withRecord('models', ({ id: modelId }, context) => {
    const entry = context.chooseItem([...getDiaryEntries(context.inventory, modelId), null]);
    const owner = { id: context.id, modelId, diaryEntryId: entry?.id ?? null };
    return { attachments: [buildAttachment({ ...owner, ...context.file })] };
  }),
  replaceAttachment: withRecord('attachments', (attachment, context) => ({
    attachment: { ...attachment, ...context.file },
    expectedRevision: attachment.revision,
  })),
  recordDriveChange: withRecord('attachments', ({ id, drivePath }, { marker }) => ({
    attachmentId: id,
    drivePath,
    contentHash: hashContent(marker),
    bytes: marker.length,
  })),
  removeAttachments: withRecord('attachments', ({ id, revision }) => ({
    attachmentIds: [id],
    expectedRevision: revision,
  })),

  saveSearch: ({ id, marker }) => ({
    search: { id, name: marker, query: '', statuses: [], shopId: null, isReadyOnly: false },
  }),
  updateSavedSearch: withRecord('savedSearches', (search, context) => ({
    searchId: search.id,
    ...chooseChanges(search, [{ name: context.marker }, { query: context.marker }], context),
  })),
  deleteSavedSearch: withRecord('savedSearches', ({ id, revision }) => ({
    searchId: id,
    expectedRevision: revision,
  })),

  restoreRecord: ({ chooseItem, inventory }) =>
    chooseItem(
      COLLECTION_NAMES.flatMap(collectionName =>
        getRecords(inventory, collectionName)
          .filter(record => record.deletedAt !== null)
          .map(record => ({ collectionName, recordId: record.id })),
      ),
    ),
  revertChanges: ({ inverseEdit }) => inverseEdit,
  restoreInventory: ({ inventory }) => ({ inventory }),
};

export function generateEdit(
  type: InventoryEdit['type'],
  context: GeneratorContext,
): InventoryEdit | undefined {
  const fields = EDIT_GENERATORS[type](context);
  return fields && { ...fields, type };
}
