import { mergeText } from './mergeText';

describe('mergeText', () => {
  it.each([
    ['storedText is unchanged', 'base', 'edited', 'edited'],
    ['both devices wrote the same text', 'edited', 'edited', 'edited'],
    ['editedText is unchanged', 'stored', 'base', 'stored'],
    ['storedText was cleared', '', 'edited', 'edited'],
    ['editedText was cleared and storedText changed', 'stored', '', 'stored'],
    ['both texts changed', 'stored', 'edited', 'stored\n\n———\n\nedited'],
    ['an earlier edit was merged', 'stored\n\n———\n\nbase', 'edited', 'stored\n\n———\n\nedited'],
  ])('loses no text when %s', (_, storedText, editedText, expectedText) => {
    expect(mergeText({ storedText, previousText: 'base', editedText })).toBe(expectedText);
  });

  it('does not repeat the unchanged version of an earlier conflict', () => {
    const mergedText = mergeText({
      previousText: 'hull\n\n———\n\ndeck',
      storedText: 'hull\n\n———\n\ndeck glued',
      editedText: 'hull\n\n———\n\ndeck sanded',
    });

    expect(mergedText.split('\n\n———\n\n')).toEqual(['deck glued', 'hull', 'deck sanded']);
  });
});
