import { uniq } from 'es-toolkit';

import { formatCsv } from './formatCsv';
import type { CsvColumns } from './formatCsv';
import type { Paint } from '../catalog/paint';
import { CUSTOM_PAINT_MARKER } from '../import/matching/paintQuery';
import type { Inventory } from '../inventory/inventory';
import { getPaintState } from '../inventory/paintState';
import type { PaintState } from '../inventory/paintState';
import { getFavoritePaintIds } from '../inventory/selectors';

function formatFlag(isSet: boolean): string {
  return isSet ? 'yes' : 'no';
}

const COLUMNS: CsvColumns<{ paint: Paint; state: PaintState }> = {
  Brand: ({ paint }) => paint.brand.name,
  Code: ({ paint }) => paint.code,
  Name: ({ paint }) => paint.name,
  Range: ({ paint }) => paint.type?.name,
  'Size (ml)': ({ paint }) => paint.volumeMl,
  Hex: ({ paint }) => paint.hex,
  Owned: ({ state }) => formatFlag(state.owned),
  Quantity: ({ state }) => (state.owned ? state.quantity : null),
  'Running low': ({ state }) => formatFlag(state.isLowStock),
  Location: ({ state }) => (state.owned ? state.storageLocation : null),
  'To buy': ({ state }) => formatFlag(state.toBuy),
  Favorite: ({ state }) => formatFlag(state.favorite),
  'Tinlet appearance': ({ paint }) => paint.appearanceCategory,
  'Tinlet ID': ({ paint }) => (paint.type ? paint.id : CUSTOM_PAINT_MARKER),
};

export function getExportedPaintIds(inventory: Inventory): string[] {
  return uniq(
    inventory.stashPaintIds.concat(inventory.toBuyPaintIds, getFavoritePaintIds(inventory)),
  );
}

export function formatPaintsCsv(
  inventory: Inventory,
  getPaint: (paintId: string) => Paint | undefined,
): string {
  const items = getExportedPaintIds(inventory).flatMap(paintId => {
    const paint = getPaint(paintId);
    return paint ? { paint, state: getPaintState(inventory, paintId) } : [];
  });
  return formatCsv(COLUMNS, items);
}
