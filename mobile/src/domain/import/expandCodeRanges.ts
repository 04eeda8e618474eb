import { range } from 'es-toolkit';

import type { PaintResolver } from '../paintText/createPaintResolver';
import { createLineLengthError, MAX_LINE_ITEM_COUNT } from '../paintText/layout/InputError';

const MAX_RANGE_LENGTH = 200;
const THROUGH = String.raw`(?: ?(?:[-–~〜]|\.{2,3}) ?| (?:to|through|thru|bis|à|al?|hasta) )`;

const RANGE_PATTERNS = [
  // 71.001-71.008, XF-1 to XF-5
  String.raw`\b([a-z][a-z.-]{0,6}|\d\d\.)(\d{1,5})${THROUGH}\1(\d{1,5})\b`,
  // 71.001-008, C1~8
  String.raw`\b([a-z]{1,3}(?=\d+[~〜])|\d\d\.)(\d{1,3})[-–~〜](\d{1,3})\b(?!\.)`,
  // AK11001-11003
  String.raw`\b([a-z]{1,3}-?)(\d{3,5})[-–](\d{3,5})\b`,
  // 60-64 as an item of its own
  String.raw`(?<=^|[,;:] ?)()(\d{1,3})[-–](\d{1,3})(?=$|[,;])`,
].map(source => new RegExp(source, 'gi'));
/** Humbrol 60-64 */
const BRAND_RANGE_PATTERN = /^(\D+ )(\d{1,5})[-–](\d{1,5})(?=$|[,;])/;

function expandRange(text: string, prefix: string, first: string, last: string): string {
  const length = Number(last) - Number(first) + 1;
  if (length < 2 || length > MAX_RANGE_LENGTH) return text;
  return range(Number(first), Number(last) + 1)
    .map(number => prefix + String(number).padStart(first.length, '0'))
    .join(', ');
}

function expandBrandRange(line: string, resolver: PaintResolver): string {
  return line.replace(BRAND_RANGE_PATTERN, (text, brand: string, first: string, last: string) => {
    // Citadel 21-25 is the product code of one paint.
    if (!resolver.isBrand(brand) || /citadel|games|gw/i.test(brand)) return text;
    return expandRange(text, brand, first, last);
  });
}

/** "71.001-71.003" becomes "71.001, 71.002, 71.003". Throws InputError for too many codes. */
export function expandCodeRanges(line: string, resolver: PaintResolver): string {
  const expandedLine = RANGE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, expandRange),
    expandBrandRange(line, resolver),
  );
  if (expandedLine.split(', ').length > MAX_LINE_ITEM_COUNT) throw createLineLengthError(line);
  return expandedLine;
}
