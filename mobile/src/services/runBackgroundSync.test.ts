import { runBackgroundSync } from './runBackgroundSync';
import { createFakeSyncServer } from '../../test/createFakeSyncServer';
import { createTestDevice } from '../../test/createTestDevice';

async function runAfterTermination(session) {
  const server = createFakeSyncServer();
  const { adapters, attachFile } = createTestDevice(server);
  await attachFile();
  await runBackgroundSync({
    session: { loadSession: async () => session },
    getAccountServices: () => createTestDevice(server, { adapters }),
  });
  return server;
}

describe('runBackgroundSync', () => {
  it('sends the edits and files that an earlier launch queued', async () => {
    const server = await runAfterTermination({ account: { id: 'account' } });

    expect([server.referencedHashes.length, server.files.size]).toEqual([1, 1]);
  });

  it('sends nothing while no account is signed in', async () => {
    const server = await runAfterTermination(null);

    expect([server.content, server.files.size]).toEqual([null, 0]);
  });
});
