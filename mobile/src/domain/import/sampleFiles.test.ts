import { readImport } from './readImport';
import { readImportFile } from './readImportFile';
import { listResolver } from '../../../test/listCatalog';
import { readSample, readSampleBytes } from '../../../test/runImport';
import { summarizeImport } from '../../../test/summarizeLists';
import { runToCompletion } from '../scheduling/runToCompletion';

it.each([
  ['annotated-markdown.md', 'skipped, Kantor Blue, Leadbelcher, Agrax Earthshade, WP3199'],
  ['buy-column.csv', '70.950 ×2 owned and to buy, 70.951, 70.957 to buy'],
  ['code-range.txt', '71.001, 71.002, 71.003, 71.004'],
  [
    'column-per-brand.csv',
    '70.950, 70.951, 70.957, XF-1, XF-2, XF-7, Abaddon Black, Mephiston Red, Nuln Oil',
  ],
  ['german-windows-1252.csv', '70.951 ×2, 70.950, Revell 361'],
  ['japanese-names.csv', 'XF-1, XF-63, Gaianotes 002, C80'],
  ['name-in-code-column.csv', 'H12, SF284, T106, ALC-113'],
  ['owned-and-want.csv', '70.950, 70.951 to buy, 70.957 owned and to buy'],
  ['owned-count.csv', '70.950 ×3, skipped'],
  ['owned-japanese-marks.csv', 'C1, skipped, skipped, LP-1'],
  [
    'owned-words.csv',
    '70.950, skipped, 70.957, skipped, skipped, 70.962 to buy, ?, skipped, ?, skipped',
  ],
  ['owned-yn.csv', '70.950, skipped'],
  ['paintrack-humbrol-blacks.csv', 'Humbrol 21 ×2, Humbrol 85, Humbrol 22 ×3'],
  ['paintrack-pot-becomes-spray.csv', 'RE-1'],
  ['paste-2x-short-code.txt', 'Humbrol 33 ×2, Humbrol 11 ×3, Revell 90 ×2'],
  ['paste-commas-without-space.txt', 'XF-1, XF-2, 70.950, 70.951, Humbrol 33, Humbrol 34'],
  ['paste-dropped-codes.txt', '70.968 ×2, 70.962, AK11001, AK11029, XF-81, XF-82, XF-83'],
  [
    'paste-names-with-quantity.txt',
    'Nuln Oil ×2, Agrax Earthshade, Leadbelcher ×2, Retributor Armour',
  ],
  ['paste-tab-bullets.txt', 'XF-1, XF-2, XF-60 ×2, 70.950, 70.951, 70.957, Humbrol 33, Humbrol 11'],
  ['paste-x2-becomes-white.txt', 'XF-1 ×2, XF-2 ×3, XF-66 ×2, XF-63 ×2'],
  ['price-in-line.md', 'Pro Acryl 001, ?, 72.104, ?'],
  ['qty-owned.csv', '70.950 ×3, skipped'],
  ['section-heading-wrong-brand.csv', '?'],
  [
    'section-headings.csv',
    'XF-1 ×2, X-11, Humbrol 33, Humbrol 11, Revell 08, Revell 90, Abaddon Black, 70.950',
  ],
  ['sections-wider-second-header.csv', 'Abaddon Black, Mephiston Red ×2, Nuln Oil, 70.950, 70.951'],
  ['sheet-per-brand.xlsx', '70.950, XF-1'],
  ['shift-jis.csv', 'XF-1, C33'],
  ['shifted-columns.csv', 'Caliban Green, Seraphim Sepia ×2, 70.986'],
  ['short-code-among-range.txt', '70.950, 70.951, 70.957, 70.822, 70.953'],
  ['side-by-side.csv', '70.950, 70.951, 70.957, XF-1 ×2, XF-2, XF-7'],
  ['status.csv', '70.950, 70.951 to buy, skipped, 70.953 to buy, skipped, skipped, ?'],
  ['tamiya-codes-without-brand.csv', 'XF-4, XF-52, X-4, X-16 ×2, X-25'],
  ['unrecognized-brand-header.csv', '70.878 ×2, Revell 30, LC51 ×3, Revell 87'],
  ['utf-16.csv', 'Humbrol 33, XF-61 ×2'],
  ['vallejo-single-col-de.csv', '70.950, 70.951, 70.900, 70.820, 71.010'],
  ['want-column.csv', '70.950, 70.951 to buy, 70.957 to buy, 70.953'],
])('reads %s', async (fileName, expectedRows) => {
  const source = await readImportFile(fileName, readSampleBytes(fileName));

  expect(summarizeImport(source).join(', ')).toBe(expectedRows);
});

it('suggests kits for a table of kit makers without a scale', () => {
  const content = runToCompletion(
    readImport(readSample('kit-list-without-scale.csv'), listResolver),
  );

  expect(content).toMatchObject({ kind: 'columns', layout: { kind: 'models' } });
});

it('reads no negated status of a kit as finished', () => {
  const { entries } = runToCompletion(
    readImport(readSample('kits-negated-status.csv'), listResolver),
  );

  expect(entries.map(entry => entry.status).join(' ')).toBe(
    'planned planned building planned building building',
  );
});
