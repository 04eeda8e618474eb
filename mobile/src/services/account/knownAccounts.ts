import { jwtDecode } from 'jwt-decode';

import type { KeyValueStore } from '../../adapters/KeyValueStore';
import type { Account } from '../../domain/account/session';
import { readEntries } from '../accountStorage';

/** The account that each identity last had on this device. It outlives the session. */
interface KnownAccounts {
  findAccountId(identityToken: string): Promise<string | null>;
  saveAccountId(identityToken: string, accountId: string): Promise<void>;
  /** For a session of release 1.0.0, whose identity is known only by its email address. */
  saveAccountIfUnknown(account: Account): Promise<void>;
  removeAccountId(accountId: string): Promise<void>;
}

interface IdentityClaims {
  sub: string;
  email?: string;
}

const KEY_PATH = 'knownAccounts';

function getKey(claimName: keyof IdentityClaims, value: string): string {
  return `${KEY_PATH}/${claimName}/${value}`;
}

export function createKnownAccounts(keyValueStore: KeyValueStore): KnownAccounts {
  async function findKeys(accountId: string): Promise<string[]> {
    const entries = await readEntries(keyValueStore, KEY_PATH);
    return entries.filter(([, value]) => value === accountId).map(([key]) => key);
  }

  return {
    async findAccountId(identityToken) {
      const { sub, email } = jwtDecode<IdentityClaims>(identityToken);
      const accountId = await keyValueStore.getItem(getKey('sub', sub));
      return accountId ?? (email ? keyValueStore.getItem(getKey('email', email)) : null);
    },
    saveAccountId: (identityToken, accountId) =>
      keyValueStore.setItem(getKey('sub', jwtDecode<IdentityClaims>(identityToken).sub), accountId),
    async saveAccountIfUnknown({ id, email }) {
      if (email === null || (await findKeys(id)).length > 0) return;
      await keyValueStore.setItem(getKey('email', email), id);
    },
    removeAccountId: async accountId => keyValueStore.multiRemove(await findKeys(accountId)),
  };
}
