import { isSubset, upperFirst } from 'es-toolkit';

import type { CallOut } from './selectCallOuts';
import { getAllPaintNames } from '../catalog/paintNames';
import { MAX_USAGE_LENGTH } from '../inventory/paintRequirement';
import type { Span } from '../paintText/labelSpans';
import type { Phrase } from '../paintText/line/readPhrases';
import { getCanonicalWords } from '../paintText/parseName';
import { isIdentified } from '../paintText/resolution';
import { isPaintDescriptor, joinText } from '../paintText/tokenize';
import { FINISH_WORDS, hasColorWord } from '../paintText/vocabulary';

/** Sheets print a color's name beside its codes, often in several languages. */
function isColorName(spans: readonly Span[], paintNames: readonly string[][]): boolean {
  const words = spans.flatMap(span => span.words);
  return (
    hasColorWord(words.at(-1) ?? '') ||
    words.some(word => FINISH_WORDS.has(word)) ||
    paintNames.some(
      name =>
        isSubset(name, words) &&
        isSubset(
          words,
          name.filter(word => !FINISH_WORDS.has(word)),
        ),
    )
  );
}

/** The words of a call-out that are not its paint's name: "walls" in "XF-71 Cockpit green walls". */
function getOwnUsageSpans({ spans, resolution, kind }: CallOut): Span[] {
  const words = spans.filter(
    span => span.kind === 'word' || (resolution.otherSpans.includes(span) && span.kind === 'range'),
  );
  if (kind === 'standard' || (kind === 'code' && !resolution.hasName)) return words;
  const isRepeated = (span: Span): boolean =>
    kind === 'code' && words.find(other => other.key === span.key) !== span;
  return kind === 'code' || isIdentified(resolution)
    ? words.filter(span => resolution.otherSpans.includes(span) || isRepeated(span))
    : [];
}

/** Returns the text of phrases, which are a part of line, without their paints and color names. */
export function extractUsage(
  line: string,
  phrases: readonly Phrase[],
  callOutByStart: Readonly<Record<number, CallOut>>,
): string | null {
  const paintNames = phrases
    .flatMap(phrase => callOutByStart[phrase.start]?.resolution.paints[0] ?? [])
    .flatMap(getAllPaintNames)
    .map(getCanonicalWords);
  let usage = '';
  let previousEnd: number | null = null;
  for (const phrase of phrases) {
    const callOut = callOutByStart[phrase.start];
    const spans = callOut ? getOwnUsageSpans(callOut) : phrase.spans.filter(isPaintDescriptor);
    if (
      spans.length === 0 ||
      isColorName(spans, paintNames) ||
      (phrase.link === 'slash' && !callOut && hasColorWord(phrase.text))
    ) {
      previousEnd = null;
      continue;
    }
    const end = spans.at(-1)!.start + spans.at(-1)!.text.length;
    // Neighboring phrases keep the words between them, as in "wings and tail".
    const gap = previousEnd === null || callOut ? '' : line.slice(previousEnd, spans[0]!.start);
    const separator = /^[^\t()[\]:|-]+$/.test(gap) ? gap : ', ';
    usage += (usage && separator) + (callOut ? joinText(spans) : line.slice(spans[0]!.start, end));
    previousEnd = spans.at(-1) === phrase.spans.at(-1) ? end : null;
  }
  return (
    upperFirst(usage.replaceAll('\t', ', ').replace(/\([^)]*$/, '$&)')).slice(
      0,
      MAX_USAGE_LENGTH,
    ) || null
  );
}
