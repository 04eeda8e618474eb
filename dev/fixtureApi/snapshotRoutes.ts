import { randomUUID } from 'node:crypto';

import { Hono } from 'hono';

import { getAccount } from './accounts';
import { buildError, type Schemas } from './schemas';

const NOT_FOUND_ERROR = buildError('snapshot_not_found', 'the account has no such snapshot');

export const snapshotRoutes = new Hono();

snapshotRoutes.get('/snapshot', context => {
  const { snapshot } = getAccount(context);
  if (snapshot === null) return context.json(NOT_FOUND_ERROR, 404);
  context.header('ETag', snapshot.etag);
  return context.json<Schemas['SnapshotContent']>({ content: snapshot.content });
});

snapshotRoutes.put('/snapshot', async context => {
  const { content } = await context.req.json<Schemas['SnapshotContent']>();
  const account = getAccount(context);
  if (context.req.header('If-Match') !== account.snapshot?.etag) {
    return context.json(buildError('precondition_failed', 'If-Match is not the current ETag'), 412);
  }
  account.snapshot = { content, etag: `"${randomUUID()}"` };
  return context.body(null, 204, { ETag: account.snapshot.etag });
});

snapshotRoutes.get('/snapshot/versions', context => context.json(getAccount(context).versions));

snapshotRoutes.post('/snapshot/versions', context => {
  const { snapshot, versions } = getAccount(context);
  if (snapshot === null) return context.json(NOT_FOUND_ERROR, 404);
  versions.unshift({
    id: randomUUID(),
    kind: 'beforeRestore',
    savedAt: new Date().toISOString(),
    byteCount: Buffer.byteLength(snapshot.content),
    content: snapshot.content,
  });
  return context.json(versions[0], 201);
});

snapshotRoutes.get('/snapshot/versions/:versionId', context => {
  const version = getAccount(context).versions.find(
    ({ id }) => id === context.req.param('versionId'),
  );
  return version ? context.json(version) : context.json(NOT_FOUND_ERROR, 404);
});
