import { Hono } from 'hono';

import {
  buildEntitlement,
  createToken,
  deleteAccount,
  deletedAccountIds,
  getAccount,
  isAccountDeleted,
} from './accounts';
import { buildError, type Schemas } from './schemas';

export const accountRoutes = new Hono();

accountRoutes.use(async (context, next) => {
  if (!isAccountDeleted(context)) return next();
  return context.json(buildError('account_deleted', 'the account was deleted'), 410);
});

accountRoutes.post('/dev/identity-tokens', async context => {
  const { subject } = await context.req.json<{ subject: string }>();
  return context.json({ identityToken: await createToken(subject) });
});

accountRoutes.put('/dev/entitlement', async context => {
  const { status } = await context.req.json<Pick<Schemas['Entitlement'], 'status'>>();
  const account = getAccount(context);
  account.entitlement = buildEntitlement(status);
  return context.json(account.entitlement);
});

accountRoutes.post('/sessions', async context => {
  const { previousAccountId } = await context.req.json<Schemas['SessionRequest']>();
  const account = getAccount(context);
  const session: Schemas['CreatedSession'] = {
    token: await createToken(account.subject, account.id),
    account: { id: account.id, provider: 'apple', email: `${account.subject}@example.com` },
    isNewAccount: !account.hasSignedIn && account.snapshot === null,
    previousAccountStatus: deletedAccountIds.has(previousAccountId ?? '') ? 'deleted' : null,
    entitlement: account.entitlement,
  };
  account.hasSignedIn = true;
  return context.json(session, 201);
});

accountRoutes.delete('/sessions/current', context => context.body(null, 204));

accountRoutes.delete('/account', context => {
  deleteAccount(context);
  return context.body(null, 204);
});

accountRoutes.post('/entitlements/verify', async context => {
  const { receipt } = await context.req.json<Schemas['EntitlementRequest']>();
  const account = getAccount(context);
  if (receipt) account.entitlement = buildEntitlement('active');
  return context.json(account.entitlement);
});
