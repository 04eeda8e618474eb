import { readFileSync } from 'node:fs';

import { Hono } from 'hono';
import Papa from 'papaparse';

import type { Schemas } from './schemas';

interface CatalogFixture {
  brands: Schemas['Brand'][];
  types: Schemas['PaintType'][];
  standards: Schemas['StandardList'];
  attributes: Schemas['Attribute'][];
  paints: Schemas['Paint'][];
  paintSets: Schemas['PaintSet'][];
}

type ShopRow = Record<Exclude<keyof Schemas['Shop'], 'hasWebshop'> | 'has_webshop', string>;

const UPDATED_AT = '2027-01-01T00:00:00Z';

function convertShopRow({ has_webshop, ...row }: ShopRow): Schemas['Shop'] {
  return {
    ...row,
    websites: row.websites.split(' ').filter(Boolean),
    phone: row.phone || null,
    hasWebshop: has_webshop === 'yes',
    lat: Number(row.lat),
    lon: Number(row.lon),
  };
}

const catalog: CatalogFixture = JSON.parse(
  readFileSync('dev/fixtures/catalog.generated.json', 'utf8'),
);
const shops = Papa.parse<ShopRow>(readFileSync('dev/fixtures/shops.csv', 'utf8'), {
  header: true,
  skipEmptyLines: true,
}).data.map(convertShopRow);

export const catalogRoutes = new Hono();

catalogRoutes.get('/brands', context => context.json(catalog.brands));
catalogRoutes.get('/types', context => context.json(catalog.types));
catalogRoutes.get('/standards', context => context.json(catalog.standards));
catalogRoutes.get('/attributes', context => context.json(catalog.attributes));

catalogRoutes.get('/brands/:brandId/types', context =>
  context.json(catalog.types.filter(type => type.brandId === context.req.param('brandId'))),
);

catalogRoutes.get('/paints', context => {
  const { typeId, updatedSince } = context.req.query();
  const items = updatedSince
    ? []
    : catalog.paints.filter(paint => !typeId || paint.typeId === typeId);
  return context.json<Schemas['PaintPage']>({
    items,
    removals: [],
    nextCursor: null,
    totalCount: items.length,
    catalogUpdatedAt: UPDATED_AT,
  });
});

catalogRoutes.get('/paint-sets', context => {
  const items = context.req.query('updatedSince') ? [] : catalog.paintSets;
  return context.json<Schemas['PaintSetPage']>({
    items,
    removedIds: [],
    nextCursor: null,
    totalCount: items.length,
    catalogUpdatedAt: UPDATED_AT,
  });
});

catalogRoutes.get('/shops', context =>
  context.json<Schemas['ShopChanges']>({
    items: context.req.query('updatedSince') ? [] : shops,
    removedIds: [],
    shopsUpdatedAt: UPDATED_AT,
  }),
);
