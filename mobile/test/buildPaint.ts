import { uniq } from 'es-toolkit';

import {
  type Binder,
  type Brand,
  DEFAULT_PAINT_FIELDS,
  type Paint,
  type PaintType,
} from '../src/domain/catalog/paint';
import { convertHexToLab } from '../src/domain/color/convertColor';

export function buildBrand(overrides: Partial<Brand> = {}): Brand {
  return {
    id: 'tamiya',
    name: 'Tamiya',
    aliases: [],
    formerIds: [],
    popularityRank: 1,
    ...overrides,
  };
}

export function buildType(overrides: Partial<PaintType> = {}): PaintType {
  const { brandId = 'tamiya' } = overrides;
  return {
    id: `${brandId}/acrylics`,
    brandId,
    name: 'Acrylics',
    aliases: [],
    formerIds: [],
    codePrefixes: [],
    isMain: true,
    ...overrides,
  };
}

/** lab follows hex and variantGroupId follows id unless overrides sets them. */
export function buildPaint(overrides: Partial<Paint> = {}): Paint {
  const { id = 'tamiya/flat-black', hex = '#1A1A1A', brand = buildBrand() } = overrides;
  return {
    ...DEFAULT_PAINT_FIELDS,
    id,
    brand,
    type: buildType({ brandId: brand.id }),
    code: 'XF-1',
    name: 'Flat black',
    hex,
    lab: hex === null ? null : convertHexToLab(hex),
    binder: 'acrylic',
    attributeKeys: ['binder.acrylic', 'finish.matte'],
    appearanceCategory: 'opaque',
    section: 'model',
    volumeMl: 10,
    variantGroupId: id,
    isDiscontinued: false,
    sortIndex: 0,
    ...overrides,
  };
}

type PaintRow = [id: string, code: string | null, name: string, overrides?: Partial<Paint>];

export function buildPaintsOfType(
  brand: Brand,
  typeName: string,
  binder: Binder,
  rows: PaintRow[],
): Paint[] {
  const codePrefixes = uniq(rows.flatMap(([, code]) => code?.match(/^[A-Z]+/) ?? []));
  const type = buildType({
    id: `${brand.id}/${typeName}`,
    brandId: brand.id,
    name: typeName,
    codePrefixes,
  });
  return rows.map(([id, code, name, overrides]) =>
    buildPaint({ id, brand, type, binder, code, name, ...overrides }),
  );
}
