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
  id: string;
  subject: string;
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

export const deletedAccountIds = new Set<string>();

const getAccountBySubject = memoize((subject: string): FixtureAccount => ({
  id: `fixture-${subject}-${deletedAccountIds.size}`,
  subject,
  hasSignedIn: false,
  entitlement: buildEntitlement('trial'),
  snapshot: null,
  versions: [],
  fileByHash: new Map(),
}));

/** Only a session token has an accountId. The signature is never verified. */
export function createToken(subject: string, accountId?: string): Promise<string> {
  return sign({ sub: subject, accountId }, 'fixture');
}

function getClaim(context: Context, claimName: 'sub' | 'accountId'): string {
  const token = context.req.header('Authorization')?.replace('Bearer ', '');
  return String(token && decode(token).payload[claimName]);
}

export function getAccount(context: Context): FixtureAccount {
  return getAccountBySubject(getClaim(context, 'sub'));
}

export function isAccountDeleted(context: Context): boolean {
  return deletedAccountIds.has(getClaim(context, 'accountId'));
}

export function deleteAccount(context: Context): void {
  const { id, subject } = getAccount(context);
  deletedAccountIds.add(id);
  getAccountBySubject.cache.delete(subject);
}
