import { countMissingPaints, sortModels } from './sortModels';
import { buildModel } from '../../../test/buildInventory';
import { buildPaint } from '../../../test/buildPaint';
import { buildRequirement, buildStashIndex } from '../../../test/buildRequirement';
import { runToCompletion } from '../scheduling/runToCompletion';

const red = buildPaint({ id: 'red' });
const blue = buildPaint({ id: 'blue' });
const MODELS = [
  buildModel({
    id: 'F-16',
    name: 'F-16',
    createdAt: '2026-03-01T00:00:00Z',
    updatedAt: '2026-03-01T00:00:00Z',
  }),
  buildModel({
    id: 'F-4',
    name: 'F-4',
    scaleDenominator: 72,
    createdAt: '2026-02-01T00:00:00Z',
    updatedAt: '2026-05-01T00:00:00Z',
    requirements: [buildRequirement(red)],
  }),
  buildModel({
    id: 'Étendard',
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
    const missingCounts = runToCompletion(countMissingPaints(MODELS, buildStashIndex([red, blue])));

    const sortedModels = sortModels(MODELS, sortOrder, missingCounts);

    expect(sortedModels.map(model => model.name)).toEqual(expectedNames);
  });
});
