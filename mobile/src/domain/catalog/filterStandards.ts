import type { ColorStandard } from './catalogData';
import { splitWords } from '../search/normalize';

/** Keeps the standards whose code contains query, ignoring case, spaces and punctuation. */
export function filterStandards(
  standards: readonly ColorStandard[],
  query: string,
): ColorStandard[] {
  const queryKey = splitWords(query).join('');
  return standards.filter(({ code }) => splitWords(code).join('').includes(queryKey));
}
