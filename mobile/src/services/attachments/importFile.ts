import type { AttachmentContext } from './attachmentContext';
import { withTemporaryFile } from './withTemporaryFile';
import {
  createDrivePath,
  getDocumentKind,
  replaceExtension,
} from '../../domain/attachments/fileNames';
import { MAX_ATTACHMENT_BYTES } from '../../domain/attachments/fileRecord';
import type { Attachment, AttachmentKind } from '../../domain/inventory/attachment';

export interface PickedFile {
  /** A temporary file, which the import consumes. */
  uri: string;
  fileName: string;
}

export type ImportedFile = Pick<
  Attachment,
  'kind' | 'fileName' | 'bytes' | 'drivePath' | 'contentHash'
>;
export type ImportResult =
  { status: 'imported'; file: ImportedFile } | { status: 'empty' | 'tooLarge' };

const MAX_PHOTO_EDGE_PX = 2048;

/** Stores the file on the device with its bytes unchanged. It is copied once it is attached. */
export function importFile(
  { adapters, deviceFiles }: AttachmentContext,
  { uri, fileName }: PickedFile,
  kind: AttachmentKind = getDocumentKind(fileName),
): Promise<ImportResult> {
  return withTemporaryFile(adapters.blobStore, uri, async temporaryFile => {
    const { contentHash, byteCount: bytes } = temporaryFile;
    if (bytes === 0) return { status: 'empty' };
    if (bytes > MAX_ATTACHMENT_BYTES) return { status: 'tooLarge' };

    const drivePath = createDrivePath(fileName, adapters.device.createUuid());
    await deviceFiles.loadFiles();
    await deviceFiles.storeCopy(drivePath, temporaryFile);
    return { status: 'imported', file: { kind, fileName, bytes, drivePath, contentHash } };
  });
}

/** Compresses and imports an image from the camera or the photo library. */
export async function importPhoto(
  context: AttachmentContext,
  photo: PickedFile,
): Promise<ImportResult> {
  const { blobStore, imageProcessor, logger } = context.adapters;
  try {
    const { uri } = await imageProcessor.encodeJpeg(photo.uri, MAX_PHOTO_EDGE_PX);
    return await importFile(
      context,
      { uri, fileName: replaceExtension(photo.fileName, 'jpg') },
      'photo',
    );
  } finally {
    // The picker's full-size copy still has the location data.
    await blobStore
      .discardTemporaryFile(photo.uri)
      .catch(error => logger.logError('discardPickedPhoto', error));
  }
}
