import type { CatalogLookup } from './catalogLookup';
import { compactText } from './normalize';
import type { PaintCells } from './parseQuery';
import type { Catalog } from '../catalog/catalog';
import type { Paint } from '../catalog/paint';

/**
 * Most rows of an export repeat a code and its name as the catalog has them. If the code belongs to
 * one paint, this gives the result of a full resolution in a tenth of its time.
 */
export function findVerbatimPaint(
  { code, name, volumeMl }: PaintCells,
  brandIds: readonly string[],
  catalog: Catalog,
  lookup: CatalogLookup,
): Paint | undefined {
  if (!code || !name) return undefined;
  const codeKey = compactText(code);
  const paintIndexes = brandIds.flatMap(id => lookup.findByCode(codeKey, lookup.getBrandRange(id)));
  if (paintIndexes.length !== 1) return undefined;
  const paint = catalog.getPaintAt(paintIndexes[0]!);
  const isVerbatim =
    paint.code === code &&
    paint.name.toLowerCase() === name.toLowerCase() &&
    (!volumeMl || paint.volumeMl === volumeMl);
  return isVerbatim ? paint : undefined;
}
