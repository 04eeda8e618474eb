import { delay } from 'es-toolkit';
import { Hono } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { buildError } from './schemas';

interface Faults {
  delayMs?: number;
  /** Answers every request with this status. */
  failureStatus?: ContentfulStatusCode;
  /** Answers every file upload with this status, such as 409 or 503. */
  uploadStatus?: ContentfulStatusCode;
}

let faults: Faults = {};

export const faultRoutes = new Hono();

faultRoutes.put('/dev/faults', async context => {
  faults = await context.req.json<Faults>();
  return context.json(faults);
});

faultRoutes.use(async (context, next) => {
  await delay(faults.delayMs ?? 0);
  const isUpload = context.req.method === 'PUT' && context.req.path.startsWith('/files/');
  const status = faults.failureStatus ?? (isUpload ? faults.uploadStatus : undefined);
  if (status === undefined) return next();
  return context.json(
    buildError('injected_fault', `status ${status} is set in /dev/faults`),
    status,
  );
});
