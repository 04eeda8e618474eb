import { range } from 'es-toolkit';

const MAX_RANGE_LENGTH = 200;
const THROUGH = String.raw`(?: ?(?:[-–~〜]|\.{2,3}) ?| (?:to|bis|à|al?) )`;

const RANGE_PATTERNS = [
  // 71.001-71.008, XF-1 to XF-5
  String.raw`\b([a-z][a-z.-]{0,6}|\d\d\.)(\d{1,5})${THROUGH}\1(\d{1,5})\b`,
  // 71.001-008, C1~8
  String.raw`\b([a-z]{1,3}(?=\d+[~〜])|\d\d\.)(\d{1,3})[-–~〜](\d{1,3})\b(?!\.)`,
  // 60-64 as an item of its own
  String.raw`(?<=^|[,;:] ?)()(\d{1,3})[-–](\d{1,3})(?=$|[,;])`,
].map(source => new RegExp(source, 'gi'));

function expandRange(text: string, prefix: string, first: string, last: string): string {
  const length = Number(last) - Number(first) + 1;
  if (length < 2 || length > MAX_RANGE_LENGTH) return text;
  return range(Number(first), Number(last) + 1)
    .map(number => prefix + String(number).padStart(first.length, '0'))
    .join(', ');
}

/** "71.001-71.003" becomes "71.001, 71.002, 71.003". */
export function expandCodeRanges(line: string): string {
  return RANGE_PATTERNS.reduce((text, pattern) => text.replace(pattern, expandRange), line);
}
