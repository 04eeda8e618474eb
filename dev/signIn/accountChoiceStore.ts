import { create } from 'zustand';

export type TestLogin = 'fresh' | 'demo';

interface AccountChoiceState {
  /** Set while the chooser is open; null as the argument cancels the sign-in. */
  resolveChoice: ((login: TestLogin | null) => void) | null;
}

export const useAccountChoiceStore = create<AccountChoiceState>(() => ({ resolveChoice: null }));

export async function requestTestLogin(): Promise<TestLogin | null> {
  const login = await new Promise<TestLogin | null>(resolveChoice =>
    useAccountChoiceStore.setState({ resolveChoice }),
  );
  useAccountChoiceStore.setState({ resolveChoice: null });
  return login;
}
