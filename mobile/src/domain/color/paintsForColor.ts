import { findNearestPaints } from './nearestPaints';
import type { PaintMatch } from './paintMatch';
import type { Catalog } from '../catalog/catalog';
import type { Lab, Paint } from '../catalog/paint';

const STASH_MATCH_COUNT = 3;
const CATALOG_MATCH_COUNT = 5;

/** Matches a plain color. Of the catalog, only opaque model paints can reproduce one on a kit. */
export function findPaintsForColor(
  lab: Lab,
  stashPaints: readonly Paint[],
  catalog: Catalog,
): { stashMatches: PaintMatch[]; catalogMatches: PaintMatch[] } {
  return {
    stashMatches: findNearestPaints(stashPaints, lab, { maxResultCount: STASH_MATCH_COUNT }),
    catalogMatches: findNearestPaints(catalog.getAllPaints(), lab, {
      maxResultCount: CATALOG_MATCH_COUNT,
      isIncluded: paint => paint.section === 'model' && paint.appearanceCategory === 'opaque',
    }),
  };
}
