import { difference, intersection, uniq } from 'es-toolkit';

/** Like union, which is several times slower on Hermes because it builds a Set of all ids. */
export function appendMissingIds(ids: string[], addedIds: readonly string[]): string[] {
  return ids.concat(difference(uniq(addedIds), intersection(ids, addedIds)));
}
