import { TRIAL_LENGTH_DAYS } from '@tinlet/mobile/src/domain/account/entitlement';
import dayjs from 'dayjs';
import { memoize } from 'es-toolkit';
import type { Context } from 'hono';

import type { Schemas } from './schemas';

interface FixtureAccount {
  /** Also the account's identity token and session token. */
  id: string;
  hasSignedIn: boolean;
  entitlement: Schemas['Entitlement'];
  snapshot: { content: string; etag: string } | null;
  versions: (Schemas['SnapshotVersionSummary'] & Schemas['SnapshotContent'])[];
  fileByHash: Map<string, Blob>;
}

export function buildEntitlement(status: Schemas['EntitlementStatus']): Schemas['Entitlement'] {
  const isActive = status === 'active';
  return {
    status,
    trialEndsAt: dayjs()
      .add(status === 'trial' ? TRIAL_LENGTH_DAYS : -1, 'day')
      .toISOString(),
    productId: isActive ? 'tinlet.yearly' : null,
    expiresAt: isActive ? dayjs().add(1, 'year').toISOString() : null,
  };
}

const getAccountById = memoize((id: string): FixtureAccount => ({
  id,
  hasSignedIn: false,
  entitlement: buildEntitlement('trial'),
  snapshot: null,
  versions: [],
  fileByHash: new Map(),
}));

export function getAccount(context: Context): FixtureAccount {
  return getAccountById((context.req.header('Authorization') ?? '').replace('Bearer ', ''));
}

export function deleteAccount(context: Context): void {
  getAccountById.cache.delete(getAccount(context).id);
}
