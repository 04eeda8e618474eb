import { noop } from 'es-toolkit';

import { createEntitlementCache } from './entitlementCache';
import type { SessionService } from './sessionService';
import type { Adapters } from '../../adapters/Adapters';
import type { Entitlement } from '../../domain/account/entitlement';
import type { Account, Session } from '../../domain/account/session';
import { createAuthorizationHeaders, type ApiClient } from '../api/apiClient';

export interface SignInService {
  /** Resolves with null when the user cancels the platform's dialog. */
  signIn(): Promise<{ account: Account; isNewAccount: boolean } | null>;
  /** Works offline. The account's data stays on the device. */
  signOut(): Promise<void>;
}

interface Dependencies {
  adapters: Pick<Adapters, 'identityProvider' | 'keyValueStore'>;
  apiClient: ApiClient;
  session: SessionService;
}

type CreatedSession = Session & { isNewAccount: boolean; entitlement: Entitlement };

export function createSignInService({ adapters, apiClient, session }: Dependencies): SignInService {
  const { identityProvider, keyValueStore } = adapters;
  return {
    async signIn() {
      const credential = await identityProvider.signIn();
      if (credential === null) return null;
      const headers = createAuthorizationHeaders(credential.identityToken);
      const { data } = await apiClient.post<CreatedSession>('/sessions', undefined, { headers });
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
  };
}
