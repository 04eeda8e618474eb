import { createServices } from './createServices';
import { createFakeAdapters } from '../../test/createFakeAdapters';
import { SESSION } from '../../test/mockApi';

const OTHER_SESSION = { token: 'other-token', account: { ...SESSION.account, id: 'account-2' } };

async function createSignedInServices() {
  const services = createServices(createFakeAdapters(), 'https://tinlet.example');
  await services.session.saveSession(SESSION);
  return services;
}

it("gives an account's services no token while another account is signed in", async () => {
  const services = await createSignedInServices();
  const { connection } = services.getAccountServices(SESSION.account.id);

  await services.session.saveSession(OTHER_SESSION);

  expect(connection.getToken()).toBeNull();
});

it('ignores a 401 for the token of an earlier session', async () => {
  const services = await createSignedInServices();
  await services.session.saveSession(OTHER_SESSION);

  services.session.endSession(SESSION.token, 'expired');

  expect(services.session.getSession()).toEqual(OTHER_SESSION);
});

it('restores the session at the next launch', async () => {
  const { adapters } = await createSignedInServices();

  const session = await createServices(adapters, 'https://tinlet.example').session.loadSession();

  expect(session).toEqual(SESSION);
});
