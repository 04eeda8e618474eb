import { assertRowCount } from './ImportError';
import { EMPTY_PAINT_ENTRY, PARSING_PROGRESS_SHARE } from './paintEntry';
import type { PaintEntry } from './paintEntry';
import { hasContent, parseVolumeMl } from './parseCellValues';
import type { SlicedTask } from '../../scheduling/runInTimeSlices';
import type { BrandResolver } from '../matching/createBrandResolver';

const LIST_MARKER = /^(?:[-–—*•·・#>☐☑✓✔]+ ?|\[[ x]?\] ?|\d{1,3}[.)] )+/i;
const TITLE_WORD =
  'paints|list|stash|inventory|collection|wishlist|shopping|buy|farben|\\w*liste|bestand|' +
  'peintures|pinturas|lista';
const TITLE = new RegExp(`^(${TITLE_WORD})\\b|(\\b(${TITLE_WORD})|リスト|一覧):?$`, 'i');
const YEAR_OR_DATE = /\S*\b20\d\d\b\S*/;
// "x2" is a quantity, whereas "X2" and "X-2" are Tamiya codes.
const QUANTITY = /^(\d{1,2}) ?[x×] (?!\d{1,2}\b(?!\.))| \(?(?:[x×] ?(\d)|(\d{1,2}) ?[x×])\)?$/;
const VOLUME = /\(?\b\d+ ?ml\b\)?/i;
// The commas in "70,950" and in "White Grey, RAL 9002" separate no items.
const ITEM_SEPARATOR = /[;、]|,(?!\d{3}\b| ?(?:RAL|FS|BS|ANA) ?\d)/;
const CODE_RUN = /^(\D+ )?([a-z]+-?\d+(?: [a-z]+-?\d+)+|[\d.]{2,6}(?: [\d.]{2,6})+)$/i;
const SHARE_TEXT_LINE = /^(.+?) [–-] (?:([^–]*?\d[^–]*?) )?[–-] (.+)$/;
const SHARE_TEXT_LINE_WITHOUT_CODE = /^(\D+?) – (.+)$/;

function cleanLine(line: string): string {
  const text = /[^ -~]/.test(line) ? line.normalize('NFKC') : line;
  return text.replace(/\s+/g, ' ').trim().replace(LIST_MARKER, '');
}

/** Splits "XF-1, XF-2" and "Black, White", but not "XF-1, Flat Black". */
function splitItems(line: string): string[] {
  const items = line
    .split(ITEM_SEPARATOR)
    .map(item => item.trim())
    .filter(Boolean);
  const codeCount = items.filter(item => /\d/.test(item)).length;
  const isEnumeration = codeCount === 0 || codeCount === items.length || codeCount > 2;
  return isEnumeration && !line.includes(' – ') ? items : [line];
}

/** Splits "Tamiya XF-1 XF-2", in which every word after the brand is a code. */
function splitCodeRun(item: string): string[] {
  const [, prefix = '', codes] = CODE_RUN.exec(item) ?? [];
  const hasOtherNumber = /RLM|RAL|FS/i.test(item) || QUANTITY.test(item);
  return codes && !hasOtherNumber ? codes.split(' ').map(code => prefix + code) : [item];
}

function isTitle(line: string): boolean {
  const text = line.replace(YEAR_OR_DATE, '').trim();
  return TITLE.test(text) && !/–|\d/.test(text);
}

function parseItem(item: string, heading: string, brands: BrandResolver): PaintEntry {
  const entry = { ...EMPTY_PAINT_ENTRY, sourceText: item, heading };
  const [, brand, code = '', name = ''] = SHARE_TEXT_LINE.exec(item) ?? [];
  if (brand) return { ...entry, brand, code, name };

  const [, prefix, suffix = ''] = SHARE_TEXT_LINE_WITHOUT_CODE.exec(item) ?? [];
  if (prefix && !brands.isBrand(suffix)) return { ...entry, heading: prefix, name: suffix };

  const itemWithoutQuantity = item.replace(QUANTITY, '');
  const hasQuantity = itemWithoutQuantity !== item && !brands.isBrand(itemWithoutQuantity);
  return {
    ...entry,
    name: (hasQuantity ? itemWithoutQuantity : item).replace(VOLUME, '').trim(),
    quantity: hasQuantity ? Number(QUANTITY.exec(item)?.slice(1).find(Boolean)) : 1,
    volumeMl: parseVolumeMl(VOLUME.exec(item)?.[0] ?? ''),
  };
}

/** Reads typed text: one or more paints a line, below optional headings that name a brand. */
export function* parseLooseList(text: string, brands: BrandResolver): SlicedTask<PaintEntry[]> {
  const lines = text.split('\n').filter(hasContent);
  assertRowCount(lines.length);
  const entries: PaintEntry[] = [];
  let heading = '';

  for (const rawLine of lines) {
    const line = cleanLine(rawLine);
    const isBrandHeading = !line.includes(' – ') && brands.isBrand(line);
    if (line.endsWith(':') || isBrandHeading || (entries.length === 0 && isTitle(line))) {
      heading = isTitle(line) && !brands.findInText(line) ? '' : line.replace(/ ?:$/, '');
      continue;
    }
    const [, label = '', labelledText = ''] = /^([^:]+): ?(.+)$/.exec(line) ?? [];
    const hasBrandLabel = brands.isBrand(label);
    if (hasBrandLabel) heading = label;

    // In "Tamiya XF-1, XF-2" the brand of one item applies to the following items.
    let itemHeading = heading;
    const items = splitItems(hasBrandLabel ? labelledText : line).flatMap(splitCodeRun);
    for (const item of items) {
      entries.push(parseItem(item, itemHeading, brands));
      if (items.length > 1 && /\d/.test(item)) {
        itemHeading = brands.findInText(item)?.brandText ?? itemHeading;
      }
      yield PARSING_PROGRESS_SHARE * Math.min(1, entries.length / lines.length);
    }
  }
  assertRowCount(entries.length);
  return entries;
}
