import type { DocumentPicker } from '@tinlet/mobile/src/adapters/DocumentPicker';
import type { PhotoPicker } from '@tinlet/mobile/src/adapters/PhotoPicker';

import { readBytes } from './objectUrls';

function chooseFiles(attributes: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxPhotoCount) {
    const files = await chooseFiles({
      accept: 'image/*',
      multiple: source === 'library' && maxPhotoCount > 1,
    });
    const uris = files.slice(0, maxPhotoCount).map(file => URL.createObjectURL(file));
    return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
  },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles({});
    return file
      ? { uri: URL.createObjectURL(file), fileName: file.name, byteCount: file.size }
      : null;
  },
  readBytes,
};
