import type { ColorStandard } from './catalogData';
import { compactText } from '../paintText/normalize';

/** Keeps the standards whose code contains query, ignoring case, spaces and punctuation. */
export function filterStandards(
  standards: readonly ColorStandard[],
  query: string,
): ColorStandard[] {
  const queryKey = compactText(query);
  return standards.filter(({ code }) => compactText(code).includes(queryKey));
}
