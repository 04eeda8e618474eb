import { summarizeImport } from '../../../test/summarizeLists';

describe('a very wide row', () => {
  it('is refused if it has more than 1,000 filled cells', () => {
    const text = `${'Code,Name,'.repeat(501)}\nXF-1,Flat Black`;

    expect(() => summarizeImport(text)).toThrow('reason=lineTooLong');
  });

  it('is read if its other cells are empty', () => {
    const emptyCells = ','.repeat(1500);
    const text = `Brand,Code${emptyCells}\nTamiya,XF-2${emptyCells}`;

    expect(summarizeImport(text)).toEqual(['XF-2']);
  });
});
