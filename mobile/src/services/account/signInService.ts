import { noop } from 'es-toolkit';

import { createEntitlementCache } from './entitlementCache';
import type { SessionService } from './sessionService';
import type { Adapters } from '../../adapters/Adapters';
import type { Account } from '../../domain/account/session';
import { createAuthorizationHeaders, type ApiClient } from '../api/apiClient';
import type { components } from '../api/schema.generated';

export interface SignInService {
  /** Resolves with null when the user cancels the platform's dialog. */
  signIn(): Promise<{ account: Account; isNewAccount: boolean } | null>;
  /** Works offline. The account's data stays on the device. */
  signOut(): Promise<void>;
  /** Deletes account on the server. Resolves with false when the user cancels Apple's dialog. */
  deleteAccount(account: Account): Promise<boolean>;
}

interface Dependencies {
  adapters: Pick<Adapters, 'identityProvider' | 'keyValueStore'>;
  apiClient: ApiClient;
  session: SessionService;
}

type CreatedSession = components['schemas']['CreatedSession'];

export function createSignInService({ adapters, apiClient, session }: Dependencies): SignInService {
  const { identityProvider, keyValueStore } = adapters;
  return {
    async signIn() {
      const credential = await identityProvider.signIn();
      if (credential === null) return null;
      const headers = createAuthorizationHeaders(credential.identityToken);
      const body: components['schemas']['SessionRequest'] = { nonce: credential.nonce };
      const { data } = await apiClient.post<CreatedSession>('/sessions', body, { headers });
      const { token, account, isNewAccount, entitlement } = data;
      await createEntitlementCache(keyValueStore, account.id).writeEntitlement(entitlement);
      await session.saveSession({ token, account });
      return { account, isNewAccount };
    },
    async signOut() {
      const token = session.getSession()?.token;
      await session.clearSession();
      identityProvider.signOut().catch(noop);
      if (token === undefined) return;
      const headers = createAuthorizationHeaders(token);
      apiClient.delete('/sessions/current', { headers }).catch(noop);
    },
    async deleteAccount(account) {
      const data: components['schemas']['AccountDeletionRequest'] = {};
      // Apple revokes a sign-in only for an authorization code that is less than 5 minutes old.
      if (account.provider === 'apple') {
        const credential = await identityProvider.signIn();
        if (credential === null) return false;
        data.authorizationCode = credential.authorizationCode;
      }
      await apiClient.delete('/account', { data });
      return true;
    },
  };
}
