import { uniqBy } from 'es-toolkit';

import { isSpecialProduct } from './comparableUse';
import type { Equivalent } from './equivalent';
import { findEquivalents } from './rankEquivalents';
import type { Catalog } from '../catalog/catalog';
import type { Brand, Paint, PaintType } from '../catalog/paint';

interface OverviewScope {
  catalog: Catalog;
  stashPaints: readonly Paint[];
  preferredTypes: readonly PaintType[];
}

export interface EquivalentsOverview {
  stash: Equivalent[];
  /** The best paint of each preferred type, unless it is among stash. */
  preferred: Equivalent[];
  /** The same for each other type: equivalents first, then by the brand's popularity. */
  other: Equivalent[];
  preferredTypesWithoutMatch: PaintType[];
  popularBrandsWithoutMatch: Brand[];
}

const MAX_STASH_RESULT_COUNT = 5;
/** The remaining brands are hard to buy. Closest color still finds their paints. */
const SEARCHED_BRAND_COUNT = 46;
const REPORTED_BRAND_COUNT = 7;

function getOtherTypes(reference: Paint, { catalog, preferredTypes }: OverviewScope): PaintType[] {
  const includesMinorTypes = isSpecialProduct(reference);
  return catalog.brands
    .map(brand =>
      catalog
        .getTypesOfBrand(brand.id)
        .filter(type => type.isMain || includesMinorTypes)
        .filter(type => catalog.getSectionOfType(type.id) === reference.section),
    )
    .filter(types => types.length > 0)
    .slice(0, SEARCHED_BRAND_COUNT)
    .flat()
    .filter(type => type !== reference.type && !preferredTypes.includes(type));
}

function findBestOfEachType(
  reference: Paint,
  types: readonly PaintType[],
  catalog: Catalog,
): Map<PaintType | null, Equivalent> {
  const candidates = types
    .flatMap(type => catalog.getPaintsOfType(type.id))
    .filter(paint => paint.id === paint.variantGroupId);
  const results = uniqBy(findEquivalents(reference, candidates, catalog), ({ paint }) => paint.type);
  return new Map(results.map(result => [result.paint.type, result]));
}

/** Searches the stash, then the preferred types, then the other main types. */
export function buildEquivalentsOverview(
  reference: Paint,
  scope: OverviewScope,
): EquivalentsOverview {
  const { catalog, stashPaints } = scope;
  const preferredTypes = scope.preferredTypes.filter(type => type !== reference.type);
  const otherTypes = getOtherTypes(reference, scope);
  const searchedTypes = [...preferredTypes, ...otherTypes];
  const stash = findEquivalents(reference, stashPaints, catalog).slice(0, MAX_STASH_RESULT_COUNT);
  const bestByType = findBestOfEachType(reference, searchedTypes, catalog);

  const stashGroupIds = stash.map(({ paint }) => paint.variantGroupId);
  const getBestOfTypes = (types: readonly PaintType[]): Equivalent[] =>
    types
      .flatMap(type => bestByType.get(type) ?? [])
      .filter(({ paint }) => !stashGroupIds.includes(paint.variantGroupId));
  const lacksMatch = (brand: Brand): boolean => {
    const brandTypes = searchedTypes.filter(type => type.brandId === brand.id);
    return brand !== reference.brand && brandTypes.length > 0 && !brandTypes.some(type => bestByType.has(type));
  };

  const otherResults = getBestOfTypes(otherTypes);
  return {
    stash,
    preferred: getBestOfTypes(preferredTypes),
    other: [
      ...otherResults.filter(({ grade }) => grade === 'equivalent'),
      ...otherResults.filter(({ grade }) => grade === 'similar'),
    ],
    preferredTypesWithoutMatch: preferredTypes.filter(type => !bestByType.has(type)),
    popularBrandsWithoutMatch: catalog.brands.slice(0, REPORTED_BRAND_COUNT).filter(lacksMatch),
  };
}
