import type { PaintEntry } from './paintEntry';
import { parseVolumeMl } from './parseCellValues';
import { isCertain, type PaintMatcher } from '../matching/createPaintMatcher';

type ItemFields = Partial<PaintEntry>;

// "x2" is a quantity, whereas "X2" and "X-2" are Tamiya codes.
const QUANTITY =
  /^(\d{1,2}) ?[x×] (?!\d{1,2}\b(?!\.))| \(?(?:[x×] ?(\d)|(\d{1,2}) ?(?:[x×]|(?:tin|pot|jar|bottle)s))\)?$/;
const VOLUME = /\(?\b\d+ ?ml\b\)?/i;
/** "brand – code or range – name", whose middle part can be empty or absent. */
const SHARE_TEXT_LINE = /^([^–]+) – (?:([^–]*?) ?– )?(.+)$/;

function parseShareText(item: string, matcher: PaintMatcher): ItemFields | null {
  const [, brand, codeOrRange = '', name = ''] = SHARE_TEXT_LINE.exec(item) ?? [];
  if (!brand) return null;
  // A word processor also puts this dash into "XF-1 – Flat Black", which starts with no brand.
  if (!matcher.isBrand(brand)) {
    const isCatalogPaint = [item, brand].some(text => isCertain(matcher.matchText(text)));
    const startsWithBrandAndCode = /\d/.test(matcher.splitBrand(brand)?.remainingText ?? '');
    return isCatalogPaint || startsWithBrandAndCode || matcher.isBrand(name)
      ? null
      : { brand, code: codeOrRange, name };
  }
  if (matcher.isRange(codeOrRange, brand)) return { brand, typeText: codeOrRange, name };
  const endsWithCode = /\d/.test(name) && /^\D+$/.test(codeOrRange);
  return endsWithCode ? null : { brand, code: codeOrRange, name };
}

function parseFreeText(item: string, matcher: PaintMatcher): ItemFields {
  const itemWithoutQuantity = item.replace(QUANTITY, '');
  const hasQuantity = itemWithoutQuantity !== item && !matcher.isBrand(itemWithoutQuantity);
  const volumeText = VOLUME.exec(item)?.[0] ?? '';
  return {
    name: (hasQuantity ? itemWithoutQuantity : item).replace(volumeText, '').trim(),
    quantity: hasQuantity ? Number(QUANTITY.exec(item)?.slice(1).find(Boolean)) : 1,
    volumeMl: parseVolumeMl(volumeText),
  };
}

/** Returns the fields that the text of one paint states. */
export function parseListItem(item: string, matcher: PaintMatcher): ItemFields {
  return parseShareText(item, matcher) ?? parseFreeText(item, matcher);
}
