import { EMPTY_INVENTORY, inventorySchema } from './inventory';
import { createInverseEdit } from './inverseEdit';
import { buildInventory, editInventory } from '../../../test/buildInventory';

const INVENTORY = buildInventory({
  type: 'addSupply',
  supply: { id: 'glue', text: 'Glue', quantity: 1 },
});

function buildTextEdit(text: string) {
  return { type: 'updateSupply', supplyId: 'glue', changes: { text }, previous: { text: 'Glue' } };
}

it('keeps the texts that two devices gave to one supply', () => {
  const inventory = editInventory(INVENTORY, buildTextEdit('CA glue'), buildTextEdit('Cement'));

  expect(inventory.supplies.glue.text).toBe('CA glue ——— Cement');
});

it('keeps a supply that changed after the deleting device saw it', () => {
  const deletion = { type: 'deleteSupply', supplyId: 'glue', expectedRevision: 1 };

  const inventory = editInventory(INVENTORY, buildTextEdit('CA glue'), deletion);

  expect(inventory.supplies.glue.deletedAt).toBeNull();
});

it('undoes the creation of the first supply', () => {
  const inventory = editInventory(INVENTORY, createInverseEdit(EMPTY_INVENTORY, INVENTORY));

  expect(inventory.supplies.glue.isUndone).toBe(true);
});

it('reads a supply back from the JSON of a backup', () => {
  const inventory = inventorySchema.parse(JSON.parse(JSON.stringify(INVENTORY)));

  expect(inventory.supplies.glue.text).toBe('Glue');
});
