import { findNearestPaints } from './nearestPaints';
import type { PaintMatch } from './paintMatch';
import type { Catalog } from '../catalog/catalog';
import type { Lab, Paint } from '../catalog/paint';
import { hasComparableUse, ORDINARY_COLOR } from '../equivalents/comparableUse';

const STASH_MATCH_COUNT = 3;
const CATALOG_MATCH_COUNT = 5;

/** Matches a plain color. Of the catalog, only ordinary model colors can reproduce one on a kit. */
export function findPaintsForColor(
  lab: Lab,
  stashPaints: readonly Paint[],
  catalog: Catalog,
): { stashMatches: PaintMatch[]; catalogMatches: PaintMatch[] } {
  return {
    stashMatches: findNearestPaints(stashPaints, lab, { maxResultCount: STASH_MATCH_COUNT }),
    catalogMatches: findNearestPaints(catalog.getAllPaints(), lab, {
      maxResultCount: CATALOG_MATCH_COUNT,
      isIncluded: paint => hasComparableUse(ORDINARY_COLOR, paint),
    }),
  };
}
