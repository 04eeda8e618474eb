import { TRIAL_LENGTH_DAYS } from '@tinlet/mobile/src/domain/account/entitlement';
import dayjs from 'dayjs';
import { memoize } from 'es-toolkit';
import type { Context } from 'hono';
import { decode, sign } from 'hono/jwt';

import type { Schemas } from './schemas';

export interface FixtureSnapshot {
  content: string;
  etag: string;
  patches: { content: string; etag: string }[];
}

export interface FixtureVersion {
  summary: Schemas['SnapshotVersionSummary'];
  snapshot: FixtureSnapshot;
}

interface FixtureAccount {
  /** The subject of the account's token. */
  id: string;
  hasSignedIn: boolean;
  entitlement: Schemas['Entitlement'];
  snapshot: FixtureSnapshot | null;
  versions: FixtureVersion[];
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

/** One token serves as identity token and session token. Its signature is never verified. */
export function createToken(subject: string): Promise<string> {
  return sign({ sub: subject }, 'fixture');
}

export function getAccount(context: Context): FixtureAccount {
  const token = (context.req.header('Authorization') ?? '').replace('Bearer ', '');
  return getAccountById(String(decode(token).payload.sub));
}

export function deleteAccount(context: Context): void {
  getAccountById.cache.delete(getAccount(context).id);
}
