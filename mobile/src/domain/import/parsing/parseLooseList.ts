import { assertRowCount } from './ImportError';
import { EMPTY_PAINT_ENTRY, PARSING_PROGRESS_SHARE } from './paintEntry';
import type { PaintEntry } from './paintEntry';
import { hasContent } from './parseCellValues';
import { isTitle, NO_HEADINGS, parseListHeading } from './parseListHeading';
import { parseListItem } from './parseListItem';
import { splitListItems } from './splitListItems';
import { formatPaintTitle } from '../../lists/formatPaint';
import { compactText } from '../../paintText/normalize';
import type { SlicedTask } from '../../scheduling/runInTimeSlices';
import type { PaintMatcher } from '../matching/createPaintMatcher';

const LIST_MARKER = /^(?:[-–—*•·・#>☐☑✓✔]+ ?|\[[ x]?\] ?|\d{1,3}[.)] )+/i;

function cleanLine(line: string): string {
  const text = /[^ -~]/.test(line) ? line.normalize('NFKC') : line;
  return text.replace(/\s+/g, ' ').trim().replace(LIST_MARKER, '');
}

/** "MRP-254 PC-12" looks like two codes, but is the code and the name of one paint. */
function listItems(text: string, heading: string, matcher: PaintMatcher): string[] {
  const items = splitListItems(text);
  if (items.length !== 2) return items;
  const title = compactText(matcher.splitBrand(text)?.remainingText ?? text);
  const { paints } = matcher.matchText(text, heading);
  return paints.some(paint => compactText(formatPaintTitle(paint, 'en')) === title)
    ? [text]
    : items;
}

/** Reads typed text: one or more paints a line, below optional brand and range headings. */
export function* parseLooseList(text: string, matcher: PaintMatcher): SlicedTask<PaintEntry[]> {
  const lines = text.split('\n').filter(hasContent);
  assertRowCount(lines.length);
  const entries: PaintEntry[] = [];
  let previousHeadings = NO_HEADINGS;

  for (const [lineIndex, line] of lines.entries()) {
    const { headings, itemsText } = parseListHeading(
      { text: cleanLine(line), nextText: cleanLine(lines[lineIndex + 1] ?? ''), previousHeadings },
      matcher,
    );
    previousHeadings = headings;
    if (entries.length === 0 && isTitle(itemsText)) continue;

    // In "Tamiya XF-1, XF-2" the brand of one item applies to the following items.
    let { heading } = headings;
    const items = listItems(itemsText, heading, matcher);
    for (const item of items) {
      const fields = parseListItem(item, matcher);
      entries.push({ ...EMPTY_PAINT_ENTRY, ...headings, heading, sourceText: item, ...fields });
      if (items.length > 1 && /\d/.test(item)) {
        heading = matcher.splitBrand(item)?.brandText ?? heading;
      }
      yield (PARSING_PROGRESS_SHARE * lineIndex) / lines.length;
    }
  }
  assertRowCount(entries.length);
  return entries;
}
