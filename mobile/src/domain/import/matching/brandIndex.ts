import { minBy, uniq } from 'es-toolkit';

import { getCodeFormat, getPaintKeys } from './paintKeys';
import type { PaintKeys, QueryKeys } from './paintKeys';
import { splitMatchWords } from './splitMatchWords';
import type { Catalog } from '../../catalog/catalog';
import type { SlicedTask } from '../../scheduling/runInTimeSlices';

type PaintsByKey = Map<string, PaintKeys[]>;

export interface BrandIndex {
  /** By code, by alias and by the last number of the code. */
  byCode: PaintsByKey;
  /** By each word of the name, and by the name without spaces. */
  byName: PaintsByKey;
  codeFormats: Set<string>;
  /** The words of each type's name. */
  wordsOfTypes: string[][];
  /** The union of wordsOfTypes. */
  typeWords: Set<string>;
}

function addPaint(paintsByKey: PaintsByKey, key: string, paint: PaintKeys): void {
  const paints = paintsByKey.get(key);
  if (paints) paints.push(paint);
  else paintsByKey.set(key, [paint]);
}

function indexPaint(index: BrandIndex, paint: PaintKeys): void {
  if (paint.code) {
    addPaint(index.byCode, paint.code.key, paint);
    addPaint(index.byCode, String(Number(paint.code.digits)), paint);
    index.codeFormats.add(getCodeFormat(paint.code));
  }
  paint.aliasKeys.forEach(key => addPaint(index.byCode, key, paint));
  paint.nameWords.forEach(word => addPaint(index.byName, word, paint));
  if (paint.nameWords.length > 1) addPaint(index.byName, paint.nameKey, paint);
}

export function* buildBrandIndex(catalog: Catalog, brandId: string): SlicedTask<BrandIndex> {
  const index: BrandIndex = {
    byCode: new Map(),
    byName: new Map(),
    codeFormats: new Set(),
    wordsOfTypes: [],
    typeWords: new Set(),
  };
  for (const type of catalog.getTypesOfBrand(brandId)) {
    const typeWords = splitMatchWords(type.name);
    index.wordsOfTypes.push(typeWords);
    typeWords.forEach(word => index.typeWords.add(word));
    const { start, end } = catalog.getIndexRangeOfType(type.id);
    for (let paintIndex = start; paintIndex < end; paintIndex++) {
      indexPaint(index, getPaintKeys(catalog.getPaintAt(paintIndex), typeWords));
      if (paintIndex % 50 === 0) yield 0;
    }
  }
  return index;
}

/** Looks up the rarest word only. A word of a type name need not be in the paint's name. */
function findByName({ byName, typeWords }: BrandIndex, words: string[]): PaintKeys[] {
  const getPaints = (key: string): PaintKeys[] => byName.get(key) ?? [];
  const requiredWords = words.filter(word => byName.has(word) && !typeWords.has(word));
  const paints = minBy(requiredWords.map(getPaints), ({ length }) => length);
  return (paints ?? words.flatMap(getPaints)).concat(getPaints(words.join('')));
}

export function findCandidates(index: BrandIndex, query: QueryKeys): PaintKeys[] {
  const codeKeys = query.code ? [query.code.key, String(Number(query.code.digits))] : [];
  return uniq(
    codeKeys
      .flatMap(key => index.byCode.get(key) ?? [])
      .concat(query.nameAlternatives.flatMap(words => findByName(index, words))),
  );
}
