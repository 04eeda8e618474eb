import fc from 'fast-check';

import { buildBrand, buildPaint } from './buildPaint';

/** Repeats a few colors so that equal ΔE values and identical map positions occur. */
export const hexArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constantFrom('#FFFFFF', '#000000', '#808080', '#0000FF') },
  {
    weight: 5,
    arbitrary: fc.noBias(fc.nat(0xffffff)).map(value => `#${value.toString(16).padStart(6, '0')}`),
  },
);

const paintFieldsArbitrary = fc.record({
  hex: fc.option(hexArbitrary),
  brand: fc.nat(3).map(popularityRank => buildBrand({ popularityRank })),
  appearanceCategory: fc.constantFrom('opaque', 'metallic'),
  section: fc.constantFrom('model', 'art'),
  variantGroupId: fc.nat(150).map(String),
});

export const paintsArbitrary = fc
  .array(paintFieldsArbitrary, { maxLength: 200, size: 'max' })
  .map(records => records.map((fields, index) => buildPaint({ ...fields, id: `paint-${index}` })));
