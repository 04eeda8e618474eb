import { createStore, type StoreApi } from 'zustand';

import type { ObservableState } from '../services/createObservableState';

/** A store that mirrors the state of service, beside the given actions. */
export function createServiceStore<State extends object, Actions extends object>(
  service: ObservableState<State>,
  actions: Actions,
): StoreApi<State & Actions> {
  const store = createStore(() => ({ ...service.getState(), ...actions }));
  service.onStateChange(state => store.setState({ ...state, ...actions }));
  return store;
}
