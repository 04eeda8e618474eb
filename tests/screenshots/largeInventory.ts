import { applyEdits, type InventoryEdit } from '@tinlet/mobile/src/domain/inventory/applyEdit';
import { createComponent } from '@tinlet/mobile/src/domain/inventory/paintRequirement';
import { EMPTY_SNAPSHOT } from '@tinlet/mobile/src/domain/inventory/snapshot';
import { range } from 'es-toolkit';

import catalog from '../../dev/fixtures/catalog.generated.json';

const MODEL_ID = 'long-model';
const CUSTOM_PAINT_ID = 'long-paint';
const PAINT_IDS = [CUSTOM_PAINT_ID, ...catalog.paints.map(paint => paint.id)];
const PARAGRAPH =
  'Replaced the kit tracks with metal links, drilled out all 192 of them and then found that the drive sprockets were a millimeter too narrow. ';

const PAINT_EDITS: InventoryEdit[] = [
  {
    type: 'saveCustomPaints',
    paints: [
      {
        id: CUSTOM_PAINT_ID,
        brandName: 'Mixed at the Thursday evening club from leftover enamels',
        code: 'MIX-2026-DUNKELGELB-03',
        name: 'Late war dark yellow, faded for upper surfaces and thinned for the airbrush',
        hex: '#B3A06A',
        appearanceCategory: 'opaque',
      },
    ],
  },
  { type: 'setPaintsOwned', paintIds: PAINT_IDS.slice(0, 500), owned: true },
  { type: 'setPaintsToBuy', paintIds: [CUSTOM_PAINT_ID, ...PAINT_IDS.slice(500)], toBuy: true },
  { type: 'setPaintsFavorite', paintIds: PAINT_IDS.slice(0, 40), favorite: true },
  {
    type: 'setPaintStocks',
    stockByPaintId: {
      [CUSTOM_PAINT_ID]: {
        quantity: 99,
        isLowStock: true,
        storageLocation: 'Second drawer of the cabinet behind the spray booth',
      },
    },
  },
];

const LIST_EDITS = range(30).flatMap((index): InventoryEdit[] => {
  const listId = `list-${index}`;
  const name = `Luftwaffe late war day fighters, Reich defence band ${index + 1}`;
  return [
    { type: 'createList', listId, name },
    { type: 'addPaintsToList', listId, paintIds: PAINT_IDS.slice(index * 15, index * 15 + 150) },
  ];
});

const MODEL_EDITS: InventoryEdit[] = [
  {
    type: 'createModels',
    models: range(200).map(index => ({
      id: index === 0 ? MODEL_ID : `model-${index}`,
      name: `Panzerkampfwagen VI Ausf. B Königstiger, Henschel turret with Zimmerit, vehicle ${index + 100}`,
      maker: 'Dragon Models Limited, Cyber-Hobby exclusive edition',
      kitNumber: `DML-6303-${index}`,
      scaleDenominator: 35,
      status: 'building',
      purchaseSource: 'The club’s second-hand table at the national model show',
      notes: PARAGRAPH.repeat(4),
      requirements: [CUSTOM_PAINT_ID, ...PAINT_IDS.slice(480, 520)].map(paintId => ({
        id: paintId,
        usage: 'Upper hull, turret roof, engine deck grilles and the inside of every open hatch',
        components: [createComponent({ paintIds: [paintId] })],
      })),
    })),
  },
  ...range(10, 30).map((day): InventoryEdit => ({
    type: 'saveDiaryEntry',
    entry: { id: `entry-${day}`, modelId: MODEL_ID, date: `2026-10-${day}`, text: PARAGRAPH },
    previousText: '',
  })),
  { type: 'addTodoItem', item: { id: 'todo', modelId: MODEL_ID, text: PARAGRAPH.trim() } },
];

/** A snapshot with hundreds of paints and models, whose texts are near their length limits. */
export function buildLargeSnapshot() {
  const edits = [...PAINT_EDITS, ...LIST_EDITS, ...MODEL_EDITS];
  const inventory = applyEdits(EMPTY_SNAPSHOT.inventory, edits, '2026-11-01T12:00:00.000Z');
  return { ...EMPTY_SNAPSHOT, inventory };
}
