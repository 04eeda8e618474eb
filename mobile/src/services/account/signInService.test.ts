import { createFakeAdapters } from '../../../test/createFakeAdapters';
import { buildEntitlement, mockApi, SESSION } from '../../../test/mockApi';
import { createServices } from '../createServices';

async function signIn({ api = mockApi(), adapters = createFakeAdapters() } = {}) {
  const services = createServices(adapters, 'https://tinlet.example');
  await services.signIn.signIn();
  return { api, adapters, services };
}

it('sends the nonce of the identity token', async () => {
  const adapters = createFakeAdapters();
  adapters.identityProvider.signIn.mockResolvedValue({ identityToken: 'jwt', nonce: 'nonce-1' });

  const { api } = await signIn({ adapters });

  expect(JSON.parse(api.history.post[0].data)).toEqual({ nonce: 'nonce-1' });
});

it('skips the trial screen for a recreated account whose trial has ended', async () => {
  const entitlement = buildEntitlement({ status: 'expired', trialEndsAt: '2020-01-01T00:00:00Z' });

  const { services } = await signIn({ api: mockApi({ entitlement }) });

  expect(services.signIn.store.getState().isTrialIntroPending).toBe(false);
});

it('shows no notice when a deletion ends the session before its response arrives', async () => {
  const { api, services } = await signIn();
  api.onDelete('/account').reply(() => {
    services.session.expireSession(SESSION.token);
    return [204];
  });

  await services.signIn.deleteAccount();

  expect(services.signIn.store.getState()).toMatchObject({ account: null, signInNotice: null });
});

it('keeps the session when the secret store cannot remove it', async () => {
  const { adapters, services } = await signIn();
  jest.spyOn(adapters.secretStore, 'removeItem').mockRejectedValue(new Error('keychain error'));

  await expect(services.signIn.signOut()).rejects.toThrow('keychain error');

  expect(services.session.getSession()).toEqual(SESSION);
});
