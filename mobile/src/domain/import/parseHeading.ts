import { createStock, type Heading, NO_HEADING } from './paintEntry';
import type { PaintResolver } from '../paintText/createPaintResolver';
import { matchHeader } from '../paintText/layout/columnHeaders';
import { removeListMarker } from '../paintText/line/readPhrases';
import { normalizeWidth } from '../paintText/normalize';
import { isCodeOrNumber } from '../paintText/parseQuery';
import { parseStockStatus } from '../paintText/parseStockStatus';
import { isIdentified } from '../paintText/resolution';
import { joinText } from '../paintText/tokenize';
import { hasColorWord, isAppearanceWord, isProductWord } from '../paintText/vocabulary';

export interface HeadingCandidate {
  line: string;
  nextLine: string;
  /** Whether the position marks a heading: after an empty line, or alone in a row of a table. */
  isSetApart: boolean;
}

const TITLE_WORD =
  '(^|(my|model|hobby|owned|all|used) )paints|list|inventory|collection|total|summe|gesamt|' +
  'farben|\\w*liste|\\w*bestand|peintures|inventaire|pinturas|inventario|lista|sheet|tabelle|' +
  'feuil|hoja|sep';
const TITLE_PATTERN = new RegExp(`^(${TITLE_WORD})\\b|(\\b(${TITLE_WORD})|リスト|一覧|合計)$`, 'i');
/** A date, the number of a sheet, or a count in parentheses. */
const COUNTER_PATTERN = /\S*\b20\d\d\b\S*|(?<=[a-z]{4})\d$|\(\d+\)$/gi;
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

/** Returns the heading that applies below line, or null if line is no heading or title. */
export function parseHeading(
  { line, nextLine, isSetApart }: HeadingCandidate,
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

  const brandSpans = spans.filter(span => span.kind === 'brand');
  const stockStatus = parseStockStatus(joinText(spans.filter(span => span.kind !== 'brand')));
  const status = stockStatus === 'yes' || stockStatus === 'no' ? null : stockStatus;
  if (resolver.isBrand(text) || (brandSpans.length > 0 && (isMarked || isTitle || status))) {
    const context = resolver.resolveBrand(text)!;
    const { nestedStatusText } = heading;
    const stock = nestedStatusText
      ? { ...NO_HEADING.stock, unknownStatus: `${nestedStatusText} › ${text}` }
      : heading.stock;
    return { brandText: context.span.text, context, stock: status ? createStock(status) : stock };
  }
  if (status) {
    const isNested = status !== 'owned' && heading.brandText !== '' && !resolver.isBrand(nextLine);
    return {
      ...heading,
      stock: createStock(status),
      nestedStatusText: isNested ? text : undefined,
    };
  }
  if (isTitle) return heading;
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
  // Such a heading can be a brand that the catalog lacks, so the previous brand ends.
  return isHeading ? { ...NO_HEADING, brandText: text, stock: heading.stock } : null;
}
