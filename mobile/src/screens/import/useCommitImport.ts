import { useMemo } from 'react';

import { useCommitEdit } from '../../hooks/inventory/useCommitEdit';
import { createLastImportFile, type LastImportFile } from '../../services/inventory/lastImportFile';
import { useAccountServices, useAdapters } from '../../store/services';

export function useLastImportFile(): LastImportFile {
  const adapters = useAdapters();
  const { accountId } = useAccountServices();
  return useMemo(() => createLastImportFile(adapters, accountId), [adapters, accountId]);
}

/** Commits an import, and keeps its Undo beyond the toast. */
export function useCommitImport(
  fileName: string,
  onImported: () => void,
): ReturnType<typeof useCommitEdit> {
  const { saveImport, removeImport } = useLastImportFile();
  return useCommitEdit(onImported, {
    isImport: true,
    onInverseEdit: inverseEdit => saveImport(fileName, inverseEdit),
    onUndone: removeImport,
  });
}
