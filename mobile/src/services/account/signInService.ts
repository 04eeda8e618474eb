import { noop } from 'es-toolkit';

import { createEntitlementCache } from './entitlementCache';
import type { SessionService } from './sessionService';
import type { Adapters } from '../../adapters/Adapters';
import type { IdentityCredential } from '../../adapters/IdentityProvider';
import { getTrialDaysLeft, TRIAL_LENGTH_DAYS } from '../../domain/account/entitlement';
import type { Account } from '../../domain/account/session';
import { eraseAccountStorage } from '../accountStorage';
import { createAuthorizationHeaders, type ApiClient } from '../api/apiClient';
import { getApiFailure } from '../api/apiFailure';
import type { components } from '../api/schema.generated';
import { createObservableState, type ObservableState } from '../createObservableState';

export interface SignInState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  account: Account | null;
  isSigningIn: boolean;
  /** Why the user is on the sign-in screen, or is still on it. */
  signInNotice: 'cancelled' | 'offline' | 'failed' | 'expired' | null;
  /** True from the start of a trial until the user leaves the trial screen. */
  isTrialIntroPending: boolean;
}

export interface SignInService extends ObservableState<SignInState> {
  loadSession(): Promise<void>;
  signIn(): Promise<void>;
  finishTrialIntro(): void;
  /** Works offline. The account's data stays on the device. */
  signOut(): Promise<void>;
  /** Deletes the account on the server and the device, unless the user cancels Apple's dialog. */
  deleteAccount(): Promise<void>;
}

interface Dependencies {
  adapters: Adapters;
  apiClient: ApiClient;
  session: SessionService;
}

type Schemas = components['schemas'];

export function createSignInService({ adapters, apiClient, session }: Dependencies): SignInService {
  const { device, identityProvider, keyValueStore } = adapters;
  const { getState, setState, onStateChange } = createObservableState<SignInState>({
    loadStatus: 'loading',
    account: null,
    isSigningIn: false,
    signInNotice: null,
    isTrialIntroPending: false,
  });
  let isDeletingAccount = false;

  // A deletion ends the session on the WebSocket, possibly before its own response arrives.
  session.onSessionExpired(() =>
    setState({ account: null, signInNotice: isDeletingAccount ? null : 'expired' }),
  );

  async function createSession({ identityToken, nonce }: IdentityCredential): Promise<void> {
    const body: Schemas['SessionRequest'] = { nonce };
    const { data } = await apiClient.post<Schemas['CreatedSession']>('/sessions', body, {
      headers: createAuthorizationHeaders(identityToken),
    });
    const { token, account, isNewAccount, entitlement } = data;
    await createEntitlementCache(keyValueStore, account.id).writeEntitlement(entitlement);
    await session.saveSession({ token, account });
    // A recreated account inherits the end of its earlier trial.
    const hasFullTrial = getTrialDaysLeft(entitlement, device.getTimeMs()) === TRIAL_LENGTH_DAYS;
    setState({ account, isTrialIntroPending: isNewAccount && hasFullTrial });
  }

  async function signOut(): Promise<void> {
    const token = session.getSession()?.token;
    await session.clearSession();
    setState({ account: null });
    identityProvider.signOut().catch(noop);
    if (token === undefined) return;
    const headers = createAuthorizationHeaders(token);
    apiClient.delete('/sessions/current', { headers }).catch(noop);
  }

  return {
    getState,
    onStateChange,
    async loadSession() {
      try {
        const storedSession = await session.loadSession();
        setState({ loadStatus: 'loaded', account: storedSession?.account ?? null });
      } catch {
        setState({ loadStatus: 'failed' });
      }
    },
    async signIn() {
      if (getState().isSigningIn) return;
      setState({ isSigningIn: true, signInNotice: null });
      try {
        const credential = await identityProvider.signIn();
        if (credential === null) setState({ signInNotice: 'cancelled' });
        else await createSession(credential);
      } catch (error) {
        setState({ signInNotice: getApiFailure(error) === 'offline' ? 'offline' : 'failed' });
      } finally {
        setState({ isSigningIn: false });
      }
    },
    finishTrialIntro: () => setState({ isTrialIntroPending: false }),
    signOut,
    async deleteAccount() {
      const { account } = getState();
      if (account === null) return;
      const data: Schemas['AccountDeletionRequest'] = {};
      // Apple revokes a sign-in only for an authorization code that is less than 5 minutes old.
      if (account.provider === 'apple') {
        const credential = await identityProvider.signIn();
        if (credential === null) return;
        data.authorizationCode = credential.authorizationCode;
      }
      isDeletingAccount = true;
      try {
        await apiClient.delete('/account', { data });
        await signOut();
      } finally {
        isDeletingAccount = false;
      }
      await eraseAccountStorage(adapters, account.id);
    },
  };
}
