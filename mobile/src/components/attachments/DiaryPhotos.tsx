import type { ReactNode } from 'react';

import { PhotoGrid } from './PhotoGrid';
import type { DiaryEntry } from '../../domain/inventory/diaryEntry';
import { getAttachments } from '../../domain/inventory/selectors';
import { useInventoryStore } from '../../store/services';

export function DiaryPhotos({ entry }: { entry: DiaryEntry }): ReactNode {
  const attachments = useInventoryStore(state => getAttachments(state.inventory, entry.modelId));
  const photos = attachments.filter(attachment => attachment.diaryEntryId === entry.id);
  return photos.length > 0 && <PhotoGrid photos={photos} />;
}
