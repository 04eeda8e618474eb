import { appendRequirements, createRequirementEdits } from './requirementList';
import { buildInventory } from '../../../test/buildInventory';
import { buildRequirement } from '../../../test/buildRequirement';

const white = { ...buildRequirement({ paintIds: ['white'] }), usage: 'Stripes' };
const gray = buildRequirement({ paintIds: ['gray'] });
const mix = buildRequirement({ paintIds: ['white'] }, { paintIds: ['gray'] });

describe('appendRequirements', () => {
  it.each([null, 'Stripes'])('skips a listed paint with the usage %j', usage => {
    expect(appendRequirements([white], [{ ...white, id: 'new', usage }])).toEqual([white]);
  });

  it('appends a listed paint with a new usage', () => {
    expect(appendRequirements([white], [{ ...white, id: 'new', usage: 'Spinner' }])).toHaveLength(
      2,
    );
  });

  it('appends a mix of listed paints', () => {
    expect(appendRequirements([white, gray], [mix])).toEqual([white, gray, mix]);
  });
});

describe('createRequirementEdits', () => {
  function applyToStoredRequirements(requirements, edits) {
    const createModel = {
      type: 'createModels',
      models: [{ id: 'kit', name: 'Kit', requirements }],
    };
    return buildInventory(createModel, ...edits).models.kit.requirements;
  }

  it('adds, updates and removes requirements', () => {
    const expectedRequirements = [{ ...gray, usage: 'Hull' }, mix];

    const edits = createRequirementEdits('kit', [white, gray], expectedRequirements);

    expect(applyToStoredRequirements([white, gray], edits)).toEqual(expectedRequirements);
  });

  it('keeps a requirement that another device added', () => {
    const edits = createRequirementEdits('kit', [white], []);

    expect(applyToStoredRequirements([white, gray], edits)).toEqual([gray]);
  });

  it('returns no edit for equal lists', () => {
    expect(createRequirementEdits('kit', [white], [{ ...white }])).toEqual([]);
  });
});
