import { resolveComponent } from './readiness';
import { findSubstitutes, hasSubstitute } from './substitutes';
import { buildModel } from '../../../test/buildInventory';
import { buildPaint } from '../../../test/buildPaint';
import { buildRequirement, buildStashIndex } from '../../../test/buildRequirement';
import { createComponent } from '../inventory/paintRequirement';

const standards = ['FS 34151'];
const target = buildPaint({
  id: 'target',
  name: 'Interior',
  hex: '#708F5C',
  standards,
  attributeKeys: ['binder.acrylic'],
});
const equivalent = buildPaint({
  id: 'equivalent',
  name: 'Chromate',
  hex: '#769562',
  standards,
  attributeKeys: ['binder.enamel'],
});
const similar = buildPaint({ id: 'similar', name: 'Goblin', hex: '#71905D' });
const distant = buildPaint({
  id: 'distant',
  name: 'Brick',
  hex: '#AA3A2A',
  attributeKeys: ['binder.enamel'],
});
const PAINTS = [target, equivalent, similar, distant];

function findOptions({
  owned = [],
  purchasable = [],
  models = [],
  callOut = { paintIds: ['target'] },
}) {
  const stash = buildStashIndex(PAINTS, { owned });
  return findSubstitutes(createComponent(callOut), purchasable, models, stash);
}

function findIds(options) {
  return findOptions(options).map(({ paint }) => paint.id);
}

function buildModelUsing(substitutePaintId, updatedAt = '2027-01-01T00:00:00Z') {
  const requirements = [buildRequirement({ paintIds: ['target'], substitutePaintId })];
  return { ...buildModel({ requirements }), updatedAt };
}

describe('findSubstitutes', () => {
  it('returns an equivalent before a similar color, and no distant color', () => {
    expect(findIds({ owned: [distant, similar, equivalent] })).toEqual(['equivalent', 'similar']);
  });

  it('returns a purchasable equivalent before an owned similar color', () => {
    expect(findIds({ owned: [similar], purchasable: [equivalent] })).toEqual([
      'equivalent',
      'similar',
    ]);
  });

  it('returns the equivalents of every alternative', () => {
    const callOut = { paintIds: ['distant', 'target'] };

    expect(findIds({ owned: [equivalent], callOut })).toEqual(['equivalent']);
  });

  it.each([
    [['target'], ['binder.enamel']],
    [['target', 'distant'], []],
  ])('compares the binder with each of the alternatives %j', (paintIds, expectedKeys) => {
    const [substitute] = findOptions({ owned: [equivalent], callOut: { paintIds } });

    expect(substitute.equivalent.differenceKeys).toEqual(expectedKeys);
  });

  it('returns a previous choice first, even if it is unowned and distant', () => {
    const models = [buildModelUsing('distant')];

    expect(findIds({ owned: [equivalent], models })).toEqual(['distant', 'equivalent']);
  });

  it('returns the choice of the last changed model first', () => {
    const models = [buildModelUsing('distant'), buildModelUsing('similar', '2027-01-02T00:00:00Z')];

    expect(findIds({ models })).toEqual(['similar', 'distant']);
  });
});

describe('hasSubstitute', () => {
  it.each([
    ['an equivalent', equivalent, true],
    ['a similar color', similar, false],
  ])('evaluates a stash with %s', (_description, paint, expected) => {
    const stash = buildStashIndex(PAINTS, { owned: [paint] });
    const resolved = resolveComponent(createComponent({ paintIds: ['target'] }), stash);

    expect(hasSubstitute(resolved, stash)).toBe(expected);
  });
});
