import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import Papa from 'papaparse';

import { ImportError } from './parsing/ImportError';
import { IMPORT_PAINTS } from '../../../test/importCatalog';
import { PROPERTY_TEST_OPTIONS } from '../../../test/propertyTestOptions';
import { getCandidateIds, readText } from '../../../test/runImport';

const HEADER = ['Brand', 'Code', 'Name', 'Range'];

const paintsArbitrary = fc.array(
  fc.constantFrom(...IMPORT_PAINTS.filter(paint => paint.id === paint.variantGroupId)),
  { minLength: 1, maxLength: 8 },
);
const formatArbitrary = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  titleRows: fc.array(fc.constantFrom(['My paints, 2026'], ['Shelf 1', '', ''], ['']), {
    maxLength: 3,
  }),
  hasEmptyRows: fc.boolean(),
  isUpperCase: fc.boolean(),
  columnOrder: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
});

function formatTable(paints, { titleRows, hasEmptyRows, isUpperCase, columnOrder, ...options }) {
  const rows = [
    HEADER,
    ...paints.map(paint => [paint.brand.name, paint.code, paint.name, paint.type.name]),
  ]
    .map(row => columnOrder.map(columnIndex => row[columnIndex]))
    .flatMap(row => (hasEmptyRows ? [row, ['', '', '', '']] : [row]));
  const text = Papa.unparse([...titleRows, ...rows], options);
  return isUpperCase ? text.toUpperCase() : text;
}

it('matches the same paints in every table format', () => {
  fc.assert(
    fc.property(paintsArbitrary, formatArbitrary, (paints, format) => {
      expect(getCandidateIds(formatTable(paints, format))).toEqual(paints.map(paint => paint.id));
    }),
    PROPERTY_TEST_OPTIONS,
  );
});

it('returns one row with the listed code for each line of a loose list', () => {
  const markerArbitrary = fc.constantFrom('', '- ', '• ', '1. ', '[x] ');
  const separatorArbitrary = fc.constantFrom(' ', ' – ', ' - ');
  fc.assert(
    fc.property(
      paintsArbitrary,
      markerArbitrary,
      separatorArbitrary,
      (paints, marker, separator) => {
        const lines = paints.map(
          paint =>
            marker + [paint.brand.name, paint.code, paint.name].filter(Boolean).join(separator),
        );

        const codes = readText(lines.join('\n')).rows.map(row => row.candidates[0].code);

        expect(codes).toEqual(paints.map(paint => paint.code));
      },
    ),
    PROPERTY_TEST_OPTIONS,
  );
});

it('throws nothing but ImportError for arbitrary text', () => {
  const fragmentArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom(
      ',',
      ';',
      '\t',
      '"',
      '\n',
      ' – ',
      ':',
      ' ',
      'Brand,Name',
      'Scale',
      'Tamiya',
      'XF-1',
      '__proto__',
      'constructor',
    ),
  );
  fc.assert(
    fc.property(fc.array(fragmentArbitrary, { size: 'medium' }), fragments => {
      const [error] = attempt(() => readText(fragments.join('')));

      expect(error ?? new ImportError('empty')).toBeInstanceOf(ImportError);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
