import { logRequestError } from './api/apiFailure';
import type { Services } from './createServices';

/** The background task's work. It needs no mounted component. */
export async function runBackgroundSync(services: Services): Promise<void> {
  const session = await services.session.loadSession();
  if (session === null) return;
  const { attachments, sync } = services.getAccountServices(session.account.id);

  // The system can end the task at any time, so the most valuable and smallest transfer is first.
  if (await sync.syncInventory()) {
    await attachments
      .removeUnreferencedFiles()
      .catch(error => logRequestError(services.adapters.logger, 'removeUnreferencedFiles', error));
  }
  await attachments.checkDriveForChanges();
  await attachments.processDueUploads();
  await sync.syncInventory();
}
