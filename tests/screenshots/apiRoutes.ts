import { noop, omit } from 'es-toolkit';

import { API_URL } from '../support/environment';
import type { TinletApp } from '../support/TinletApp';

/** Replaces the JSON body of the server's responses to GET requests for apiPath. */
export async function replaceResponse(app: TinletApp, apiPath: string, json: unknown) {
  await app.page.route(API_URL + apiPath, async route =>
    route.request().method() === 'GET'
      ? route.fulfill({ response: await route.fetch(), status: 200, json })
      : route.continue(),
  );
}

/** Leaves each request for apiPath unanswered, which keeps a screen in its loading state. */
export async function stallRequests(app: TinletApp, apiPath: string) {
  await app.page.route(API_URL + apiPath, noop);
}

/** Makes the next sync download content as another device's full snapshot. */
export async function replaceSnapshot(app: TinletApp, content: string) {
  await app.page.route(`${API_URL}/snapshot/patches`, route =>
    route.continue({ headers: omit(route.request().headers(), ['if-none-match']) }),
  );
  await replaceResponse(app, '/snapshot', { content });
}
