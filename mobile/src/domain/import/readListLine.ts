import { expandCodeRanges } from './expandCodeRanges';
import { applyRemarks, type CustomPaintFields, type Heading, type PaintEntry } from './paintEntry';
import { parseCode } from './parseCellValues';
import { readShareLine } from './readShareLine';
import { checkHeading } from './resolveEntry';
import type { PaintResolver } from '../paintText/createPaintResolver';
import type { Span } from '../paintText/labelSpans';
import { resolveBrandInitial } from '../paintText/line/listContext';
import {
  isBareNumber,
  isGenericName,
  type Phrase,
  readPhrases,
  removeListMarker,
  startsItem,
} from '../paintText/line/readPhrases';
import { normalizeWidth } from '../paintText/normalize';
import { isCodeOrNumber } from '../paintText/parseQuery';
import { parseStockStatus } from '../paintText/parseStockStatus';
import { createQuestion, isIdentified } from '../paintText/resolution';
import { isPaintDescriptor, joinText } from '../paintText/tokenize';
import { STOP_WORDS } from '../paintText/vocabulary';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

/** The phrase that names a paint, with the counts and remarks around it. */
interface Item {
  paint: Phrase;
  phrases: Phrase[];
  /** Whether the paint may only be mentioned, as in "XF-1 (same as H12)". */
  isDoubtful: boolean;
}

const MAX_CUSTOM_NAME_WORD_COUNT = 4;
const KIT_SCALE_PATTERN = /\b1[:/]\d{2,4}\b/;
/** A spreadsheet stores Vallejo's 70.950 as the number 70.95. */
const TRUNCATED_CODE_PATTERN = /^(69|7\d)[.,]\d\d?\b(?![.,]\d)/;

function isDigit({ text }: Phrase): boolean {
  return /^\d$/.test(text);
}

/** Higher for a phrase that is more likely the paint of its item. */
function getEvidence(phrase: Phrase): number {
  const isRange = phrase.spans.every(span => span.kind === 'range');
  if (phrase.kind === 'text' || isRange || parseStockStatus(phrase.text)) return 0;
  if (isDigit(phrase)) return 2;
  if (phrase.kind === 'code') return 4;
  return isIdentified(phrase.resolution) ? 3 : 1;
}

/** Whether phrase, which no comma separates from item, names a second paint. */
function isSecondPaint(item: Item, phrase: Phrase): boolean {
  const isNumber =
    item.paint.kind === 'code' &&
    item.paint.spans.every(span => span.kind !== 'code' && span.kind !== 'word');
  if (isNumber && isBareNumber(phrase)) return phrase.link !== 'aside' || !isDigit(phrase);
  if (getEvidence(item.paint) < 3 || getEvidence(phrase) < 3) return false;
  if (phrase.kind === 'code') return item.paint.kind === 'code' || isIdentified(phrase.resolution);
  return phrase.link === 'slash' || phrase.link === 'cell' || !isGenericName(phrase);
}

function groupItems(phrases: readonly Phrase[]): Item[] {
  const items: Item[] = [];
  for (const phrase of phrases) {
    const item = items.at(-1);
    const previous = item?.phrases.at(-1);
    const isInRemark =
      previous !== item?.paint &&
      phrase.kind !== 'code' &&
      !phrase.spans[0]!.separator.includes(')');
    const isRemark =
      (phrase.kind === 'standard' && item?.paint.kind !== 'standard') ||
      parseStockStatus(phrase.text) !== null ||
      ((isInRemark || phrase.link === 'then') && getEvidence(phrase) < 2);
    if (!item || (startsItem(phrase) ? !isRemark : isSecondPaint(item, phrase))) {
      const isAside = phrase.link === 'aside' || phrase.link === 'colon' || phrase.link === 'or';
      const mayBeCount = phrases.length === 2 && isDigit(phrase) && phrase.link === 'space';
      const isDoubtful = item !== undefined && (isAside || isInRemark || mayBeCount);
      items.push({ paint: phrase, phrases: [phrase], isDoubtful });
    } else {
      item.phrases.push(phrase);
      if (getEvidence(phrase) <= getEvidence(item.paint)) continue;
      // In "Wraithbon (white)", the color describes a paint that was not found.
      item.isDoubtful ||=
        phrase.kind === 'name' && (item.paint.kind === 'name' || isGenericName(phrase));
      item.paint = phrase;
    }
  }
  return items;
}

function findQuantity({ paint, phrases }: Item): number {
  const span = phrases.flatMap(phrase => phrase.spans).find(({ kind }) => kind === 'quantity');
  const text = span?.text ?? phrases.find(phrase => phrase !== paint && isDigit(phrase))?.text;
  return text === undefined ? 1 : Number(/\d+/.exec(text)![0]);
}

function getRemarks(phrases: readonly Phrase[], paint: Phrase): string[] {
  return phrases
    .map(phrase => (phrase === paint ? joinText(paint.resolution.otherSpans) : phrase.text))
    .filter(Boolean);
}

/** The words before the first paint, as in "Need: XF-1, XF-2", apply to the whole line. */
function getLineHeading([item]: readonly Item[], heading: Heading): Heading {
  if (!item) return heading;
  const { paint, phrases } = item;
  const startsWithRemark = paint.resolution.otherSpans[0] === paint.spans[0];
  const leadingPhrases = phrases.slice(
    0,
    phrases.indexOf(paint) + Number(startsWithRemark || paint.kind === 'text'),
  );
  const remarks =
    paint.kind === 'text'
      ? leadingPhrases.map(({ text }) => text)
      : getRemarks(leadingPhrases, paint);
  return { ...heading, stock: applyRemarks(heading.stock, remarks) };
}

function describeCustomPaint({ spans, text }: Phrase, heading: Heading): CustomPaintFields {
  const brand = spans.find(span => span.kind === 'brand');
  const code = spans.find(isCodeOrNumber);
  const isName = (span: Span): boolean =>
    isPaintDescriptor(span) && span !== brand && span !== code;
  const name = joinText(spans.filter(isName));
  return {
    brandName: brand?.text ?? heading.brandText,
    code: (name && code?.text) || null,
    name: name || (code?.text ?? text),
    hex: null,
  };
}

/** A paint that the catalog lacks has a code, or a short name with a color or below a heading. */
function isProse({ kind, spans, resolution }: Phrase, line: string, heading: Heading): boolean {
  if (
    KIT_SCALE_PATTERN.test(line) &&
    !resolution.hasName &&
    spans.every(span => span.kind !== 'code')
  )
    return true;
  if (kind === 'code' || isIdentified(resolution)) return false;
  const wordCount = spans.filter(span => span.kind === 'word').length;
  const isSentence = wordCount > MAX_CUSTOM_NAME_WORD_COUNT || /[.!?。]$/.test(line);
  if (isSentence)
    return (
      !resolution.hasName ||
      spans.filter(span => !resolution.otherSpans.includes(span) && !STOP_WORDS.has(span.key))
        .length < 2
    );
  const hasBrand = heading.brandText !== '' || spans.some(span => span.kind === 'brand');
  return !spans.some(isPaintDescriptor) || (kind === 'text' && !hasBrand);
}

function createEntry(
  item: Item,
  line: string,
  lineHeading: Heading,
  resolver: PaintResolver,
): PaintEntry {
  const phrase = resolveBrandInitial(item.paint, resolver);
  const { text, context, spans } = phrase;
  const heading = context === lineHeading.context ? lineHeading : { ...lineHeading, context };
  const isText = isProse(phrase, line, heading);
  const mayBeMisspelled =
    phrase.kind !== 'code' &&
    !isIdentified(phrase.resolution) &&
    spans.length <= 2 * MAX_CUSTOM_NAME_WORD_COUNT;
  const resolution = mayBeMisspelled ? resolver.resolveText(text, context) : phrase.resolution;
  const stock = applyRemarks(heading.stock, getRemarks(item.phrases, item.paint));
  const quantity = findQuantity(item);
  return {
    sourceText: item.phrases.map(other => other.text).join(' '),
    cells: { name: text },
    heading,
    resolution: item.isDoubtful
      ? createQuestion([resolution])
      : checkHeading(
          resolution,
          spans.some(span => span.kind === 'brand'),
          heading,
        ),
    stock: quantity === 1 ? stock : { ...stock, quantity, owned: stock.owned && quantity > 0 },
    customPaint: describeCustomPaint(phrase, heading),
    isText: isText && !(text === line && resolution.reason === 'similarName'),
  };
}

/** Reads a typed line, which is no heading, as one entry for each paint that it lists. */
export function* readListLine(
  sourceLine: string,
  heading: Heading,
  resolver: PaintResolver,
): SlicedTask<PaintEntry[]> {
  const shareEntry = readShareLine(removeListMarker(sourceLine), heading, resolver);
  if (shareEntry) return [shareEntry];
  const line = removeListMarker(normalizeWidth(sourceLine)).trim();
  const mayBeVallejo = heading.context.brandIds?.includes('vallejo') ?? true;
  const text = expandCodeRanges(
    mayBeVallejo ? line.replace(TRUNCATED_CODE_PATTERN, parseCode) : line,
  );
  const items = groupItems(yield* readPhrases(text, heading.context, resolver));
  const lineHeading = getLineHeading(items, heading);
  const entries: PaintEntry[] = [];
  for (const item of items) {
    const entry = createEntry(item, line, lineHeading, resolver);
    entries.push(
      items.length === 1 ? { ...entry, sourceText: line.replace(/\*\*|\t+/g, ' ').trim() } : entry,
    );
    yield 0;
  }
  return entries;
}
