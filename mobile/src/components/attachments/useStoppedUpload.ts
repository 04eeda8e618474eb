import { type FileReference, findUpload, type Upload } from '../../domain/attachments/upload';
import { useAttachmentStore } from '../../store/services';

/** Returns the file's upload if it has failed or was discarded. */
export function useStoppedUpload(file: FileReference): Upload | undefined {
  const upload = useAttachmentStore(state => findUpload(state.uploads, file));
  return upload?.copyState === 'failed' || upload?.copyState === 'discarded' ? upload : undefined;
}
