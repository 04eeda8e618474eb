import { uniq } from 'es-toolkit';

import { compactText, splitWords } from '../paintText/normalize';

interface PaintSetFields {
  id: string;
  brandId: string;
  /** As printed on the box. */
  code: string | null;
  name: string;
  barcodes: readonly string[];
  /** The printed names of tools, and of paints that the catalog cannot identify. */
  otherItems: readonly string[];
}

/** A boxed set as the server sends it. */
export interface PaintSetRecord extends PaintSetFields {
  paintIds: readonly string[];
}

/** A boxed set of one Catalog. Indexes take a fraction of the memory that ids would. */
export interface PaintSet extends PaintSetFields {
  /** One for each variant group, in the order of the box. */
  paintIndexes: readonly number[];
  /** The result of compactText for code, or an empty string. */
  codeKey: string;
  /** The normalized words of code and name, each after a space. */
  searchText: string;
}

export function createPaintSet(
  { paintIds, ...fields }: PaintSetRecord,
  indexByPaintId: Readonly<Record<string, number>>,
): PaintSet {
  const code = fields.code ?? '';
  const codeKey = compactText(code);
  return {
    ...fields,
    // A set that changed during the download can name a newer paint. The next refresh repeats it.
    paintIndexes: paintIds.flatMap(paintId => indexByPaintId[paintId] ?? []),
    codeKey,
    searchText: uniq(['', codeKey, ...splitWords(`${code} ${fields.name}`)]).join(' '),
  };
}
