import { filterPaintSets } from './filterPaintSets';
import { identifyPaintSet } from './identifyPaintSet';
import { buildCatalogWithSets, buildPaintSet } from '../../../test/buildCatalog';
import { buildBrand, buildPaint } from '../../../test/buildPaint';

const brands = [
  buildBrand({ id: 'vallejo', name: 'Vallejo' }),
  buildBrand({ id: 'hataka', name: 'Hataka' }),
  buildBrand({ id: 'ammo', name: 'AMMO', aliases: ['Mig'] }),
  buildBrand({ id: 'lifecolor', name: 'Lifecolor' }),
  buildBrand({ id: 'icm', name: 'ICM' }),
];
const catalog = buildCatalogWithSets(
  brands.map(brand => buildPaint({ id: brand.id, brand })),
  [
    { brandId: 'vallejo', code: '71.162', name: 'RAF day fighters', barcodes: ['8429551711623'] },
    { brandId: 'hataka', code: 'HTK-AS07', name: 'Royal Air Force paint set' },
    { brandId: 'hataka', code: 'HTK-CS07', name: 'Royal Air Force paint set' },
    { brandId: 'ammo', code: 'A.MIG-7144', name: 'German Tanks', barcodes: ['0036000291452'] },
    { brandId: 'lifecolor', code: 'LP05', name: 'WWII Trains and Tracks' },
    { brandId: 'icm', code: '3026', name: 'Grey Helicopters' },
  ].map(fields => buildPaintSet({ ...fields, id: fields.code })),
);

describe('identifyPaintSet', () => {
  it.each([
    ['71.162', '71.162'],
    ['71162', '71.162'],
    ['７１．１６２', '71.162'],
    ['Vallejo Model Air 71.162 RAF Colors', '71.162'],
    ['71.162 Day Fighters 1941-45', '71.162'],
    ['htk as07', 'HTK-AS07'],
    ['Hataka AS07', 'HTK-AS07'],
    ['AMIG7144', 'A.MIG-7144'],
    ['MIG-7144', 'A.MIG-7144'],
    ['ICM 3026', '3026'],
    ['8429551711623', '71.162'],
    ['036000291452', 'A.MIG-7144'],
    ['Vallejo RAF Day Fighters paint set', '71.162'],
  ])('reads %s as %s', (text, expectedCode) => {
    expect(identifyPaintSet(catalog, text)?.code).toBe(expectedCode);
  });

  it.each([
    ['3026', 'a number without a brand'],
    ['AS07', 'a shortened code without a brand'],
    ['Tamiya LP05', 'the code of another brand'],
    ['AMMO IONIC-7144', 'the number in another range'],
    ['Vallejo 1162', 'the last digits of a code'],
    ['AMMO German Tanks', 'a name that could be that of a paint'],
    ['Vallejo RAF set', 'part of a name'],
    ['Hataka Royal Air Force paint set', 'the name of two sets'],
  ])('does not read %s, %s', text => {
    expect(identifyPaintSet(catalog, text)).toBeUndefined();
  });
});

describe('filterPaintSets', () => {
  it.each([
    ['fighters raf', ['71.162']],
    ['royal air f', ['HTK-AS07', 'HTK-CS07']],
    ['gray', ['3026']],
    ['ww2', ['LP05']],
    ['mig sets', ['A.MIG-7144']],
    ['HTK-C', ['HTK-CS07']],
    ['vallejo tanks', []],
  ])('finds for %s the codes %j', (query, expectedCodes) => {
    const paintSets = filterPaintSets(catalog, catalog.getPaintSets(), query);

    expect(paintSets.map(paintSet => paintSet.code)).toEqual(expectedCodes);
  });
});
