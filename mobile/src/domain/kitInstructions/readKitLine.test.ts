import { readKitList, summarizeKitList } from '../../../test/summarizeLists';

describe('the amounts of a mix', () => {
  it.each([
    ['two parts XF-2 and one part XF-19', 'XF-2:2 + XF-19:1'],
    ['XF-2 + XF-19, 4 to 1', 'XF-2:4 + XF-19:1'],
    ['XF-2 + XF-19 (2/1)', 'XF-2:2 + XF-19:1'],
    ['XF-2 + XF-19 1:10', 'XF-2:1 + XF-19:10'],
    ['XF-2 and XF-19 in equal parts', 'XF-2:1 + XF-19:1'],
    ['XF-2 + XF-19 + XF-1 in equal parts', 'XF-2:1 + XF-19:1 + XF-1:1'],
    ['XF-2 + XF-19 + XF-1 50/30/20', 'XF-2 50% + XF-19 30% + XF-1 20%'],
    ['XF-2 + XF-19\n80% + 20%', 'XF-2 80% + XF-19 20%'],
    ['XF-2 with 20% XF-19', 'XF-2 80% + XF-19 20%'],
    ['XF-2 with a drop of XF-19', 'XF-2:1 + XF-19 trace'],
    ['XF-2 + une goutte de XF-19', 'XF-2:1 + XF-19 trace'],
  ])('are read from %j', (text, expectedMix) => {
    expect(summarizeKitList(text)).toEqual([expectedMix]);
  });

  it('follow Japanese names', () => {
    expect(summarizeKitList('レッド5：ホワイト1', 'Bandai')).toEqual(['C3:5 + C1:1']);
  });

  it.each(['XF-2 5ml + XF-19 1ml', 'XF-2 70 + XF-19 30'])('are listed as not read in %j', text => {
    expect(readKitList(text).skippedTexts).toContain(text);
  });
});

describe('a recipe', () => {
  it.each([' / ', ' -> ', ' - ', ' (base) / ', ' followed by '])(
    'has each name that %j separates',
    separator => {
      const names = ['Leadbelcher', 'Nuln Oil', 'Calgar Blue'];

      expect(summarizeKitList(names.join(separator), 'Games Workshop')).toEqual(names);
    },
  );

  it.each([
    ['2:1 Lahmian Medium : Nuln Oil', 'Lahmian Medium:2 + Nuln Oil:1'],
    ['50/50 Khorne Red and Abaddon Black', 'Khorne Red 50% + Abaddon Black 50%'],
  ])('has a mix in %j', (text, expectedMix) => {
    expect(summarizeKitList(text, 'Games Workshop')).toEqual([expectedMix]);
  });
});

describe('a code with the form of a part number', () => {
  it('is a question among part numbers', () => {
    expect(summarizeKitList('XF-1\nB12\nC5', 'Tamiya')).toEqual(['XF-1', '?', '?']);
  });
});
