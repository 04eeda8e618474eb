import type { PaintBlockReader } from './paintBlocks';
import { type COLUMN, decodeList } from './paintTable';

/** A map over rows that is filled on first use, or before that in steps. */
interface RowLookup<Value> {
  getValue(key: string): Value | undefined;
  /** Adds the rows before endIndex that the map does not hold yet. */
  indexRows(endIndex: number): void;
}

type ListColumn = (typeof COLUMN)['standards' | 'barcodes' | 'variantGroupId'];

const INDEX_STEP_ROW_COUNT = 1000;

function createRowLookup<Value>(
  { rowCount, hasUniqueKeys }: { rowCount: number; hasUniqueKeys: boolean },
  addRow: (valueByKey: Map<string, Value>, rowIndex: number) => void,
): RowLookup<Value> {
  const valueByKey = new Map<string, Value>();
  let nextRowIndex = 0;
  function indexRows(endIndex: number): void {
    for (; nextRowIndex < endIndex; nextRowIndex++) addRow(valueByKey, nextRowIndex);
  }
  function getValue(key: string): Value | undefined {
    // Popular brands come first, so a unique key is usually found long before the last row.
    while (nextRowIndex < rowCount && !(hasUniqueKeys && valueByKey.has(key))) {
      indexRows(Math.min(rowCount, nextRowIndex + INDEX_STEP_ROW_COUNT));
    }
    return valueByKey.get(key);
  }
  return { getValue, indexRows };
}

/** Maps a paint id to the index of its row. */
export function createIdLookup(reader: PaintBlockReader, rowCount: number): RowLookup<number> {
  return createRowLookup({ rowCount, hasUniqueKeys: true }, (indexById, rowIndex) =>
    indexById.set(reader.getId(rowIndex), rowIndex),
  );
}

/** Maps each value in column to the indexes of the rows that list it. */
export function createListLookup(
  reader: PaintBlockReader,
  rowCount: number,
  column: ListColumn,
): RowLookup<number[]> {
  return createRowLookup({ rowCount, hasUniqueKeys: false }, (indexesByValue, rowIndex) => {
    const text = reader.getRow(rowIndex)[column];
    if (!text) return;
    for (const value of decodeList(text)) {
      const indexes = indexesByValue.get(value);
      if (indexes) indexes.push(rowIndex);
      else indexesByValue.set(value, [rowIndex]);
    }
  });
}
