import type { Attachment, AttachmentDraft } from '../inventory/attachment';
import type { Inventory } from '../inventory/inventory';
import { getAttachments } from '../inventory/selectors';

export function isPhoto(attachment: AttachmentDraft): boolean {
  return attachment.kind === 'photo';
}

/** The photo that the user chose, or else the model's first one. */
export function getCoverPhoto(inventory: Inventory, modelId: string): Attachment | undefined {
  const photos = getAttachments(inventory, modelId).filter(isPhoto);
  const chosenId = inventory.models[modelId]?.coverAttachmentId;
  return photos.find(photo => photo.id === chosenId) ?? photos[0];
}
