import { identifyPaints } from './identifyPaints';
import { queryIndex } from './queryIndex';
import { queryPaints, removeRedundantCorrections } from './queryPaints';
import type { IndexedCatalog } from './searchIndex';
import type { Catalog } from '../catalog/catalog';
import type { Paint } from '../catalog/paint';
import { memoizeByReferencePair } from '../memoizeByReference';
import { splitWords } from '../paintText/normalize';

/** Splits paints into catalog indexes and the rest, once for all keystrokes of a search. */
const splitPaints = memoizeByReferencePair((catalog: Catalog, paints: readonly Paint[]) => {
  const scope: number[] = [];
  const otherPaints: Paint[] = [];
  for (const paint of paints) {
    const paintIndex = catalog.getPaintIndex(paint.id);
    if (paintIndex === undefined) otherPaints.push(paint);
    else scope.push(paintIndex);
  }
  return { scope, otherPaints };
});

function findMatchingPaints(
  paints: readonly Paint[],
  query: string,
  indexedCatalog: IndexedCatalog | null,
): Paint[] {
  if (!indexedCatalog) return queryPaints(paints, query).paintIndexes.map(index => paints[index]!);

  const { catalog, index } = indexedCatalog;
  const { scope, otherPaints } = splitPaints(catalog, paints);
  const exactPaints = identifyPaints(indexedCatalog, query, otherPaints).paints;
  const corrections = exactPaints.length > 0 ? 'none' : 'words';
  const [catalogMatches, otherMatches] = removeRedundantCorrections(
    queryIndex(index, query, { scope, corrections }),
    queryPaints(otherPaints, query, { corrections }),
  );
  return [
    ...exactPaints.flatMap(catalog.getVariants),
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
