import { maxBy } from 'es-toolkit';

import { matchCodes } from './matchCodes';
import { type InstructionComponent, isNameOnly } from './parseInstructionComponent';
import { KIT_REFERENCE } from './tokenizeInstruction';
import type { PaintMatcher } from '../import/matching/createPaintMatcher';
import type { MatchResult } from '../import/matching/decideMatch';
import { EVIDENCE } from '../import/matching/evidence';
import { splitWords } from '../paintText/normalize';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export interface ComponentMatch {
  /** The code, standard or name that identifies the component. */
  query: string;
  /** One for each code, or one for the name. Empty for a bare standard. */
  results: MatchResult[];
}

/** A name that only other brands use is a suggestion, because it may also be a remark. */
function matchName(name: string, defaultBrandName: string, matcher: PaintMatcher): MatchResult {
  const brandMatch = matcher.matchText(name, defaultBrandName);
  if (brandMatch.evidence >= EVIDENCE.name) return brandMatch;
  const catalogMatch = matcher.matchText(name);
  if (catalogMatch.evidence < EVIDENCE.name) return brandMatch;
  const candidates = [...brandMatch.candidates.slice(0, 1), ...catalogMatch.candidates];
  return { ...catalogMatch, candidates, isCertain: false };
}

/** The name can precede or follow the usage, and a usage such as "Leather" is also a paint's name. */
function* matchTextSegments(
  { textSegments, isUsageFirst }: InstructionComponent,
  defaultBrandName: string,
  matcher: PaintMatcher,
): SlicedTask<ComponentMatch> {
  const queries = textSegments.filter(text => !/^\d/.test(text) && !KIT_REFERENCE.test(text));
  const matches: { query: string; result: MatchResult }[] = [];
  for (const query of queries.slice(0, 2)) {
    yield 0;
    matches.push({ query, result: matchName(query, defaultBrandName, matcher) });
  }
  if (isUsageFirst) matches.reverse();
  const wholeNames = matches.filter(({ result }) => result.evidence >= EVIDENCE.name);
  const longestName = maxBy(wholeNames, ({ query }) => splitWords(query).length);
  if (longestName && longestName !== wholeNames[0]) {
    // The punctuation indicates one paint and the length of the name another.
    const results = wholeNames.map(({ result }) => ({
      ...result,
      candidates: result.candidates.slice(0, 1),
      isCertain: false,
    }));
    return { query: longestName.query, results };
  }
  const bestMatch = longestName ?? maxBy(matches, ({ result }) => result.evidence);
  return { query: bestMatch?.query ?? '', results: bestMatch ? [bestMatch.result] : [] };
}

export function* matchComponent(
  component: InstructionComponent,
  defaultBrandName: string,
  matcher: PaintMatcher,
): SlicedTask<ComponentMatch> {
  if (isNameOnly(component)) return yield* matchTextSegments(component, defaultBrandName, matcher);
  yield 0;
  return {
    query: component.codes[0]?.code ?? component.standard ?? '',
    results: matchCodes(component, defaultBrandName, matcher),
  };
}
