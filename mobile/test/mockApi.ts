import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import dayjs from 'dayjs';
import { capitalize, uniq, uniqBy } from 'es-toolkit';

import { buildPaint } from './buildPaint';
import type { Entitlement } from '../src/domain/account/entitlement';
import type { Session } from '../src/domain/account/session';
import type { Paint } from '../src/domain/catalog/paint';
import type { PaintSetRecord } from '../src/domain/catalog/paintSet';

const UPDATED_AT = '2027-01-01T00:00:00Z';

export const SNAPSHOT_NOT_FOUND = { error: { code: 'snapshot_not_found' } };

export const SESSION: Session = {
  token: 'session-token',
  account: { id: 'account-1', provider: 'apple', email: 'modeller@example.com' },
};

export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  const trialEndsAt = dayjs().add(14, 'day').toISOString();
  return { status: 'trial', trialEndsAt, productId: null, expiresAt: null, ...overrides };
}

function mockCatalog(api: MockAdapter, paints: Paint[]) {
  const brands = uniqBy(
    paints.map(paint => paint.brand),
    brand => brand.id,
  );
  const types = uniqBy(
    paints.map(paint => paint.type!),
    type => type.id,
  );
  const standards = uniq(paints.flatMap(paint => paint.standards)).map(code => ({
    code,
    hex: null,
  }));
  const attributes = uniq(paints.flatMap(paint => paint.attributeKeys)).map(key => ({
    key,
    labels: { en: capitalize(key.split('.')[1]) },
  }));
  const items = paints.map(({ brand, type, name, ...paint }, index) => ({
    ...paint,
    brandId: brand.id,
    typeId: type!.id,
    name: { en: name },
    sortIndex: index,
  }));
  api.onGet('/brands').reply(200, brands);
  api.onGet('/types').reply(200, types);
  api.onGet('/standards').reply(200, { notice: 'Standards notice', items: standards });
  api.onGet('/attributes').reply(200, attributes);
  api.onGet('/paints').reply(({ params }) => {
    const changedItems = params.updatedSince ? [] : items;
    const page = { items: changedItems, removals: [], totalCount: changedItems.length };
    return [200, { ...page, nextCursor: null, catalogUpdatedAt: UPDATED_AT }];
  });
}

/** Answers each axios client created afterwards. A later handler for one route replaces this one. */
export function mockApi({
  paints = [buildPaint()],
  paintSets = [] as PaintSetRecord[],
  shops = [],
  entitlement = buildEntitlement(),
} = {}) {
  const api = new MockAdapter(axios);
  mockCatalog(api, paints);
  api.onGet('/paint-sets').reply(200, { items: paintSets, removedIds: [], nextCursor: null });
  api.onGet('/shops').reply(200, { items: shops, removedIds: [], shopsUpdatedAt: UPDATED_AT });
  api.onPost('/sessions').reply(201, { ...SESSION, isNewAccount: true, entitlement });
  api.onPost('/entitlements/verify').reply(200, entitlement);
  api.onGet('/snapshot/patches').reply(404, SNAPSHOT_NOT_FOUND);
  api.onGet('/files').reply(200, []);
  api.onGet('/usage').reply(200, { usedBytes: 0, quotaBytes: 5e9, fileCount: 0 });
  return api;
}
