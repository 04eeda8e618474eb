import { NO_MATCHES, queryIndex } from './queryIndex';
import type { IndexMatches } from './queryIndex';
import { buildSearchIndex } from './searchIndex';
import type { SearchIndex } from './searchIndex';
import type { Paint } from '../catalog/paint';
import { runToCompletion } from '../scheduling/runToCompletion';

const indexByPaints = new WeakMap<readonly Paint[], SearchIndex>();

/** Searches a short array, such as the custom paints, which is indexed on its first query. */
export function queryPaints(paints: readonly Paint[], query: string): IndexMatches {
  if (paints.length === 0) return NO_MATCHES;
  const index = indexByPaints.get(paints) ?? runToCompletion(buildSearchIndex(paints));
  indexByPaints.set(paints, index);
  return queryIndex(index, query);
}

/** A typing error is forgiven only if neither of two indexes matches the query as it was typed. */
export function removeNeedlessCorrections(
  first: IndexMatches,
  second: IndexMatches,
): [IndexMatches, IndexMatches] {
  const hasLiteralMatch = [first, second].some(
    matches => matches.paintIndexes.length > 0 && !matches.isCorrected,
  );
  if (!hasLiteralMatch) return [first, second];
  return [first.isCorrected ? NO_MATCHES : first, second.isCorrected ? NO_MATCHES : second];
}
