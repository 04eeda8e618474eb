import { NO_MATCHES, queryIndex } from './queryIndex';
import type { IndexMatches } from './queryIndex';
import { buildSearchIndex } from './searchIndex';
import type { Paint } from '../catalog/paint';
import { memoizeByReference } from '../memoizeByReference';
import { runToCompletion } from '../scheduling/runToCompletion';

const getIndex = memoizeByReference((paints: readonly Paint[]) =>
  runToCompletion(buildSearchIndex(paints)),
);

/** Searches a short array, such as the custom paints, which is indexed on its first query. */
export function queryPaints(paints: readonly Paint[], query: string): IndexMatches {
  return paints.length === 0 ? NO_MATCHES : queryIndex(getIndex(paints), query);
}

/** A typing error is forgiven only if neither of two indexes matches the query as it was typed. */
export function removeRedundantCorrections(
  first: IndexMatches,
  second: IndexMatches,
): [IndexMatches, IndexMatches] {
  const hasLiteralMatch = [first, second].some(
    matches => matches.paintIndexes.length > 0 && !matches.isCorrected,
  );
  if (!hasLiteralMatch) return [first, second];
  return [first.isCorrected ? NO_MATCHES : first, second.isCorrected ? NO_MATCHES : second];
}
