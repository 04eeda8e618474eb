import { sortModels } from './sortModels';
import { buildModel } from '../../../test/buildInventory';
import { buildPaint } from '../../../test/buildPaint';
import { buildRequirement, buildStashIndex } from '../../../test/buildRequirement';

const red = buildPaint({ id: 'red' });
const blue = buildPaint({ id: 'blue' });
const MODELS = [
  buildModel({
    name: 'F-16',
    createdAt: '2026-03-01T00:00:00Z',
    updatedAt: '2026-03-01T00:00:00Z',
  }),
  buildModel({
    name: 'F-4',
    scaleDenominator: 72,
    createdAt: '2026-02-01T00:00:00Z',
    updatedAt: '2026-05-01T00:00:00Z',
    requirements: [buildRequirement(red)],
  }),
  buildModel({
    name: 'Étendard',
    scaleDenominator: 144,
    createdAt: '2026-01-01T00:00:00Z',
    updatedAt: '2026-04-01T00:00:00Z',
    requirements: [buildRequirement(red, blue)],
  }),
];

describe('sortModels', () => {
  it.each([
    ['updated', ['F-4', 'Étendard', 'F-16']],
    ['created', ['F-16', 'F-4', 'Étendard']],
    ['name', ['Étendard', 'F-4', 'F-16']],
    ['scale', ['F-4', 'Étendard', 'F-16']],
    ['fewestMissing', ['F-4', 'Étendard', 'F-16']],
  ])('sorts by %s', (sortOrder, expectedNames) => {
    const sortedModels = sortModels(MODELS, sortOrder, buildStashIndex([red, blue]));

    expect(sortedModels.map(model => model.name)).toEqual(expectedNames);
  });
});
