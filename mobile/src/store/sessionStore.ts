import { createStore, useStore, type StoreApi } from 'zustand';

import { useStores } from './storeContext';
import type { Account } from '../domain/account/session';
import { getApiFailure } from '../services/api/apiFailure';
import type { Services } from '../services/createServices';

/** Why the user is on the sign-in screen, or is still on it. */
export type SignInNotice = 'cancelled' | 'offline' | 'failed' | 'expired';

interface SessionState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  account: Account | null;
  isSigningIn: boolean;
  signInNotice: SignInNotice | null;
  /** True from the creation of an account until the user leaves the trial screen. */
  isTrialIntroPending: boolean;
  loadSession: () => Promise<void>;
  signIn: () => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  finishTrialIntro: () => void;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: Services): SessionStore {
  const store = createStore<SessionState>((set, get) => ({
    loadStatus: 'loading',
    account: null,
    isSigningIn: false,
    signInNotice: null,
    isTrialIntroPending: false,
    async loadSession() {
      try {
        const session = await services.session.loadSession();
        set({ loadStatus: 'loaded', account: session?.account ?? null });
      } catch {
        set({ loadStatus: 'failed' });
      }
    },
    async signIn() {
      if (get().isSigningIn) return;
      set({ isSigningIn: true, signInNotice: null });
      try {
        const result = await services.signIn.signIn();
        if (result === null) set({ signInNotice: 'cancelled' });
        else set({ account: result.account, isTrialIntroPending: result.isNewAccount });
      } catch (error) {
        set({ signInNotice: getApiFailure(error) === 'offline' ? 'offline' : 'failed' });
      } finally {
        set({ isSigningIn: false });
      }
    },
    async signOut() {
      await services.signIn.signOut();
      set({ account: null });
    },
    async deleteAccount() {
      const { account, signOut } = get();
      if (account === null || !(await services.signIn.deleteAccount(account))) return;
      await signOut();
      await services.getAccountServices(account.id).eraseLocalData();
    },
    finishTrialIntro: () => set({ isTrialIntroPending: false }),
  }));
  services.session.onSessionExpired(() =>
    store.setState({ account: null, signInNotice: 'expired' }),
  );
  return store;
}

export function useSessionStore<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useStores().session, selector);
}
