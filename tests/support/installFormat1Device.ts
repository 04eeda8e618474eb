import { mapKeys } from 'es-toolkit';

import { API_URL } from './environment';
import type { TinletApp } from './TinletApp';
import appFixture from '../../mobile/test/formatFixtures/format1/app.json';
import deviceFixture from '../../mobile/test/formatFixtures/format1/device.json';
import serverFixture from '../../mobile/test/formatFixtures/format1/server.json';

type TextByKey = Record<string, string>;

/** Makes the requests with which release 1.0.0 signed in, uploaded a file and synced. */
async function seedServer(app: TinletApp) {
  const sendRequest = (method: string, path: string, token: string, data: object, headers = {}) =>
    app.page.request.fetch(API_URL + path, {
      method,
      data,
      headers: { ...headers, Authorization: `Bearer ${token}` },
      failOnStatusCode: true,
    });
  const session = await sendRequest('POST', '/sessions', await app.fetchIdentityToken(), {});
  const { token, account, entitlement } = await session.json();
  for (const [contentHash, content] of Object.entries(serverFixture.files)) {
    await sendRequest('PUT', `/files/${contentHash}`, token, Buffer.from(content));
  }
  const { snapshot: content, referencedHashes } = serverFixture;
  const upload = await sendRequest(
    'PUT',
    '/snapshot',
    token,
    { content, referencedHashes },
    { 'If-None-Match': '*' },
  );
  return { token, account, entitlement, etag: String(upload.headers().etag) };
}

/** Runs in the page. It writes where the stand-ins of dev/browser read. */
async function writeBrowserStorage({ entries, files }: Record<'entries' | 'files', TextByKey>) {
  for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
  const request = indexedDB.open('tinlet-files');
  request.onupgradeneeded = () => {
    const store = request.result.createObjectStore('files');
    for (const [path, text] of Object.entries(files)) store.put(new Blob([text]), path);
  };
  await new Promise(resolve => (request.onsuccess = resolve));
}

/** Gives a device that has not launched yet, and its account, what release 1.0.0 stored. */
export async function installFormat1Device(app: TinletApp) {
  const { token, account, entitlement, etag } = await seedServer(app);
  const moveToAccount = (textByKey: TextByKey) =>
    mapKeys(textByKey, (_, key) => key.replace(/^accounts\/[^/]+/, `accounts/${account.id}`));
  const entries = moveToAccount({
    ...deviceFixture.entries,
    // The token, account id, ETag and trialEndsAt must be those that this server issued.
    session: JSON.stringify({
      token,
      account: { ...JSON.parse(appFixture.secrets.session).account, id: account.id },
    }),
    'accounts/account/snapshotEtag': etag,
    'accounts/account/entitlement': JSON.stringify({
      ...JSON.parse(appFixture.entries['accounts/fixture-fresh/entitlement']),
      trialEndsAt: entitlement.trialEndsAt,
    }),
  });
  const files = moveToAccount({
    ...appFixture.files,
    ...deviceFixture.files,
    ...deviceFixture.blobs,
    ...mapKeys(serverFixture.driveFiles, (_, drivePath) => `devDrive${drivePath}`),
  });

  await app.page.route('**/blank', route => route.fulfill({ contentType: 'text/html', body: '' }));
  await app.page.goto('/blank');
  await app.page.evaluate(writeBrowserStorage, { entries, files });
}
