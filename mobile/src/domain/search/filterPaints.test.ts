import { filterPaints } from './filterPaints';
import { buildIndexedCatalog } from '../../../test/buildCatalog';
import { buildPaint } from '../../../test/buildPaint';
import { convertCustomPaint } from '../catalog/convertCustomPaint';

const RED = buildPaint({ id: 'red', name: 'Red' });
const RUST = buildPaint({ id: 'rust', name: 'Rust red' });
const DUST = buildPaint({ id: 'dust', name: 'Dust' });
const CUSTOM = convertCustomPaint({
  id: 'custom',
  brandName: 'AKAN',
  code: null,
  name: 'Star red',
  hex: null,
});
const LIST = [RUST, CUSTOM, RED];

describe.each([
  ['with the index of the catalog', buildIndexedCatalog([RED, RUST, DUST])],
  ['before that index has loaded', null],
])('%s', (_, indexedCatalog) => {
  it('keeps the order of the list', () => {
    expect(filterPaints(LIST, 'red', indexedCatalog)).toEqual(LIST);
  });

  it('finds a custom paint', () => {
    expect(filterPaints(LIST, 'akan', indexedCatalog)).toEqual([CUSTOM]);
  });

  it('corrects a typo when nothing in the list matches', () => {
    expect(filterPaints(LIST, 'dust', indexedCatalog)).toEqual([RUST]);
  });

  it('keeps every paint for a blank query', () => {
    expect(filterPaints(LIST, ' ', indexedCatalog)).toBe(LIST);
  });
});
