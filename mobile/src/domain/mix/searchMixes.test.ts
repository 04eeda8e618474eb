import { Color } from 'spectral.js';

import { mixPigments } from './pigment';
import { findSufficientPaints, searchMixes } from './searchMixes';
import { buildPaint } from '../../../test/buildPaint';
import { runToCompletion } from '../scheduling/runToCompletion';

const HEX_BY_ID = {
  white: '#F5F5F5',
  black: '#1A1A1A',
  yellow: '#F2D21B',
  blue: '#1E4F9E',
  red: '#C62828',
  cream: '#F5F0E4',
};
const { white, black, yellow, blue, red, cream } = Object.fromEntries(
  Object.entries(HEX_BY_ID).map(([id, hex]) => [id, buildPaint({ id, hex })]),
);

function mixPaints(...portions) {
  return mixPigments(portions.map(([paint, parts]) => ({ pigment: new Color(paint.hex), parts })));
}

function findRecipes(paints, target) {
  return runToCompletion(searchMixes(paints, target)).map(recipe =>
    Object.fromEntries(recipe.components.map(({ paint, parts }) => [paint.id, parts])),
  );
}

describe('mixPigments', () => {
  it('mixes yellow and blue to green', () => {
    const [, a] = mixPaints([yellow, 1], [blue, 1]);

    expect(a).toBeLessThan(-15);
  });

  it('treats 2 parts as 1 part added twice', () => {
    const expectedLab = mixPaints([white, 1], [white, 1], [red, 1]).map(value =>
      expect.closeTo(value),
    );

    expect(mixPaints([white, 2], [red, 1])).toEqual(expectedLab);
  });
});

describe('searchMixes', () => {
  const paints = [white, black, yellow, blue, red];

  it('recovers a recipe of two paints', () => {
    expect(findRecipes(paints, mixPaints([yellow, 3], [blue, 1]))[0]).toEqual({
      yellow: 3,
      blue: 1,
    });
  });

  it('recovers a recipe of three paints', () => {
    const target = mixPaints([white, 3], [yellow, 1], [red, 2]);

    expect(findRecipes(paints, target)[0]).toEqual({ white: 3, yellow: 1, red: 2 });
  });

  it('puts a pair before a triple that is not noticeably closer', () => {
    const recipes = findRecipes(
      [white, cream, black],
      mixPaints([white, 1], [cream, 1], [black, 1]),
    );

    expect(recipes.map(recipe => Object.keys(recipe).length)).toEqual([2, 2, 3, 2]);
  });

  it('offers no triple when a pair already matches', () => {
    const recipes = findRecipes(paints, mixPaints([yellow, 3], [blue, 1]));

    expect(recipes.map(recipe => Object.keys(recipe).length)).toEqual([2, 2, 2]);
  });

  it.each([
    { binder: 'enamel' },
    { appearanceCategory: 'metallic' },
    { appearanceCategory: 'transparent' },
    { attributeKeys: ['use.spray'] },
    { hex: null, lab: null },
  ])('does not mix an opaque acrylic with a paint that has %j', fields => {
    expect(findRecipes([white, { ...black, ...fields }], [50, 0, 0])).toEqual([]);
  });

  it('does not mix paints of unknown binder', () => {
    const unknownPaints = [white, black].map(paint => ({ ...paint, binder: null }));

    expect(findRecipes(unknownPaints, [50, 0, 0])).toEqual([]);
  });
});

describe('findSufficientPaints', () => {
  it.each([
    [2.5, 1],
    [0.5, 0],
  ])('for a paint at ΔE 3 and a recipe at ΔE %d, returns %i paints', (deltaE, expectedCount) => {
    const grey = buildPaint({ lab: [53, 0, 0] });

    expect(findSufficientPaints([grey], [50, 0, 0], { deltaE })).toHaveLength(expectedCount);
  });
});
