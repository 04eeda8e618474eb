import { compactText, normalizeCode, removeLeadingZeros } from './normalize';
import { getCanonicalWords, parseName } from './parseName';
import type { ParsedName } from './parseName';
import { APPLICATOR_WORDS, FINISH_WORDS } from './vocabulary';
import type { Paint, PaintType } from '../catalog/paint';
import { getAllPaintNames } from '../catalog/paintNames';
import { memoizeByReference } from '../memoizeByReference';

/** The texts of a paint in the form in which the resolver compares them. */
export interface PaintKeys {
  paint: Paint;
  /** The code without punctuation and with its leading zeros; empty for a paint without a code. */
  codeKey: string;
  unpaddedCodeKey: string;
  /** The last number in the code: `618` for A.MIG-0618. */
  codeNumber: string;
  names: ParsedName[];
  /** The canonical words of all names, and the keys of the standards. */
  nameWords: string[];
  /** The canonical words of the range, the binder, the finish and the use. */
  productWords: string[];
  /** False for a spray, a marker and an airbrush version. */
  isPot: boolean;
}

const LAST_NUMBER_PATTERN = /0*(\d+)\D*$/;

/** An alias can be a former range such as Enamels Gloss, whose finish not every paint has. */
export const getTypeWords = memoizeByReference((type: PaintType) => [
  ...getCanonicalWords(type.name),
  ...type.aliases.flatMap(getCanonicalWords).filter(word => !FINISH_WORDS.has(word)),
]);

/** Catalog paints with equal attributes share one attributeKeys array. */
const getAttributeWords = memoizeByReference((attributeKeys: readonly string[]) =>
  attributeKeys
    .filter(key => !key.startsWith('binder.'))
    .flatMap(key => getCanonicalWords(key.slice(key.indexOf('.')))),
);

export function buildPaintKeys(paint: Paint): PaintKeys {
  // The vocabulary lacks the brand of a custom paint, so its words count as a range.
  const typeWords = paint.type ? getTypeWords(paint.type) : getCanonicalWords(paint.brand.name);
  const productWords = typeWords.concat(paint.binder ?? [], getAttributeWords(paint.attributeKeys));
  const names = getAllPaintNames(paint).map(name => parseName(name, typeWords));
  const codeKey = paint.code ? compactText(paint.code) : '';
  return {
    paint,
    codeKey,
    unpaddedCodeKey: removeLeadingZeros(codeKey),
    codeNumber: LAST_NUMBER_PATTERN.exec(paint.code ?? '')?.[1] ?? '',
    names,
    nameWords: names.flatMap(name => name.words).concat(paint.standards.map(normalizeCode)),
    productWords,
    isPot: !productWords.some(word => APPLICATOR_WORDS.has(word)),
  };
}
