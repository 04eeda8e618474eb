import { migrateCatalogFile } from './migrateCatalogFile';
import FORMAT_2_FILES from '../../../test/formatFixtures/catalogFormat2.json';
import { createCatalog } from '../../domain/catalog/catalog';
import { runToCompletion } from '../../domain/scheduling/runToCompletion';

function migrateFixture() {
  const text = FORMAT_2_FILES['catalog/catalog.json'];
  return createCatalog(runToCompletion(migrateCatalogFile(text)).data);
}

it('keeps every field of a paint', () => {
  expect(migrateFixture().getPaint('tamiya/flat-black')).toMatchObject({
    brand: { name: 'Tamiya' },
    type: { name: 'Acrylics' },
    code: 'XF-1',
    name: 'Flat black',
    hex: '#1A1A1A',
    lab: [9.26, 0.5, -1.25],
    standards: ['FS 37038', 'RAL 9005'],
    binder: 'acrylic',
    attributeKeys: ['binder.acrylic', 'finish.matte'],
    appearanceCategory: 'opaque',
    section: 'model',
    volumeMl: 10,
    variantGroupId: 'tamiya/flat-black',
    isDiscontinued: false,
    replacementId: null,
    codeAliases: ['81701'],
    barcodes: ['45035593'],
    sortIndex: 0,
  });
});

it('keeps the references of a variant to other paints', () => {
  expect(migrateFixture().getPaint('tamiya/flat-black-23ml')).toMatchObject({
    variantGroupId: 'tamiya/flat-black',
    replacementId: 'tamiya/flat-black',
  });
});

it('gives no lab to a paint without a color', () => {
  expect(migrateFixture().getPaint('revell/verduenner').lab).toBeNull();
});

it('keeps the former id of a renamed paint', () => {
  expect(migrateFixture().getPaint('tamiya/black').id).toBe('tamiya/flat-black');
});

it('returns null for a file of an unknown format', () => {
  expect(runToCompletion(migrateCatalogFile('{"formatVersion":99,"content":{}}'))).toBeNull();
});
