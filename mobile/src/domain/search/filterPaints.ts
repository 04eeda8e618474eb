import { splitWords } from './normalize';
import { queryPaints, removeNeedlessCorrections } from './queryPaints';
import { queryCatalog } from './searchPaints';
import type { IndexedCatalog } from './searchPaints';
import type { Paint } from '../catalog/paint';

function findMatchingPaints(
  paints: readonly Paint[],
  query: string,
  indexedCatalog: IndexedCatalog | null,
): Paint[] {
  if (!indexedCatalog) return queryPaints(paints, query).paintIndexes.map(index => paints[index]!);

  const { catalog } = indexedCatalog;
  const scope: number[] = [];
  const otherPaints: Paint[] = [];
  for (const paint of paints) {
    const paintIndex = catalog.getPaintIndex(paint.id);
    if (paintIndex === undefined) otherPaints.push(paint);
    else scope.push(paintIndex);
  }
  const [catalogMatches, otherMatches] = removeNeedlessCorrections(
    queryCatalog(indexedCatalog, query, scope),
    queryPaints(otherPaints, query),
  );
  return [
    ...catalogMatches.paintIndexes.map(catalog.getPaintAt),
    ...otherMatches.paintIndexes.map(index => otherPaints[index]!),
  ];
}

/**
 * Keeps the paints that match query, in their order. With indexedCatalog, only the custom paints
 * among them need to be indexed.
 */
export function filterPaints(
  paints: readonly Paint[],
  query: string,
  indexedCatalog: IndexedCatalog | null = null,
): readonly Paint[] {
  if (splitWords(query).length === 0) return paints;
  const matchingIds = new Set(
    findMatchingPaints(paints, query, indexedCatalog).map(({ id }) => id),
  );
  return paints.filter(paint => matchingIds.has(paint.id));
}
