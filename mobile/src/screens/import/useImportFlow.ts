import { round } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { Logger } from '../../adapters/Logger';
import type { ImportLayout } from '../../domain/import/importLayout';
import { type ImportContent, readImport, readLayout } from '../../domain/import/readImport';
import { readImportFile } from '../../domain/import/readImportFile';
import type { PaintResolver } from '../../domain/paintText/createPaintResolver';
import { assertByteCount, InputError } from '../../domain/paintText/layout/InputError';
import type { Sheet } from '../../domain/paintText/layout/splitRows';
import { runInTimeSlices, type SlicedTask } from '../../domain/scheduling/runInTimeSlices';
import { usePaintResolver } from '../../hooks/catalog/usePaintResolver';
import { useAccountServices, useAdapters } from '../../store/services';

type ImportStep =
  | { kind: 'source'; error?: InputError }
  | { kind: 'reading'; createTask: (resolver: PaintResolver) => SlicedTask<ImportContent> }
  | ImportContent;

interface ImportFlow {
  step: ImportStep;
  /** From 0 to 1 during the reading step. */
  progress: number;
  /** Empty for pasted text. */
  fileName: string;
  readFile: () => Promise<void>;
  readPastedText: (text: string) => void;
  readConfirmedLayout: (layout: ImportLayout) => void;
  showColumns: (layout: ImportLayout) => void;
  showSource: () => void;
}

function createErrorStep(error: unknown, logger: Logger): ImportStep {
  if (error instanceof InputError) return { kind: 'source', error };
  logger.logError('readImport', error);
  return { kind: 'source', error: new InputError('unreadable') };
}

/** The steps from the source to the review. None of them changes the inventory. */
export function useImportFlow(): ImportFlow {
  const { documentPicker, logger } = useAdapters();
  const { requireEditAccess } = useAccountServices().entitlement;
  const resolver = usePaintResolver();
  const [step, setStep] = useState<ImportStep>({ kind: 'source' });
  const [progress, setProgress] = useState(0);
  const [fileName, setFileName] = useState('');

  useEffect(() => {
    if (step.kind !== 'reading' || !resolver) return;
    const controller = new AbortController();
    // Rounding avoids a render after most slices.
    const onProgress = (fraction: number): void => setProgress(round(fraction, 2));
    runInTimeSlices(step.createTask(resolver), { signal: controller.signal, onProgress })
      .then(content => content && setStep(content))
      .catch(error => setStep(createErrorStep(error, logger)));
    return () => controller.abort();
  }, [step, resolver, logger]);

  function readSource(source: string | Sheet[], sourceFileName: string): void {
    setFileName(sourceFileName);
    setProgress(0);
    setStep({ kind: 'reading', createTask: paintResolver => readImport(source, paintResolver) });
  }

  async function readFile(): Promise<void> {
    if (!requireEditAccess()) return;
    try {
      const document = await documentPicker.pickDocument();
      if (!document) return;
      assertByteCount(document.byteCount);
      const bytes = await documentPicker.readBytes(document);
      readSource(await readImportFile(document.fileName, bytes), document.fileName);
    } catch (error) {
      setStep(createErrorStep(error, logger));
    }
  }

  return {
    step,
    progress,
    fileName,
    readFile,
    readPastedText: text => requireEditAccess() && readSource(text, ''),
    readConfirmedLayout: layout =>
      setStep({ kind: 'reading', createTask: paintResolver => readLayout(layout, paintResolver) }),
    showColumns: layout => setStep({ kind: 'columns', layout }),
    showSource: () => setStep({ kind: 'source' }),
  };
}
