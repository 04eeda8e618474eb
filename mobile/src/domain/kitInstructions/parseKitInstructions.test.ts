import fc from 'fast-check';

import { parseKitInstructions } from './parseKitInstructions';

const BRAND_NAMES = ['Tamiya', 'Revell', 'Humbrol', 'Vallejo', 'Mr Hobby', 'Model Master'];

function parseComponents(text) {
  return parseKitInstructions(text, BRAND_NAMES).flatMap(line => line.components);
}

/** Returns one string for each line, such as "H12 / C33 + Revell 5". */
function parseCodes(text) {
  const formatCode = ({ brandName, code }) => (brandName ? `${brandName} ${code}` : code);
  return parseKitInstructions(text, BRAND_NAMES).map(({ components }) =>
    components.map(({ codes }) => codes.map(formatCode).join(' / ')).join(' + '),
  );
}

describe('codes', () => {
  it.each([
    ['XF-71 Cockpit green\tcockpit walls', 'XF-71'],
    ['X-1 ● Black / Schwarz / Noir', 'X-1'],
    ['ＸＦ－１　フラットブラック', 'XF-1'],
    ['フラットブラックXF-1', 'XF-1'],
    ['xf 2 flat white', 'XF2'],
    ['Cockpit walls: XF-71', 'XF-71'],
    ['Step 3: XF-71', 'XF-71'],
    ['MG 34 barrel X-10', 'X-10'],
    ['Seat → AK093', 'AK093'],
    ['Anthrazit, matt 9', '9'],
    ['No. 30 Matt Dark Green', '30'],
    ['Humbrol – 33 – Black', 'Humbrol 33'],
    ['Tamiya, XF-1, Flat black', 'Tamiya XF-1'],
    ['70,950 Black', '70.950'],
    ['A.MIG-0046 Matt black', 'A.MIG-0046'],
    ['4768AP Flat black', '4768AP'],
    ['21-03 Mephiston Red', '21-03'],
  ])('reads the code of %j', (text, expectedCodes) => {
    expect(parseCodes(text)).toEqual([expectedCodes]);
  });

  it.each([
    ['H12 / C33 flat black', 'H12 / C33'],
    ['H 12 C 33 MMP-047 FLAT BLACK', 'H12 / C33 / MMP-047'],
    ['H[12] [33] FLAT BLACK', 'H12 / C33'],
    ['33 H12 Flat black', 'C33 / H12'],
    ['XF-1 or XF-85', 'XF-1 / XF-85'],
    ['MC214 MMM-001 DARK IRON', 'MC214 / MMM-001'],
    ['AS-12(XF-16)', 'AS-12 / XF-16'],
    ['XF-1 Flat black or Humbrol 33', 'XF-1 / Humbrol 33'],
  ])('reads the alternatives of %j', (text, expectedCodes) => {
    expect(parseCodes(text)).toEqual([expectedCodes]);
  });

  it.each([
    'XF-1 seat B12',
    'XF-1 parts A12, B3',
    'XF-1 23 ml',
    'XF-1 x2',
    'XF-1 blades 1 to 4',
    'XF-1 wings + tail',
  ])('reads no second code from the usage of %j', text => {
    expect(parseCodes(text)).toEqual(['XF-1']);
  });

  it.each([
    'XF-1, XF-2, X-11',
    'XF-1 XF-2 X-11',
    'XF-1 (tyres) XF-2 (bands) X-11',
    'XF-1 / XF-2 / X-11 camouflage',
    'XF-1 black XF-2 white and X-11',
    'XF-1 tyres; XF-2 bands; X-11 struts',
  ])('splits the enumeration %j into lines', text => {
    expect(parseCodes(text)).toEqual(['XF-1', 'XF-2', 'X-11']);
  });

  it.each([
    ['XF-1 and H12', ['XF-1', 'H12']],
    ['TS-15 Blue XF-16 Aluminium', ['TS-15', 'XF-16']],
    ['XF-64 seat with Vallejo 70.950 belts', ['XF-64', 'Vallejo 70.950']],
  ])('splits the paints of different ranges in %j', (text, expectedCodes) => {
    expect(parseCodes(text)).toEqual(expectedCodes);
  });

  it.each(['29 30', '29 and 30', '29/30 camouflage', '29 dark earth, 30 dark green'])(
    'splits the numbers of %j into lines',
    text => {
      expect(parseCodes(text)).toEqual(['29', '30']);
    },
  );
});

describe('labels', () => {
  it.each(['A: 33', 'A = 33', '(A) 33', 'C) 33', 'C - 33', '1. 33', '2) 33', '- 33', 'Ⓐ 33'])(
    'ignores the label of %j',
    text => {
      expect(parseCodes(text)).toEqual(['33']);
    },
  );

  it('reads a leading C as a label when other lines have labels', () => {
    expect(parseCodes('B 9 Anthrazit\nC 91 Eisen')).toEqual(['9', '91']);
  });

  it('reads no label from a sentence that starts with "A"', () => {
    expect(parseCodes('A coat of primer\nC 33')).toEqual(['', 'C33']);
  });

  it('reads the lines below a label as one paint', () => {
    expect(parseComponents('A\nFlat black\nF.S. 37038\n4768AP')).toMatchObject([
      { codes: [{ code: '4768AP' }], standard: 'FS 37038' },
    ]);
  });

  it.each(['A 75% + B 25%', 'C 75% A + 25% B', 'C = A + B (3:1)', 'A:3 + B:1'])(
    'replaces the letters of %j by their paints',
    text => {
      expect(parseComponents(`A 9\nB 5\n${text}`).slice(2)).toMatchObject([
        { codes: [{ code: '9' }], parts: 3 },
        { codes: [{ code: '5' }], parts: 1 },
      ]);
    },
  );

  it('scales the parts of a mix that another mix refers to', () => {
    const components = parseComponents('A: 9 + 5\nB: 91\nA + B').slice(3);

    expect(components.map(({ parts }) => parts)).toEqual([1, 1, 2]);
  });

  it('stops expanding a mix at 8 components', () => {
    const lines = parseKitInstructions(`A: 9\n${'A: A + A\n'.repeat(40)}`, BRAND_NAMES);

    expect(Math.max(...lines.map(line => line.components.length))).toBe(8);
  });
});

describe('mixes', () => {
  it.each([
    ['XF-2 70% + XF-19 30% underside', [7, 3]],
    ['70 % XF-2 + 30 % XF-19', [7, 3]],
    ['XF-2 (70%) + XF-19 (30%)', [7, 3]],
    ['XF-2:7+XF-19:3', [7, 3]],
    ['XF-2 + XF-19 (7:3)', [7, 3]],
    ['XF-2 : XF-19 = 7 : 3', [7, 3]],
    ['7 parts XF-2 + 3 parts XF-19', [7, 3]],
    ['XF-2 x7 + XF-19 x3', [7, 3]],
    ['XF-2 + 10% XF-19', [9, 1]],
    ['XF-2 + XF-19', [1, 1]],
  ])('reads the components of %j', (text, [firstParts, secondParts]) => {
    expect(parseComponents(text)).toMatchObject([
      { codes: [{ code: 'XF-2' }], parts: firstParts },
      { codes: [{ code: 'XF-19' }], parts: secondParts },
    ]);
  });

  it('reads a Revell mix whose codes follow the color names', () => {
    expect(parseCodes('B 75% Weiß, matt 5 + 25% Grau, matt 57')).toEqual(['5 + 57']);
  });

  it.each([
    'B 75% 5 white\n+ 25% 57 grey',
    'B 5 white 75% +\n57 grey 25%',
    'B 75% 5 white\n25% 57 grey',
    'B\n75%\nWeiß, matt 5\nwhite, matt\n+\n25%\nGrau, matt 57',
  ])('joins the lines of the mix %j', text => {
    expect(parseCodes(text)).toEqual(['5 + 57']);
  });

  it('reads a leading plus on every line as a bullet', () => {
    expect(parseCodes('+ XF-1\n+ XF-2')).toEqual(['XF-1', 'XF-2']);
  });

  it('reads alternatives within a mix', () => {
    expect(parseCodes('H1/C1 80% + H2/C2 20%')).toEqual(['H1 / C1 + H2 / C2']);
  });
});

describe('standards', () => {
  it.each([
    ['RLM 02 wheel wells', 'RLM 02'],
    ['H70 C60 RLM02 GRAY', 'RLM 02'],
    ['F.S. 36118', 'FS 36118'],
    ['ral-7028', 'RAL 7028'],
    ['BS381C:637', 'BS 637'],
  ])('normalizes the standard of %j', (text, expectedStandard) => {
    expect(parseComponents(text)).toMatchObject([{ standard: expectedStandard }]);
  });

  it.each(['RLM 70/71 upper surfaces', 'RLM 70 and RLM 71'])('reads both standards of %j', text => {
    expect(parseComponents(text)).toMatchObject([{ standard: 'RLM 70' }, { standard: 'RLM 71' }]);
  });
});

describe('headings', () => {
  it('applies a brand heading to the lines below it', () => {
    const lines = parseKitInstructions('Humbrol paints:\n33\n\nRevell\n9', BRAND_NAMES);

    expect(lines.map(line => line.brandName)).toEqual(['Humbrol', 'Revell']);
  });

  it('applies the brands of a table header to its columns', () => {
    const table =
      'Mr.Hobby\tVallejo\tModel Master\tTamiya\tHumbrol\nFlat black\t33 H12\t950\t---\tXF1\t33';

    expect(parseCodes(table)).toEqual(['C33 / H12 / Vallejo 950 / XF1 / Humbrol 33']);
  });
});

describe('text', () => {
  it('splits the text around the codes into segments', () => {
    expect(parseComponents('A: H12 / C33 flat black - propeller')).toMatchObject([
      { textSegments: ['flat black', 'propeller'] },
    ]);
  });

  it('keeps a line that has no code', () => {
    expect(parseComponents('Dark sea grey')).toMatchObject([
      { codes: [], textSegments: ['Dark sea grey'] },
    ]);
  });

  it('splits a list of names into lines with their own brands', () => {
    const lines = parseKitInstructions('Tamiya Sky, Revell Anthracite, matt', BRAND_NAMES);

    expect(lines.map(line => line.brandName)).toEqual(['Tamiya', 'Revell']);
  });

  it('returns at least one component for each line of arbitrary input', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text =>
        parseKitInstructions(text, BRAND_NAMES).every(line => line.components.length > 0),
      ),
      { seed: 1 },
    );
  });
});
