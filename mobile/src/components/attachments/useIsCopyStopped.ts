import { findLocalRecord, getCopyState } from '../../domain/attachments/copyState';
import type { FileReference } from '../../domain/attachments/fileRecord';
import { useAttachmentStore } from '../../store/services';

/** True if the file's copy has failed or was discarded. */
export function useIsCopyStopped(file: FileReference): boolean {
  const copyState = useAttachmentStore(state => {
    const record = findLocalRecord(state, file);
    return record && getCopyState(record);
  });
  return copyState === 'failed' || copyState === 'discarded';
}
