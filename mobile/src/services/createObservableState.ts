import { createEmitter, type Subscribe } from './createEmitter';

/** The state of a service, which a store mirrors. */
export interface ObservableState<State> {
  getState(): State;
  onStateChange: Subscribe<State>;
}

interface WritableState<State> extends ObservableState<State> {
  setState(changes: Partial<State>): void;
}

export function createObservableState<State>(initialState: State): WritableState<State> {
  const emitter = createEmitter<State>();
  let state = initialState;
  return {
    getState: () => state,
    onStateChange: emitter.subscribe,
    setState(changes) {
      state = { ...state, ...changes };
      emitter.emit(state);
    },
  };
}
