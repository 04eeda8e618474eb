import { maxBy } from 'es-toolkit';

import { matchCodes } from './matchCodes';
import { type InstructionComponent, isNameOnly } from './parseInstructionComponent';
import { KIT_REFERENCE } from './tokenizeInstruction';
import { hasCodeOrName, type PaintMatcher } from '../import/matching/createPaintMatcher';
import { splitWords } from '../paintText/normalize';
import type { Resolution } from '../paintText/resolution';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export interface ComponentMatch {
  /** The code, standard or name that identifies the component. */
  query: string;
  /** One for each code, or one for the name. Empty for a bare standard. */
  results: Resolution[];
}

/** The name can precede or follow the usage, and a usage such as "Leather" is also a paint's name. */
function* matchTextSegments(
  { textSegments, isUsageFirst }: InstructionComponent,
  defaultBrandName: string,
  matcher: PaintMatcher,
): SlicedTask<ComponentMatch> {
  const queries = textSegments.filter(text => !/^\d/.test(text) && !KIT_REFERENCE.test(text));
  const matches: { query: string; result: Resolution }[] = [];
  for (const query of queries.slice(0, 2)) {
    yield 0;
    matches.push({ query, result: matcher.matchText(query, defaultBrandName) });
  }
  if (isUsageFirst) matches.reverse();
  const wholeNames = matches.filter(({ result }) => hasCodeOrName(result));
  const longestName = maxBy(wholeNames, ({ query }) => splitWords(query).length);
  if (longestName && longestName !== wholeNames[0]) {
    // The punctuation indicates one paint and the length of the name another.
    const results = wholeNames.map(({ result }): Resolution => ({
      ...result,
      paints: result.paints.slice(0, 1),
      status: 'ambiguous',
      reason: 'conflict',
    }));
    return { query: longestName.query, results };
  }
  const bestMatch =
    longestName ?? matches.find(({ result }) => result.status !== 'unknown') ?? matches[0];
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
