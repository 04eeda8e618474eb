import { round } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { Logger } from '../../adapters/Logger';
import type { PaintMatcher } from '../../domain/import/matching/createPaintMatcher';
import { decodeImportFile } from '../../domain/import/parsing/decodeImportFile';
import { assertByteCount, ImportError } from '../../domain/import/parsing/ImportError';
import { readImport, readTable } from '../../domain/import/readImport';
import type { ImportContent, ImportTable } from '../../domain/import/readImport';
import { runInTimeSlices, type SlicedTask } from '../../domain/scheduling/runInTimeSlices';
import { usePaintMatcher } from '../../hooks/catalog/usePaintMatcher';
import { useAccountServices, useAdapters } from '../../store/services';

type ImportStep =
  | { kind: 'source'; error?: ImportError }
  | { kind: 'reading'; createTask: (matcher: PaintMatcher) => SlicedTask<ImportContent> }
  | ImportContent;

interface ImportFlow {
  step: ImportStep;
  /** From 0 to 1 during the reading step. */
  progress: number;
  /** Empty for pasted text. */
  fileName: string;
  readFile: () => Promise<void>;
  readPastedText: (text: string) => void;
  readAssignedTable: (table: ImportTable) => void;
  showColumns: (table: ImportTable) => void;
  showSource: () => void;
}

function createErrorStep(error: unknown, logger: Logger): ImportStep {
  if (error instanceof ImportError) return { kind: 'source', error };
  logger.logError('readImport', error);
  return { kind: 'source', error: new ImportError('unreadable') };
}

/** The steps from the source to the review. None of them changes the inventory. */
export function useImportFlow(): ImportFlow {
  const { documentPicker, logger } = useAdapters();
  const { requireEditAccess } = useAccountServices().entitlement;
  const matcher = usePaintMatcher();
  const [step, setStep] = useState<ImportStep>({ kind: 'source' });
  const [progress, setProgress] = useState(0);
  const [fileName, setFileName] = useState('');

  useEffect(() => {
    if (step.kind !== 'reading' || !matcher) return;
    const controller = new AbortController();
    // Rounding avoids a render after most slices.
    const onProgress = (fraction: number): void => setProgress(round(fraction, 2));
    runInTimeSlices(step.createTask(matcher), { signal: controller.signal, onProgress })
      .then(content => content && setStep(content))
      .catch(error => setStep(createErrorStep(error, logger)));
    return () => controller.abort();
  }, [step, matcher, logger]);

  function readText(text: string, sourceFileName: string): void {
    setFileName(sourceFileName);
    setProgress(0);
    setStep({ kind: 'reading', createTask: paintMatcher => readImport(text, paintMatcher) });
  }

  async function readFile(): Promise<void> {
    if (!requireEditAccess()) return;
    try {
      const document = await documentPicker.pickDocument();
      if (!document) return;
      assertByteCount(document.byteCount);
      const bytes = await documentPicker.readBytes(document);
      readText(decodeImportFile(document.fileName, bytes), document.fileName);
    } catch (error) {
      setStep(createErrorStep(error, logger));
    }
  }

  return {
    step,
    progress,
    fileName,
    readFile,
    readPastedText: text => requireEditAccess() && readText(text, ''),
    readAssignedTable: table =>
      setStep({ kind: 'reading', createTask: paintMatcher => readTable(table, paintMatcher) }),
    showColumns: table => setStep({ kind: 'unassignedTable', table }),
    showSource: () => setStep({ kind: 'source' }),
  };
}
