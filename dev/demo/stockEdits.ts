import type { InventoryEdit } from '@tinlet/mobile/src/domain/inventory/applyEdit';

export const STOCK_EDITS: InventoryEdit[] = [
  {
    type: 'setPaintStocks',
    stockByPaintId: {
      'tamiya-acrylics-mini-flat/xf-1': {
        quantity: 3,
        isLowStock: false,
        storageLocation: 'Desk rack',
      },
      'tamiya-acrylics-mini-flat/xf-2': {
        quantity: 1,
        isLowStock: true,
        storageLocation: 'Desk rack',
      },
      'tamiya-acrylics-mini-flat/xf-14': {
        quantity: 1,
        isLowStock: false,
        storageLocation: 'Desk rack',
      },
      'tamiya-acrylics-mini-flat/xf-60': {
        quantity: 2,
        isLowStock: false,
        storageLocation: 'Desk rack',
      },
      'vallejo-model-color/70-950': {
        quantity: 1,
        isLowStock: true,
        storageLocation: 'Top drawer',
      },
      'mr-hobby-mr-color/c8': { quantity: 1, isLowStock: true, storageLocation: 'Spray booth' },
    },
  },
  {
    type: 'setPaintNote',
    paintId: 'tamiya-acrylics-mini-flat/xf-60',
    note: 'Thin 1:1 with lacquer thinner',
    previousNote: '',
  },
  // The stash has an equivalent of this paint.
  { type: 'setPaintsToBuy', paintIds: ['mr-hobby-mr-color/c62'], toBuy: true, quantity: 2 },
  { type: 'addSupply', supply: { id: 'demo-cement', text: 'Extra thin cement', quantity: 1 } },
  { type: 'addSupply', supply: { id: 'demo-tape', text: 'Masking tape, 6 mm', quantity: 2 } },
];
