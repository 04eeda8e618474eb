import { isSubset } from 'es-toolkit';

import { findColumns } from './columns';
import { getCanonicalWords } from '../../paintText/parseName';
import { hasCodeOrName, type PaintMatcher } from '../matching/createPaintMatcher';
import { EMPTY_PAINT_QUERY, type PaintQuery } from '../matching/paintQuery';

/** What the headings above a line state: the brand, and a range of that brand. */
type Headings = Pick<PaintQuery, 'heading' | 'typeText'>;

interface ListLine {
  text: string;
  nextText: string;
  previousHeadings: Headings;
}

export const NO_HEADINGS: Headings = { heading: '', typeText: '' };

const TITLE_WORD =
  '(^|(my|model|hobby|owned|all|used) )paints|list|stash|inventory|collection|wishlist|' +
  'shopping|buy|farben|\\w*liste|bestand|peintures|pinturas|lista';
const TITLE = new RegExp(`^(${TITLE_WORD})\\b|(\\b(${TITLE_WORD})|リスト|一覧)$`, 'i');
const YEAR_OR_DATE = /\S*\b20\d\d\b\S*/;
const LABELLED_LINE = /^([^:]+?) ?: ?(.*)$/;

/** Whether `line` is a title such as "My paints 2026", or the header of a single column. */
export function isTitle(line: string): boolean {
  const text = line.replace(YEAR_OR_DATE, '').trim();
  const { name, code } = findColumns([text]);
  return (name ?? code) !== undefined || (TITLE.test(text) && !/–|\d/.test(text));
}

/** Returns null unless `label`, the text before a colon, names a brand or a range. */
function parseLabel(
  label: string,
  previousHeadings: Headings,
  matcher: PaintMatcher,
): Headings | null {
  if (matcher.isBrand(label)) return { ...NO_HEADINGS, heading: label };
  const isRange = matcher.isRange(label, previousHeadings.heading);
  return isRange ? { ...previousHeadings, typeText: label } : null;
}

/** "Primer" is a heading only above a primer; otherwise it is a paint to ask about. */
function startsRange(
  { text, nextText, previousHeadings: { heading } }: ListLine,
  matcher: PaintMatcher,
): boolean {
  if (heading === '' || !matcher.isRange(text, heading)) return false;
  const nextQuery = { ...EMPTY_PAINT_QUERY, heading, typeText: text, name: nextText };
  return matcher
    .matchQuery(nextQuery)
    .paints.some(({ type }) =>
      isSubset(getCanonicalWords(type?.name ?? ''), getCanonicalWords(text)),
    );
}

function isHeadingWithoutColon(line: ListLine, matcher: PaintMatcher): boolean {
  const { text, previousHeadings } = line;
  if (/:| – /.test(text)) return false;
  if (!matcher.isBrand(text) && !startsRange(line, matcher)) return false;
  // "Vallejo Gold" is a paint although a range is called Liquid Gold.
  return (
    matcher.splitBrand(text)?.remainingText === '' ||
    !hasCodeOrName(matcher.matchText(text, previousHeadings.heading))
  );
}

/** Returns the headings that apply from `line` on, and the part of `line` that lists paints. */
export function parseListHeading(
  line: ListLine,
  matcher: PaintMatcher,
): { headings: Headings; itemsText: string } {
  const { text, previousHeadings } = line;
  const labelledText = isHeadingWithoutColon(line, matcher) ? `${text}:` : text;
  const [, label, itemsText = ''] = LABELLED_LINE.exec(labelledText) ?? [];
  const headings = label && parseLabel(label, previousHeadings, matcher);
  if (headings) return { headings, itemsText };
  if (!label || itemsText) return { headings: previousHeadings, itemsText: text };

  // Any other heading can be a brand that the catalog lacks.
  const isListTitle = isTitle(label) && !matcher.splitBrand(label);
  return { headings: { ...NO_HEADINGS, heading: isListTitle ? '' : label }, itemsText };
}
