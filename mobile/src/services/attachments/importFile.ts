import type { AttachmentContext } from './attachmentContext';
import {
  createDrivePath,
  getAttachmentKind,
  replaceExtension,
} from '../../domain/attachments/fileNames';
import { createUpload, MAX_ATTACHMENT_BYTES } from '../../domain/attachments/upload';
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
  const { uri } = await adapters.imageProcessor.encodeJpeg(photo.uri, MAX_PHOTO_EDGE_PX);
  return { uri, fileName: replaceExtension(photo.fileName, 'jpg') };
}

/** Stores the file on the device. It is copied once an attachment references it. */
export async function importFile(
  context: AttachmentContext,
  pickedFile: PickedFile,
): Promise<ImportResult> {
  const { blobStore, device } = context.adapters;
  const kind = getAttachmentKind(pickedFile.fileName);
  const { uri, fileName } = kind === 'photo' ? await encodePhoto(context, pickedFile) : pickedFile;

  const { contentHash, byteCount } = await blobStore.inspectFile(uri);
  if (byteCount === 0 || byteCount > MAX_ATTACHMENT_BYTES) {
    await blobStore.discardTemporaryFile(uri);
    return { status: byteCount === 0 ? 'empty' : 'tooLarge' };
  }

  const drivePath = createDrivePath(fileName, device.createUuid());
  await context.localCopies.storeCopy(contentHash, uri);
  await context.uploadRecords.saveUpload(createUpload({ drivePath, contentHash }));
  return { status: 'imported', file: { kind, fileName, bytes: byteCount, drivePath, contentHash } };
}
