import { expandCodeRanges } from './expandCodeRanges';
import { groupLineItems, type LineItem } from './groupLineItems';
import { normalizeCounts } from './lineCounts';
import type { CustomPaintFields, EntryStock, Heading, PaintEntry } from './paintEntry';
import { parseCode } from './parseCellValues';
import { readItemStocks } from './readItemStocks';
import { readShareLine } from './readShareLine';
import { checkHeading } from './resolveEntry';
import type { PaintResolver } from '../paintText/createPaintResolver';
import type { Span } from '../paintText/labelSpans';
import { resolveBrandInitial } from '../paintText/line/listContext';
import { type Phrase, readPhrases, removeListMarker } from '../paintText/line/readPhrases';
import { normalizeWidth } from '../paintText/normalize';
import { isCodeOrNumber } from '../paintText/parseQuery';
import { createQuestion, isIdentified } from '../paintText/resolution';
import { isPaintDescriptor, joinText } from '../paintText/tokenize';
import { hasColorWord, STOP_WORDS } from '../paintText/vocabulary';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

interface LineContext {
  line: string;
  heading: Heading;
  resolver: PaintResolver;
}

const MAX_CUSTOM_NAME_WORD_COUNT = 4;
const KIT_SCALE_PATTERN = /\b1[:/]\d{2,4}\b/;
/** The lines of a shop's order that are no product. */
const RECEIPT_LINE_PATTERN =
  /^(order|invoice|shipping|postage|delivery|subtotal|tax|vat|discount|bestellung|rechnung|versand\w*|mwst|zwischensumme|commande|facture|livraison|tva|pedido|factura|envío|iva)\b|^(送料|小計|消費税)/i;
/** A spreadsheet stores Vallejo's 70.950 as the number 70.95. */
const TRUNCATED_CODE_PATTERN = /^(69|7\d)[.,]\d\d?\b(?![.,]\d)/;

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
function isProse({ paint, phrases }: LineItem, line: string, heading: Heading): boolean {
  const { kind, spans, resolution, text } = paint;
  const hasCodeOrName = resolution.hasName || spans.some(span => span.kind === 'code');
  if (!hasCodeOrName && KIT_SCALE_PATTERN.test(line)) return true;
  if (isIdentified(resolution)) return false;
  if (RECEIPT_LINE_PATTERN.test(line) && !hasCodeOrName && !hasColorWord(text)) return true;
  if (kind === 'code') return false;

  const wordCount = spans.filter(span => span.kind === 'word').length;
  const isSentence =
    wordCount > MAX_CUSTOM_NAME_WORD_COUNT ||
    /[.!?。]$/.test(line) ||
    (kind === 'text' && phrases.some(phrase => phrase.link === 'then'));
  if (isSentence) {
    const nameSpans = spans.filter(
      span => !resolution.otherSpans.includes(span) && !STOP_WORDS.has(span.key),
    );
    return !resolution.hasName || nameSpans.length < 2;
  }
  const hasBrand = heading.brandText !== '' || spans.some(span => span.kind === 'brand');
  return !spans.some(isPaintDescriptor) || (kind === 'text' && !hasBrand);
}

function createEntry(
  item: LineItem,
  stock: EntryStock,
  { line, heading: lineHeading, resolver }: LineContext,
): PaintEntry {
  const paint = resolveBrandInitial(item.paint, resolver);
  const { text, context, spans } = paint;
  const heading = { ...lineHeading, context };
  const mayBeMisspelled =
    paint.kind !== 'code' &&
    !isIdentified(paint.resolution) &&
    spans.length <= 2 * MAX_CUSTOM_NAME_WORD_COUNT;
  const resolution = mayBeMisspelled ? resolver.searchSimilarNames(paint) : paint.resolution;
  const isMisspelledName =
    text === line && resolution.reason === 'similarName' && !RECEIPT_LINE_PATTERN.test(text);
  const hasBrand = spans.some(span => span.kind === 'brand');
  return {
    sourceText: item.phrases.map(phrase => phrase.text).join(' '),
    cells: { name: text },
    heading,
    resolution: item.isUncertain
      ? createQuestion([resolution])
      : checkHeading(resolution, hasBrand, heading),
    stock,
    customPaint: describeCustomPaint(paint, heading),
    isText: !isMisspelledName && isProse({ ...item, paint }, line, heading),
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
  const restoredLine = mayBeVallejo ? line.replace(TRUNCATED_CODE_PATTERN, parseCode) : line;
  const text = normalizeCounts(expandCodeRanges(restoredLine, resolver));
  const items = groupLineItems(yield* readPhrases(text, heading.context, resolver));
  const stocks = readItemStocks(items, text, heading.stock);
  const entries: PaintEntry[] = [];
  for (const [index, item] of items.entries()) {
    const entry = createEntry(item, stocks[index]!, { line, heading, resolver });
    entries.push(
      items.length === 1 ? { ...entry, sourceText: line.replace(/\*\*|\t+/g, ' ').trim() } : entry,
    );
    yield 0;
  }
  return entries;
}
