import { difference, groupBy, intersection, isSubset, sortBy, uniqBy } from 'es-toolkit';

import { QUALIFIER_WORDS, getNameAgreement } from './evidence';
import type { PaintKeys, QueryKeys } from './paintKeys';

type Preference = (paint: PaintKeys) => number | boolean;

const APPLICATOR_WORDS = ['spray', 'marker', 'pen', 'air'];

/** Applies each preference in turn, keeping the candidates with its highest value. */
function keepPreferred(candidates: PaintKeys[], preferences: Preference[]): PaintKeys[] {
  return preferences.reduce((remaining, getValue) => {
    if (remaining.length < 2) return remaining;
    const values = remaining.map(paint => Number(getValue(paint)));
    const maxValue = Math.max(...values);
    return remaining.filter((_, index) => values[index] === maxValue);
  }, candidates);
}

/** Equal for all binders, applicators and sizes of what a brand sells under one code or name. */
export function getColorKey({ paint, code, nameKey }: PaintKeys): string {
  return `${paint.brand.id}/${code?.key ?? nameKey}`;
}

/** Returns one paint for each binder of a code, or for each type of a paint without a code. */
function selectProducts(sameColor: PaintKeys[], query: QueryKeys): PaintKeys[] {
  const products = keepPreferred(sameColor, [
    // "XF-1 enamel" names the type within the name, whereas a finish says nothing of the binder.
    ({ typeWords, nameWords }) =>
      difference(intersection(query.nameWords, typeWords), nameWords.concat(QUALIFIER_WORDS))
        .length,
    // A row means the pot unless it names a spray, marker or airbrush version.
    ({ typeWords }) => intersection(typeWords, APPLICATOR_WORDS).length === 0,
  ]);
  const groups = groupBy(products, ({ paint }) =>
    String(paint.code ? paint.binder : paint.type?.id),
  );
  return Object.values(groups).flatMap(variants =>
    keepPreferred(variants, [
      paint => getNameAgreement(query, paint),
      ({ paint }) => query.volumeMl !== null && paint.volumeMl === query.volumeMl,
      ({ paint }) => !paint.isDiscontinued,
      ({ paint }) => paint.id === paint.variantGroupId,
    ]).slice(0, 1),
  );
}

export function countSharedTypeWords(query: QueryKeys, words: string[]): number {
  return query.typeWords.filter(word => words.includes(word)).length;
}

/** Reduces candidates of equal evidence to those that the query cannot tell apart. */
export function narrowCandidates(candidates: PaintKeys[], query: QueryKeys): PaintKeys[] {
  if (candidates.length < 2) return candidates;
  const preferred = keepPreferred(candidates, [
    ({ typeWords }) => countSharedTypeWords(query, typeWords),
    // "Game Color" names that type rather than "Game Color Wash".
    ({ paint, typeWords }) =>
      query.typeWords.length > 0 && isSubset(query.typeWords.concat(paint.binder ?? []), typeWords),
    ({ paint }) => paint.section === 'model',
    ({ code }) => code !== null && code.key === query.code?.key,
  ]);
  const products = Object.values(groupBy(preferred, getColorKey)).flatMap(sameColor =>
    sortBy(selectProducts(sameColor, query), [({ paint }) => paint.binder]),
  );
  return uniqBy(products, ({ paint }) => paint.variantGroupId);
}
