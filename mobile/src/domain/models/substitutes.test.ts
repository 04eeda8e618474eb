import { resolveComponent } from './readiness';
import { findSubstitutes } from './substitutes';
import { buildModel } from '../../../test/buildInventory';
import { buildPaint } from '../../../test/buildPaint';
import { buildRequirement, buildStashIndex } from '../../../test/buildRequirement';
import { createComponent } from '../inventory/paintRequirement';

const target = buildPaint({ id: 'target', hex: '#708F5C', standards: ['FS 34151'] });
const closest = buildPaint({ id: 'closest', hex: '#71905D' });
const close = buildPaint({ id: 'close', hex: '#769562' });

function findAmong(owned, models = []) {
  const stash = buildStashIndex([target, closest, ...owned.filter(paint => paint !== closest)], {
    owned,
  });
  const resolved = resolveComponent(createComponent({ paintIds: ['target'] }), stash);
  return findSubstitutes(resolved, stash, models);
}

function getIds(substitutes) {
  return substitutes.map(({ paint }) => paint.id);
}

function buildModelUsing(substitutePaintId) {
  return buildModel({
    requirements: [buildRequirement({ paintIds: ['target'], substitutePaintId })],
  });
}

describe('findSubstitutes', () => {
  it('returns the owned paints within ΔE 5, closest first', () => {
    const distant = buildPaint({ id: 'distant', hex: '#4A6A3A' });

    expect(getIds(findAmong([distant, close, closest]))).toEqual(['closest', 'close']);
  });

  it('returns a paint of unknown color that shares a standard', () => {
    const sameStandard = buildPaint({ id: 'same-standard', hex: null, standards: ['FS 34151'] });

    expect(findAmong([sameStandard])).toMatchObject([{ sharedStandard: 'FS 34151', deltaE: null }]);
  });

  it('omits a paint of another appearance category', () => {
    const metallic = buildPaint({
      ...target,
      id: 'metallic',
      variantGroupId: 'metallic',
      appearanceCategory: 'metallic',
    });

    expect(findAmong([metallic])).toEqual([]);
  });

  it('reports a different binder', () => {
    expect(findAmong([{ ...close, binder: 'enamel' }])).toMatchObject([{ hasOtherBinder: true }]);
  });

  it('accepts the binder of any alternative', () => {
    const enamel = buildPaint({ id: 'enamel', hex: '#708F5C', binder: 'enamel' });
    const stash = buildStashIndex([enamel, target, close], { owned: [close] });
    const resolved = resolveComponent(createComponent({ paintIds: ['enamel', 'target'] }), stash);

    expect(findSubstitutes(resolved, stash, [])).toMatchObject([{ hasOtherBinder: false }]);
  });

  it('returns the substitute that another model uses first', () => {
    expect(getIds(findAmong([closest, close], [buildModelUsing('close')]))).toEqual([
      'close',
      'closest',
    ]);
  });

  it('omits a previous choice that is no longer owned', () => {
    expect(getIds(findAmong([close], [buildModelUsing('closest')]))).toEqual(['close']);
  });
});
