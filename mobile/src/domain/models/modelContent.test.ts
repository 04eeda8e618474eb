import { EMPTY_MODEL_FILTER, filterModels, findMatchingLine, indexContent } from './modelSearch';
import { buildModel } from '../../../test/buildInventory';
import { buildPaint } from '../../../test/buildPaint';
import { buildRequirement, buildStashIndex } from '../../../test/buildRequirement';
import { runToCompletion } from '../scheduling/runToCompletion';

const black = buildPaint({ id: 'black', code: 'XF-1' });
const aluminum = buildPaint({ id: 'aluminum', code: 'XF-16' });
const wash = buildPaint({ id: 'wash', code: null, name: 'Nuln Oil' });
const MODELS = [
  buildModel({
    id: 'spitfire',
    notes: 'Etched belts\nBefore closing the fuselage, drill out the exhaust stacks',
    requirements: [buildRequirement(black), { ...buildRequirement(wash), note: 'Add retarder' }],
  }),
  buildModel({
    id: 'zero',
    name: 'Zero',
    requirements: [buildRequirement(aluminum), buildRequirement({ standard: 'RLM 02' })],
  }),
  buildModel({ id: 'hurricane', name: 'Hurricane' }),
];
const DIARY = [{ text: 'Same gray as the Hurricane' }, { text: '今日は風防をマスキングした。' }];
const stash = buildStashIndex([black, aluminum, wash]);
const context = {
  stash,
  getPaint: stash.getPaint,
  getDiaryEntries: modelId => (modelId === 'zero' ? DIARY : []),
  statusLabels: { planned: 'Planned' },
  shopsById: {},
};

function findModelIds(query) {
  const contentByModelId = runToCompletion(indexContent(MODELS, context));
  const filter = { ...EMPTY_MODEL_FILTER, query };
  return filterModels(MODELS, filter, { ...context, contentByModelId }).map(({ id }) => id);
}

describe('filterModels by content', () => {
  it.each([
    ['exhau', ['spitfire']],
    ['retarder', ['spitfire']],
    ['grey', ['zero']],
    ['風防', ['zero']],
    ['XF-1', ['spitfire']],
    ['xf 16', ['zero']],
    ['xf01', ['spitfire']],
    ['rlm 02', ['zero']],
    ['nuln', ['spitfire']],
    ['zero xf-16', ['zero']],
    ['zero exhaust', []],
    ['haust', []],
  ])('matches the query %j', (query, expectedIds) => {
    expect(findModelIds(query)).toEqual(expectedIds);
  });

  it('lists a match by name before a match by content', () => {
    expect(findModelIds('hurricane')).toEqual(['hurricane', 'zero']);
  });
});

describe('findMatchingLine', () => {
  it('starts a long line shortly before the match', () => {
    expect(findMatchingLine(MODELS[0], 'exhaust', context)).toEqual({
      kind: 'notes',
      text: '…drill out the exhaust stacks',
    });
  });

  it('returns the paint for a code', () => {
    expect(findMatchingLine(MODELS[1], 'xf 16', context).paint.id).toBe('aluminum');
  });

  it('returns undefined if the name matches', () => {
    expect(findMatchingLine(MODELS[2], 'hurricane', context)).toBeUndefined();
  });
});
