import { isEqual, omitBy, pick, uniq } from 'es-toolkit';

import { type Brand, DEFAULT_PAINT_FIELDS, type Paint, type PaintType } from './paint';
import { escapeNonAscii } from '../escapeNonAscii';

export type PaintFields = Omit<Paint, 'brand' | 'type'>;

/** The fields with few distinct values. Paints share one copy of each combination. */
const TRAIT_KEYS = [
  'binder',
  'attributeKeys',
  'appearanceCategory',
  'section',
  'volumeMl',
  'isDiscontinued',
] as const;

const KEYS_STORED_ELSEWHERE = new Set(['id', 'brand', 'type', 'typeId', ...TRAIT_KEYS]);

interface StoredPaints {
  traits: Pick<Paint, (typeof TRAIT_KEYS)[number]>[];
  /** For each paint, an index into traits. */
  traitIndexes: number[];
  /** For each paint, the remaining fields that differ from their defaults. */
  ownFields: (Pick<Paint, 'name' | 'sortIndex'> & Partial<Paint>)[];
}

function getOwnFields(paint: PaintFields): Partial<PaintFields> {
  const defaults: Partial<PaintFields> = { ...DEFAULT_PAINT_FIELDS, variantGroupId: paint.id };
  return omitBy(
    paint,
    (value, key) => KEYS_STORED_ELSEWHERE.has(key) || isEqual(value, defaults[key]),
  );
}

/** Serializes the paints of one type, without their ids, as one line. */
export function formatPaintsJson(paints: readonly PaintFields[]): string {
  const traitJsons = paints.map(paint => JSON.stringify(pick(paint, TRAIT_KEYS)));
  const distinctTraitJsons = uniq(traitJsons);
  return escapeNonAscii(
    JSON.stringify({
      traits: distinctTraitJsons.map(traitJson => JSON.parse(traitJson)),
      traitIndexes: traitJsons.map(traitJson => distinctTraitJsons.indexOf(traitJson)),
      ownFields: paints.map(getOwnFields),
    }),
  );
}

export function parsePaintsJson(
  json: string,
  { paintIds, brand, type }: { paintIds: readonly string[]; brand: Brand; type: PaintType },
): Paint[] {
  const { traits, traitIndexes, ownFields }: StoredPaints = JSON.parse(json);
  return paintIds.map((id, index) => ({
    id,
    brand,
    type,
    variantGroupId: id,
    ...DEFAULT_PAINT_FIELDS,
    ...traits[traitIndexes[index]!]!,
    ...ownFields[index]!,
  }));
}
