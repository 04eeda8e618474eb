import { summarizeImport, summarizeKitList } from '../../../test/summarizeLists';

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

describe('tables side by side', () => {
  it('are read when most rows end before the last table', () => {
    const text = `Tamiya\tHumbrol\n${'XF-2\n'.repeat(3)}XF-2\t33`;

    expect(summarizeImport(text)).toEqual(['XF-2', 'XF-2', 'XF-2', 'XF-2', 'Humbrol 33']);
  });
});

describe('code ranges', () => {
  it('are refused if one line expands to more than 1,000 codes', () => {
    const text = '71.001-71.200, '.repeat(6);

    expect(() => summarizeImport(text)).toThrow('reason=lineTooLong');
  });
});

describe('a kit line near the length limit', () => {
  it('gives a requirement for each of its codes', () => {
    const text = 'XF-1, XF-2, '.repeat(160);

    expect(summarizeKitList(text)).toHaveLength(320);
  });
});
