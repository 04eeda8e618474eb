import { pick } from 'es-toolkit';
import { useStore, type StoreApi } from 'zustand';

import { createServiceStore } from './createServiceStore';
import { useStores } from './storeContext';
import type { SignInService, SignInState } from '../services/account/signInService';

const ACTION_NAMES = [
  'loadSession',
  'signIn',
  'finishTrialIntro',
  'signOut',
  'deleteAccount',
] as const;

type SessionStoreState = SignInState & Pick<SignInService, (typeof ACTION_NAMES)[number]>;

export type SessionStore = StoreApi<SessionStoreState>;

export function createSessionStore(service: SignInService): SessionStore {
  return createServiceStore(service, pick(service, ACTION_NAMES));
}

export function useSessionStore<Value>(selector: (state: SessionStoreState) => Value): Value {
  return useStore(useStores().session, selector);
}
