import { act } from '@testing-library/react-native';

import type { FakeAdapters } from './createFakeAdapters';

/** Keeps each edit's write pending until the returned function is called. */
export function blockEditWrites({ keyValueStore }: FakeAdapters) {
  const { setItem } = keyValueStore;
  let unblockWrites: () => void;
  const unblocked = new Promise<void>(resolve => (unblockWrites = resolve));
  keyValueStore.setItem = (key, value) => unblocked.then(() => setItem(key, value));
  return () => act(async () => unblockWrites());
}
