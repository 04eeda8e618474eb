import { suggestPurchases } from './suggestPurchases';
import { buildModel } from '../../../test/buildInventory';
import { buildPaint } from '../../../test/buildPaint';
import { buildRequirement, buildStashIndex } from '../../../test/buildRequirement';
import { runToCompletion } from '../scheduling/runToCompletion';

const PAINTS = ['red', 'green', 'blue'].map(id => buildPaint({ id }));
const [red, green, blue] = PAINTS;

function buildModelNeeding(paints, overrides = {}) {
  return buildModel({ requirements: paints.map(paint => buildRequirement(paint)), ...overrides });
}

function getSuggestions(models, { toBuy = [], maxResultCount = 10 } = {}) {
  return runToCompletion(
    suggestPurchases(models, buildStashIndex(PAINTS, { toBuy }), maxResultCount),
  );
}

function suggestPaintIds(models) {
  return getSuggestions(models).map(({ paint }) => paint.id);
}

describe('suggestPurchases', () => {
  it('ranks a paint that completes a model above paints that more models need', () => {
    const models = [[red, green], [red, green], [red, green], [blue]].map(paints =>
      buildModelNeeding(paints),
    );

    expect(suggestPaintIds(models)).toEqual(['blue', 'red', 'green']);
  });

  it('ranks by shared need when no paint completes a model', () => {
    const models = [buildModelNeeding([red, green]), buildModelNeeding([blue, green])];

    expect(suggestPaintIds(models)[0]).toBe('green');
  });

  it('ignores wishlist kits', () => {
    expect(suggestPaintIds([buildModelNeeding([red], { isOnWishlist: true })])).toEqual([]);
  });

  it('keeps the best maxResultCount suggestions', () => {
    const models = [buildModelNeeding([red, green]), buildModelNeeding([blue])];

    expect(getSuggestions(models, { maxResultCount: 1 })).toMatchObject([
      { paint: { id: 'blue' } },
    ]);
  });

  it('treats the paints on To-buy as bought', () => {
    const model = buildModelNeeding([red, green]);

    expect(getSuggestions([model], { toBuy: [red] })).toMatchObject([
      { paint: { id: 'green' }, completedModels: [model] },
    ]);
  });

  it.each(['finished', 'disposed'])('ignores a %s model', status => {
    expect(suggestPaintIds([buildModelNeeding([red], { status })])).toEqual([]);
  });
});
