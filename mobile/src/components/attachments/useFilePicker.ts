import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '../../adapters/PhotoPicker';
import { MAX_ATTACHMENT_BYTES } from '../../domain/attachments/upload';
import { useFormatters } from '../../hooks/localization/useFormatters';
import type { ImportedFile, PickedFile } from '../../services/attachments/importFile';
import { useAccountServices, useAdapters } from '../../store/services';
import { showToast } from '../primitives';

export type FileSource = PhotoSource | 'document';

interface FilePicker {
  phase: 'idle' | 'picking' | 'importing';
  deniedSource: PhotoSource | null;
  /** Resolves with the files that were imported, after reporting the others to the user. */
  pickFiles: (source: FileSource, maxFileCount: number) => Promise<ImportedFile[]>;
}

function createPhotoName(timeMs: number, index: number): string {
  const suffix = index === 0 ? '' : ` (${index + 1})`;
  return `${dayjs(timeMs).format('YYYY-MM-DD HH.mm.ss')}${suffix}.jpg`;
}

export function useFilePicker(): FilePicker {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { device, documentPicker, photoPicker } = useAdapters();
  const { importFile } = useAccountServices().attachments;
  const [phase, setPhase] = useState<FilePicker['phase']>('idle');
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function openPicker(source: FileSource, maxFileCount: number): Promise<PickedFile[]> {
    if (source === 'document') {
      const document = await documentPicker.pickDocument();
      return document ? [document] : [];
    }
    const result = await photoPicker.pickPhotos(source, maxFileCount);
    if (result.status === 'denied') setDeniedSource(source);
    if (result.status === 'unavailable')
      showToast(t('attachments.cameraUnavailable'), { isError: true });
    if (result.status !== 'picked') return [];
    return result.uris.map((uri, index) => ({
      uri,
      fileName: createPhotoName(device.getTimeMs(), index),
    }));
  }

  async function importFiles(pickedFiles: PickedFile[]): Promise<ImportedFile[]> {
    const importedFiles: ImportedFile[] = [];
    // One at a time, because a decoded photo takes about 50 MB.
    for (const pickedFile of pickedFiles) {
      const result = await importFile(pickedFile).catch(() => ({ status: 'failed' as const }));
      if (result.status === 'imported') {
        importedFiles.push(result.file);
      } else {
        const values = {
          fileName: pickedFile.fileName,
          maxSize: formatBytes(MAX_ATTACHMENT_BYTES),
        };
        showToast(t(`attachments.importProblems.${result.status}`, values), { isError: true });
      }
    }
    return importedFiles;
  }

  async function pickFiles(source: FileSource, maxFileCount: number): Promise<ImportedFile[]> {
    setDeniedSource(null);
    setPhase('picking');
    try {
      const pickedFiles = await openPicker(source, maxFileCount);
      if (pickedFiles.length > 0) setPhase('importing');
      return await importFiles(pickedFiles);
    } catch {
      showToast(t('attachments.pickFailed'), { isError: true });
      return [];
    } finally {
      setPhase('idle');
    }
  }

  return { phase, deniedSource, pickFiles };
}
