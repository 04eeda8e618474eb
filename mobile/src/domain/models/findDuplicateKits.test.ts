import { findDuplicateKits } from './findDuplicateKits';
import { buildModel } from '../../../test/buildInventory';

const recordedModel = buildModel({ id: 'recorded', maker: 'Revell', kitNumber: '04160' });
const MODELS = [recordedModel, buildModel({ id: 'unnumbered' })];

describe('findDuplicateKits', () => {
  it.each([
    { maker: 'revell', kitNumber: '4160' },
    { maker: null, kitNumber: '04160' },
  ])('finds the recorded kit for %j', kit => {
    expect(findDuplicateKits(MODELS, { id: 'new', ...kit })).toEqual([recordedModel]);
  });

  it('ignores the same number of another maker', () => {
    expect(findDuplicateKits(MODELS, { id: 'new', maker: 'Airfix', kitNumber: '04160' })).toEqual(
      [],
    );
  });

  it('ignores the model itself', () => {
    expect(findDuplicateKits(MODELS, recordedModel)).toEqual([]);
  });

  it('returns no model for a kit without a number', () => {
    expect(findDuplicateKits(MODELS, { id: 'new', maker: null, kitNumber: '' })).toEqual([]);
  });
});
