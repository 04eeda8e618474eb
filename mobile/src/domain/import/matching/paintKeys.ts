import { splitMatchWords } from './splitMatchWords';
import type { Paint } from '../../catalog/paint';
import { normalizeCode } from '../../paintText/normalize';

export interface CodeKeys {
  key: string;
  /** The last run of digits as written: `0618` for A.MIG-0618. */
  digits: string;
}

/** The normalized text of a catalog paint. */
export interface PaintKeys {
  paint: Paint;
  code: CodeKeys | null;
  aliasKeys: string[];
  nameWords: string[];
  /** nameWords without spaces. */
  nameKey: string;
  /** The words of the type's name, and the binder. */
  typeWords: string[];
}

/** The normalized text of a query. */
export interface QueryKeys {
  code: CodeKeys | null;
  nameWords: string[];
  /** nameWords, and the words of each side of a name such as "Gungrey / Gun Metal". */
  nameAlternatives: string[][];
  typeWords: string[];
  volumeMl: number | null;
}

function getCodeKeys(code: string | null): CodeKeys | null {
  const key = code ? normalizeCode(code) : '';
  return code && key ? { key, digits: /(\d+)\D*$/.exec(code)?.[1] ?? '' } : null;
}

export function getPaintKeys(paint: Paint, typeNameWords: string[]): PaintKeys {
  const nameWords = splitMatchWords(paint.name);
  return {
    paint,
    code: getCodeKeys(paint.code),
    aliasKeys: paint.codeAliases.map(normalizeCode),
    nameWords,
    nameKey: nameWords.join(''),
    typeWords: paint.binder ? typeNameWords.concat(paint.binder) : typeNameWords,
  };
}

export function getQueryKeys(
  { code, name }: { code: string; name: string },
  typeWords: string[],
  volumeMl: number | null,
): QueryKeys {
  const nameWords = splitMatchWords(name);
  const otherNames = name.includes(' / ') ? name.split(' / ').map(splitMatchWords) : [];
  const nameAlternatives = [nameWords].concat(otherNames).filter(words => words.length > 0);
  return { code: getCodeKeys(code), nameWords, nameAlternatives, typeWords, volumeMl };
}

/** `xf60` and `xf1` have the format `xf#`. */
export function getCodeFormat(codeKey: string): string {
  return codeKey.replace(/\d+/g, '#');
}
