import { createStock, type EntryStock, type Heading, NO_HEADING } from './paintEntry';
import { parseStockRemark, type RemarkStatus } from './parseStockRemark';
import type { PaintResolver } from '../paintText/createPaintResolver';
import type { Span } from '../paintText/labelSpans';
import { matchHeader } from '../paintText/layout/columnHeaders';
import { removeListMarker } from '../paintText/line/readPhrases';
import { normalizeWidth, splitWords } from '../paintText/normalize';
import { isCodeOrNumber } from '../paintText/parseQuery';
import { isIdentified } from '../paintText/resolution';
import { joinText } from '../paintText/tokenize';
import { hasColorWord, isAppearanceWord, isProductWord } from '../paintText/vocabulary';

export interface HeadingCandidate {
  line: string;
  nextLine: string;
  /** Whether the position marks a heading: after an empty line, or alone in a row of a table. */
  isSetApart: boolean;
  /** Whether a paint stands between the previous heading and line. */
  followsPaint: boolean;
}

const TITLE_WORD =
  '(^|(my|model|hobby|owned|all|used) )paints|list|inventory|collection|total|summe|gesamt|' +
  'farben|\\w*liste|\\w*bestand|peintures|inventaire|pinturas|inventario|lista|sheet|tabelle|' +
  'feuil|hoja|sep';
const TITLE_PATTERN = new RegExp(`^(${TITLE_WORD})\\b|(\\b(${TITLE_WORD})|リスト|一覧|合計)$`, 'i');
/** A date, a kit's scale, the number of a sheet, or a count in parentheses. */
const COUNTER_PATTERN =
  /(?:stand |as of )?\S*\b20\d\d\b\S*|\b1[:/]\d{2,3}\b|(?<=[a-z]{4})\d$|\(\d+\)$/gi;
const MARKED_HEADING_PATTERN = /^#+ |^【|^=|:\**$/;
const MAX_HEADING_LENGTH = 80;

function isCategoryWord(word: string): boolean {
  return (
    isAppearanceWord(word) ||
    isProductWord(word) ||
    /^(and|wash|primer|metal|skin|tone|other)$/.test(word)
  );
}

/** Returns the heading with the range in text, if the paint in nextLine can be of that range. */
function parseRange(
  text: string,
  nextLine: string,
  heading: Heading,
  resolver: PaintResolver,
): Heading | null {
  const ofBrand = heading.brandText && resolver.resolveBrand(`${heading.brandText} ${text}`);
  const isRangeName = resolver.labelSpans(text).every(span => span.kind === 'range');
  const context =
    ofBrand && ofBrand.typeIds.length > 0 ? ofBrand : isRangeName && resolver.resolveBrand(text);
  if (!context) return null;
  // "Primer" is a heading only above a primer; otherwise it is a paint to ask about.
  const { paints } = resolver.resolveSpans(
    resolver.labelSpans(nextLine.slice(0, MAX_HEADING_LENGTH)),
    context,
  );
  const isHeading =
    nextLine === '' || paints.some(paint => context.typeIds.includes(paint.type!.id));
  const brandText = resolver.catalog.getBrand(context.brandIds[0]!)!.name;
  return isHeading ? { ...heading, brandText, context } : null;
}

/** Only a line that is known to be a heading can be unclear, because "Dried Blood" is a paint. */
function parseHeadingStatus(spans: readonly Span[], isKnownHeading: boolean): RemarkStatus | null {
  const status = parseStockRemark(joinText(spans.filter(span => span.kind !== 'brand')));
  if (status === 'yes' || status === 'no') return null;
  return status !== 'unclear' || isKnownHeading ? status : null;
}

function createHeadingStock(status: RemarkStatus, text: string): EntryStock {
  return status === 'unclear' ? { ...NO_HEADING.stock, unknownStatus: text } : createStock(status);
}

/** After the paints of a section such as "To buy", a title may start another list or continue it. */
function getStockBelowTitle(text: string, { stock }: Heading, followsPaint: boolean): EntryStock {
  const isOwnedSection = stock.owned && !stock.isLowStock && !stock.unknownStatus;
  return isOwnedSection || !followsPaint ? stock : createHeadingStock('unclear', text);
}

/** Returns the heading that applies below line, or null if line is no heading or title. */
export function parseHeading(
  { line, nextLine, isSetApart, followsPaint }: HeadingCandidate,
  heading: Heading,
  resolver: PaintResolver,
): Heading | null {
  if (line.length > MAX_HEADING_LENGTH) return null;
  const plainLine = normalizeWidth(line).trim();
  const isMarked = MARKED_HEADING_PATTERN.test(plainLine);
  const label = removeListMarker(plainLine).replace(/^[=【\s]+|[:*=】\s-]+$/g, '');
  const text = label.replace(COUNTER_PATTERN, '').trim();
  // Of the brands with digits, such as Scale75 and P3, none has three or a hyphen before them.
  if (/\d{3}|[.-]\d/.test(text)) return null;
  const spans = resolver.labelSpans(text);
  const isTitle = TITLE_PATTERN.test(text) || matchHeader(text)?.isExact === true;
  const hasNumber = spans.some(isCodeOrNumber) || (!isTitle && /20\d\d/.test(label));
  if (spans.length === 0 || (hasNumber && !isMarked)) return null;

  const hasBrand = spans.some(span => span.kind === 'brand');
  const status = parseHeadingStatus(spans, isMarked || isTitle);
  if (resolver.isBrand(text) || (hasBrand && (isMarked || isTitle || status))) {
    const context = resolver.resolveBrand(text)!;
    const { nestedStatusText } = heading;
    const inheritedStock = nestedStatusText
      ? createHeadingStock('unclear', `${nestedStatusText} › ${text}`)
      : heading.stock;
    const stock = status ? createHeadingStock(status, text) : inheritedStock;
    return { brandText: context.span.text, context, stock };
  }
  if (status) {
    const isNested = status !== 'owned' && heading.brandText !== '' && !resolver.isBrand(nextLine);
    const stock = createHeadingStock(status, text);
    return { ...heading, stock, nestedStatusText: isNested ? text : undefined };
  }
  const stock = getStockBelowTitle(text, heading, followsPaint);
  if (isTitle) return { ...heading, stock };
  const rangeHeading = parseRange(text, isMarked ? '' : nextLine, heading, resolver);
  if (rangeHeading) return rangeHeading;
  // "Greys" and "Metallics:" divide the paints of one brand.
  if ((isMarked || /[^s]s$/.test(text)) && spans.every(span => span.words.every(isCategoryWord)))
    return heading;

  const isUnknownName = (): boolean =>
    spans.length <= 2 &&
    !hasColorWord(text) &&
    !isIdentified(resolver.resolveSpans(spans, heading.context));
  const isHeading = isMarked || (isSetApart && nextLine !== '' && isUnknownName());
  if (!isHeading) return null;
  // Such a heading can be a brand that the catalog lacks, so the previous brand ends.
  return applyProse(text, { ...NO_HEADING, brandText: text, stock }, false);
}

/** A line without a paint, such as "Things to pick up for the Tiger", can also start a list. */
export function applyProse(text: string, heading: Heading, followsPaint: boolean): Heading {
  // In "Masking tape - need more", the remark concerns only its own line.
  const [subject = ''] = removeListMarker(text).split(/ [-–] |\(/);
  // A whole sentence has words such as "not" and "still" for many other reasons.
  const concernsStock = /[.!?]$/.test(subject)
    ? splitWords(subject).some(word => parseStockRemark(word) === 'toBuy')
    : parseStockRemark(subject) !== null;
  const stock = concernsStock
    ? createHeadingStock('unclear', text)
    : getStockBelowTitle(text, heading, followsPaint);
  return { ...heading, stock };
}
