import { createCatalog, type Catalog } from '@tinlet/mobile/src/domain/catalog/catalog';
import { createApiClient } from '@tinlet/mobile/src/services/api/apiClient';
import { downloadCatalog } from '@tinlet/mobile/src/services/catalog/downloadCatalog';
import { asyncNoop, noop } from 'es-toolkit';

import { fetchIdentityToken } from '../signIn/fetchIdentityToken';

const API_URL = process.env.API_URL ?? 'http://127.0.0.1:8000';

function exitWithoutApi(): never {
  console.error(`No development API answers at ${API_URL}. Start npm run dev, or set API_URL.`);
  process.exit(1);
}

/** Downloads the catalog of the running development API with the app's own code. */
export async function fetchDevCatalog(): Promise<Catalog> {
  const token = await fetchIdentityToken(API_URL, 'debug').catch(exitWithoutApi);
  const apiClient = createApiClient({
    baseUrl: API_URL,
    getToken: () => token,
    reportUnauthorized: noop,
  });
  const pageCache = { readPage: async () => null, writePage: asyncNoop };
  const { data } = await downloadCatalog({ apiClient, pageCache, onProgress: noop }, null);
  return createCatalog(data);
}
