import { normalizeText } from '../paintText/normalize';

const MAX_RECENT_QUERY_COUNT = 8;

/** Puts query first and drops an earlier spelling of it. */
export function addRecentQuery(recentQueries: readonly string[], query: string): string[] {
  const queryKey = normalizeText(query);
  if (queryKey === '') return [...recentQueries];
  const otherQueries = recentQueries.filter(recentQuery => normalizeText(recentQuery) !== queryKey);
  return [query.trim(), ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT);
}
