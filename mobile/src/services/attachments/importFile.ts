import { noop } from 'es-toolkit';

import type { AttachmentContext } from './attachmentContext';
import {
  createDrivePath,
  getAttachmentKind,
  replaceExtension,
} from '../../domain/attachments/fileNames';
import {
  createUpload,
  type FileReference,
  MAX_ATTACHMENT_BYTES,
} from '../../domain/attachments/upload';
import type { Attachment } from '../../domain/inventory/attachment';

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

async function encodePhoto(
  { adapters }: AttachmentContext,
  photo: PickedFile,
): Promise<PickedFile> {
  try {
    const { uri } = await adapters.imageProcessor.encodeJpeg(photo.uri, MAX_PHOTO_EDGE_PX);
    return { uri, fileName: replaceExtension(photo.fileName, 'jpg') };
  } finally {
    // The picker's full-size copy still has the location data.
    await adapters.blobStore.discardTemporaryFile(photo.uri).catch(noop);
  }
}

async function storeFile(
  { localCopies, uploadRecords }: AttachmentContext,
  file: FileReference,
  temporaryUri: string,
): Promise<void> {
  // The record comes first: it keeps a concurrent removal of the same content from deleting the copy.
  await uploadRecords.saveUpload(createUpload(file));
  try {
    await localCopies.storeCopy(file.contentHash, temporaryUri);
  } catch (error) {
    await uploadRecords.removeUpload(file.drivePath);
    throw error;
  }
}

/** Stores the file on the device. It is copied once an attachment references it. */
export async function importFile(
  context: AttachmentContext,
  pickedFile: PickedFile,
): Promise<ImportResult> {
  const { blobStore, device } = context.adapters;
  const kind = getAttachmentKind(pickedFile.fileName);
  const { uri, fileName } = kind === 'photo' ? await encodePhoto(context, pickedFile) : pickedFile;
  try {
    const { contentHash, byteCount } = await blobStore.inspectFile(uri);
    if (byteCount === 0) return { status: 'empty' };
    if (byteCount > MAX_ATTACHMENT_BYTES) return { status: 'tooLarge' };

    const drivePath = createDrivePath(fileName, device.createUuid());
    const file = { kind, fileName, bytes: byteCount, drivePath, contentHash };
    await storeFile(context, file, uri);
    return { status: 'imported', file };
  } finally {
    await blobStore.discardTemporaryFile(uri);
  }
}
