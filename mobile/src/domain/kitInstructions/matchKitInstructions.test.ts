import { answerQuestion, getMatchedRequirements, replaceMatchedRequirements } from './kitReview';
import { matchKitInstructions } from './matchKitInstructions';
import { buildCatalog } from '../../../test/buildCatalog';
import { buildBrand, buildPaint, buildType } from '../../../test/buildPaint';
import { buildStashIndex } from '../../../test/buildRequirement';
import { createPaintMatcher } from '../import/matching/createPaintMatcher';
import { runToCompletion } from '../scheduling/runToCompletion';
import { buildSearchIndex } from '../search/searchIndex';

function buildRange(brandName, binder, namesByCode) {
  const brand = buildBrand({ id: brandName, name: brandName });
  const type = buildType({ id: `${brandName}/${binder}`, brandId: brand.id, name: binder });
  return Object.entries(namesByCode).map(([code, name]) =>
    buildPaint({
      id: `${code}/${binder}`,
      brand,
      type,
      binder,
      code,
      name,
      standards: name.match(/RLM \d+/g) ?? [],
    }),
  );
}

const PAINTS = [
  buildRange('Tamiya', 'acrylic', {
    'XF-1': 'Flat black',
    'XF-2': 'Flat white',
    'XF-9': 'Hull red',
    'XF-19': 'Sky grey',
    'XF-71': 'Cockpit green (IJN)',
  }),
  buildRange('Tamiya', 'enamel', { 'XF-1': 'Flat black', 'XF-7': 'Flat red' }),
  buildRange('Mr Hobby', 'acrylic', { H12: 'Flat Black', H70: 'RLM 02 Gray' }),
  buildRange('Mr Hobby', 'lacquer', { C33: 'Flat Black' }),
  buildRange('Humbrol', 'enamel', { 9: 'Tan' }),
  buildRange('Revell', 'acrylic', { 8: 'Black', 9: 'Anthracite' }),
].flat();
const catalog = buildCatalog(PAINTS);
const matcher = createPaintMatcher({
  catalog,
  index: runToCompletion(buildSearchIndex(catalog.getAllPaints())),
});

function matchText(text, { kitMaker = null, ownedIds = [] } = {}) {
  let idCount = 0;
  const createUuid = () => `requirement-${idCount++}`;
  const stash = buildStashIndex(PAINTS, { owned: ownedIds.map(catalog.getPaint) });
  return runToCompletion(
    matchKitInstructions(text, { brands: catalog.brands, matcher, stash, kitMaker, createUuid }),
  );
}

function getPaintIds(requirements) {
  return requirements.flatMap(({ components }) => components.flatMap(({ paintIds }) => paintIds));
}

describe('matchKitInstructions', () => {
  it.each([
    ['XF-71 Cockpit green\tcockpit walls', 'Cockpit walls', [{ paintIds: ['XF-71/acrylic'] }]],
    [
      'A: H12 / C33 flat black - propeller',
      'Propeller',
      [{ paintIds: ['H12/acrylic', 'C33/lacquer'] }],
    ],
    [
      'XF-2 50% + XF-19 50% underside',
      'Underside',
      [{ paintIds: ['XF-2/acrylic'] }, { paintIds: ['XF-19/acrylic'] }],
    ],
    ['RLM 02 wheel wells', 'Wheel wells', [{ paintIds: [], standard: 'RLM 02' }]],
    ['Tamiya Sky grey - spinner', 'Spinner', [{ paintIds: ['XF-19/acrylic'] }]],
    ['Spinner: Sky grey', 'Spinner', [{ paintIds: ['XF-19/acrylic'] }]],
    ['Tan: Sky grey', 'Tan', [{ paintIds: ['XF-19/acrylic'] }]],
    ['Spinner -> XF-19', 'Spinner', [{ paintIds: ['XF-19/acrylic'] }]],
    ['XF-2 Revell logo', 'Revell logo', [{ paintIds: ['XF-2/acrylic'] }]],
  ])('converts %j to a requirement', (text, usage, components) => {
    expect(matchText(text)).toMatchObject({ requirements: [{ usage, components }], questions: [] });
  });

  it.each([
    ['Airfix', '9/enamel'],
    ['Revell', '9/acrylic'],
  ])('reads a bare number on a kit by %s as %s', (kitMaker, expectedId) => {
    expect(getPaintIds(matchText('9', { kitMaker }).requirements)).toEqual([expectedId]);
  });

  it("does not apply the kit maker's brand to another brand's code", () => {
    const { requirements } = matchText('H12 black', { kitMaker: 'Revell' });

    expect(getPaintIds(requirements)).toEqual(['H12/acrylic']);
  });

  it('reads H9 as Humbrol 9 on an Airfix kit when the name agrees', () => {
    const { requirements } = matchText('H9 tan', { kitMaker: 'Airfix' });

    expect(getPaintIds(requirements)).toEqual(['9/enamel']);
  });

  it('gives a mix of labels its own usage', () => {
    const { requirements } = matchText('A: XF-2 bands\nB: XF-19 seat\nA + B underside');

    expect(requirements.map(({ usage }) => usage)).toEqual(['Bands', 'Seat', 'Underside']);
  });

  it.each(['PAINTS REQUIRED', 'Cockpit', 'Stage 2', 'Spitfire 1/48'])(
    'skips the title %j',
    text => {
      expect(matchText(`${text}\nXF-2`)).toMatchObject({ questions: [], skippedTexts: [text] });
    },
  );

  it("asks about a name that only another brand than the kit maker's uses", () => {
    expect(matchText('9\nAnthracite', { kitMaker: 'Airfix' }).questions).toMatchObject([
      { suggestions: [{ id: '9/acrylic' }] },
    ]);
  });

  it('lists the alternative from the range with the most owned paints first', () => {
    const { requirements } = matchText('XF-1', { ownedIds: ['XF-7/enamel'] });

    expect(getPaintIds(requirements)).toEqual(['XF-1/enamel', 'XF-1/acrylic']);
  });

  it.each([
    '9',
    'XF-999 hull red',
    'FS 99999',
    'Tamiya 8',
    'Dark sea grey',
    'XF-2 Sea blue',
    'Tan - Sky grey',
  ])('asks a question for %j', text => {
    expect(matchText(text).questions).toMatchObject([{ lineText: text }]);
  });
});

describe('review', () => {
  const review = matchText('XF-2 + XF-999\nXF-71');

  it('leaves out a mix that has an open question', () => {
    expect(getPaintIds(getMatchedRequirements(review))).toEqual(['XF-71/acrylic']);
  });

  it('includes an answered line at its original index', () => {
    const answeredReview = answerQuestion(review, review.questions[0], 'XF-9/acrylic');

    expect(getPaintIds(getMatchedRequirements(answeredReview))).toEqual([
      'XF-2/acrylic',
      'XF-9/acrylic',
      'XF-71/acrylic',
    ]);
  });

  it('removes a skipped line and its question', () => {
    expect(answerQuestion(review, review.questions[0], null)).toEqual({
      requirements: [review.requirements[1]],
      questions: [],
      skippedTexts: [],
    });
  });

  it('keeps a line with an open question when the matched lines are removed', () => {
    expect(replaceMatchedRequirements(review, []).requirements).toEqual([review.requirements[0]]);
  });
});
