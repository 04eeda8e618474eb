import { pick } from 'es-toolkit';

import type { Paint } from './paint';

/** A catalog paint that refers to its type by id. */
export type PaintRecord = Omit<Paint, 'brand' | 'type'> & { typeId: string };

const TRAIT_KEYS = [
  'binder',
  'attributeKeys',
  'appearanceCategory',
  'section',
  'volumeMl',
  'isDiscontinued',
] as const;

/** The fields that many paints share, stored once for each distinct combination. */
export type PaintTraits = Pick<Paint, (typeof TRAIT_KEYS)[number]>;

/** Lists are joined strings, because nested arrays double the parse time and the heap size. */
export type PaintRow = readonly [
  typeIndex: number,
  traitsIndex: number,
  /** null when it equals the paint's id. */
  variantGroupId: string | null,
  standards: string,
  barcodes: string,
  codeAliases: string,
  code: string | null,
  name: string,
  replacementId: string | null,
  sortIndex: number,
  hex: string | null,
  lightness: number,
  a: number,
  b: number,
];

/** The compact form in which paints are cached and held in memory. */
export interface PaintTable {
  typeIds: readonly string[];
  traits: readonly PaintTraits[];
  rows: readonly PaintRow[];
  /** The paint id of each row. */
  ids: readonly string[];
}

/** Indexes into PaintRow. Array destructuring is several times slower on Hermes. */
export const COLUMN = {
  typeIndex: 0,
  traitsIndex: 1,
  variantGroupId: 2,
  standards: 3,
  barcodes: 4,
  codeAliases: 5,
  code: 6,
  name: 7,
  replacementId: 8,
  sortIndex: 9,
  hex: 10,
  lightness: 11,
  a: 12,
  b: 13,
} as const;

const LIST_SEPARATOR = '\t';
const EMPTY_LIST: readonly string[] = [];
const MISSING_LAB = [0, 0, 0] as const;

export function decodeList(text: string): readonly string[] {
  return text === '' ? EMPTY_LIST : text.split(LIST_SEPARATOR);
}

function createValuePool<Value>(): { values: Value[]; addValue: (value: Value) => number } {
  const values: Value[] = [];
  const indexByKey = new Map<string, number>();
  function addValue(value: Value): number {
    const key = JSON.stringify(value);
    const index = indexByKey.get(key) ?? values.push(value) - 1;
    indexByKey.set(key, index);
    return index;
  }
  return { values, addValue };
}

export function encodePaintTable(records: readonly PaintRecord[]): PaintTable {
  const typeIdPool = createValuePool<string>();
  const traitsPool = createValuePool<PaintTraits>();
  const rows = records.map((record): PaintRow => [
    typeIdPool.addValue(record.typeId),
    traitsPool.addValue(pick(record, TRAIT_KEYS)),
    record.variantGroupId === record.id ? null : record.variantGroupId,
    record.standards.join(LIST_SEPARATOR),
    record.barcodes.join(LIST_SEPARATOR),
    record.codeAliases.join(LIST_SEPARATOR),
    record.code,
    record.name,
    record.replacementId,
    record.sortIndex,
    record.hex,
    ...(record.lab ?? MISSING_LAB),
  ]);
  const ids = records.map(record => record.id);
  return { typeIds: typeIdPool.values, traits: traitsPool.values, rows, ids };
}

export function decodePaintRow(table: PaintTable, rowIndex: number): PaintRecord {
  const id = table.ids[rowIndex]!;
  const row = table.rows[rowIndex]!;
  const traits = table.traits[row[COLUMN.traitsIndex]]!;
  const hex = row[COLUMN.hex];
  return {
    id,
    typeId: table.typeIds[row[COLUMN.typeIndex]]!,
    code: row[COLUMN.code],
    name: row[COLUMN.name],
    hex,
    lab: hex === null ? null : [row[COLUMN.lightness], row[COLUMN.a], row[COLUMN.b]],
    standards: decodeList(row[COLUMN.standards]),
    binder: traits.binder,
    attributeKeys: traits.attributeKeys,
    appearanceCategory: traits.appearanceCategory,
    section: traits.section,
    volumeMl: traits.volumeMl,
    isDiscontinued: traits.isDiscontinued,
    variantGroupId: row[COLUMN.variantGroupId] ?? id,
    replacementId: row[COLUMN.replacementId],
    codeAliases: decodeList(row[COLUMN.codeAliases]),
    barcodes: decodeList(row[COLUMN.barcodes]),
    sortIndex: row[COLUMN.sortIndex],
  };
}

export function decodePaintTable(table: PaintTable): PaintRecord[] {
  return table.rows.map((_row, rowIndex) => decodePaintRow(table, rowIndex));
}
