import type { Paint } from '../catalog/paint';
import { memoizeByReference } from '../memoizeByReference';

export type PaintUse = Pick<Paint, 'attributeKeys' | 'appearanceCategory' | 'section'>;

export const ORDINARY_COLOR: PaintUse = {
  attributeKeys: [],
  appearanceCategory: 'opaque',
  section: 'model',
};

/** A color can be applied in these ways. An ink or a glaze is a transparent color. */
const INTERCHANGEABLE_KEYS = ['use.airbrush', 'use.spray', 'use.ink', 'use.glaze'];
const SPECIAL_KEYS = [
  'binder.oil',
  'effect.colorShift',
  'effect.fluorescent',
  'effect.glitter',
  'effect.glow',
  'opacity.colorless',
];

/** Returns an empty string for an ordinary color. Paints share their attributeKeys arrays. */
const getProductKind = memoizeByReference((attributeKeys: readonly string[]) =>
  attributeKeys
    .filter(key =>
      key.startsWith('use.') ? !INTERCHANGEABLE_KEYS.includes(key) : SPECIAL_KEYS.includes(key),
    )
    .join(),
);

/**
 * Whether candidate does the job of reference. An ordinary model color also replaces a craft, art
 * or drybrush paint, but not the other way round.
 */
export function hasComparableUse(reference: PaintUse, candidate: PaintUse): boolean {
  const referenceKind = getProductKind(reference.attributeKeys);
  const candidateKind = getProductKind(candidate.attributeKeys);
  return (
    candidate.appearanceCategory === reference.appearanceCategory &&
    (candidate.section === 'model' || candidate.section === reference.section) &&
    (candidateKind === referenceKind || (candidateKind === '' && referenceKind === 'use.drybrush'))
  );
}

/** True for a wash, a primer, a varnish and their like, which makers sell in minor ranges. */
export function isSpecialProduct({ attributeKeys }: PaintUse): boolean {
  return getProductKind(attributeKeys) !== '';
}

export function isWash({ attributeKeys }: PaintUse): boolean {
  return attributeKeys.includes('use.wash');
}

/** References with the same key have the same comparable paints. */
export function getUseKey({ section, appearanceCategory, attributeKeys }: PaintUse): string {
  return `${section} ${appearanceCategory} ${getProductKind(attributeKeys)}`;
}
