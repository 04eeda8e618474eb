import { readImport } from './readImport';
import { buildCatalogWithSets, buildPaintSet } from '../../../test/buildCatalog';
import { IMPORT_PAINTS } from '../../../test/importCatalog';
import { createPaintResolver } from '../paintText/createPaintResolver';
import { runToCompletion } from '../scheduling/runToCompletion';
import { buildCatalogIndex } from '../search/searchIndex';

const catalog = buildCatalogWithSets(
  IMPORT_PAINTS,
  [
    { code: '70.183', name: 'Rust, stains and streaking effects' },
    { code: 'XF60', name: 'Desert' },
  ].map(fields =>
    buildPaintSet({ ...fields, id: fields.code, brandId: 'vallejo', paintIds: ['v950', 'v001'] }),
  ),
);
const resolver = createPaintResolver({
  catalog,
  index: runToCompletion(buildCatalogIndex(catalog)),
});

function readEntries(text: string) {
  return runToCompletion(readImport(text, resolver)).entries;
}

it.each([
  ['70.183', ['v950', 'v001']],
  ['Vallejo 70.183 Rust, stains and streaking effects', ['v950', 'v001']],
  ['70.183, X-11', ['v950', 'v001', 'x11']],
  ['Boxes:\n70.183', ['v950', 'v001']],
  ['Brand,Code,Name\nVallejo,70183,Rust set', ['v950', 'v001']],
  ['Vallejo\nXF60', ['v950', 'v001']],
  ['XF60', ['xf60']],
])('reads %j as the paints %j', (text, expectedIds) => {
  expect(readEntries(text).map(entry => entry.resolution.paints[0]?.id)).toEqual(expectedIds);
});

it('gives the count of a set to each of its paints', () => {
  expect(readEntries('2x 70.183').map(entry => entry.stock.quantity)).toEqual([2, 2]);
});
