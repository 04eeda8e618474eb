import { uniq } from 'es-toolkit';

import { filterPaintSets, hasSetTerm } from './filterPaintSets';
import type { Catalog } from '../catalog/catalog';
import type { PaintType } from '../catalog/paint';
import type { PaintSet } from '../catalog/paintSet';
import { memoizeByReference } from '../memoizeByReference';
import { normalizeText } from '../paintText/normalize';

const getTypePhrase = memoizeByReference((type: PaintType) => ` ${normalizeText(type.name)} `);

/** A set's name rarely has its range, so the name of a type in query must match its paints. */
function findSetsOfNamedType(catalog: Catalog, query: string): PaintSet[] {
  const text = ` ${normalizeText(query)} `;
  const namedTypes = catalog.brands
    .flatMap(brand => catalog.getTypesOfBrand(brand.id))
    .filter(type => text.includes(getTypePhrase(type)));
  return namedTypes.flatMap(type => {
    const setsOfBrand = catalog.getPaintSets().filter(({ brandId }) => brandId === type.brandId);
    return filterPaintSets(catalog, setsOfBrand, text.replace(getTypePhrase(type), ' ')).filter(
      paintSet => catalog.getPaintsOfSet(paintSet).some(paint => paint.type?.id === type.id),
    );
  });
}

/** Matches brand, code and name. If that finds none, a query with "set" can also name a type. */
export function searchPaintSets(catalog: Catalog, query: string): PaintSet[] {
  const paintSets = filterPaintSets(catalog, catalog.getPaintSets(), query);
  if (paintSets.length > 0 || !hasSetTerm(query)) return paintSets;
  return uniq(findSetsOfNamedType(catalog, query));
}
