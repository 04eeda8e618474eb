import type { Services } from './createServices';

/** The background task's work. It needs no mounted component. */
export async function runBackgroundSync(services: Services): Promise<void> {
  const session = await services.session.loadSession();
  if (session === null) return;
  const { attachments, sync } = services.getAccountServices(session.account.id);

  // The system can end the task at any time, so the most valuable and smallest transfer is first.
  await sync.syncInventory();
  await attachments.checkServerCopies();
  await attachments.checkDriveFiles();
  await attachments.processFiles();
  await sync.syncInventory();
}
