import type { Unsubscribe } from '../adapters/Lifecycle';

export type Subscribe<Event> = (listener: (event: Event) => void) => Unsubscribe;

interface Emitter<Event> {
  emit: (event: Event) => void;
  subscribe: Subscribe<Event>;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: event => listeners.forEach(listener => listener(event)),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
