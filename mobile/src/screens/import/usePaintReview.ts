import { countBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

import type { Binder } from '../../domain/catalog/paint';
import { getInitialAnswers } from '../../domain/import/existingPaints';
import type { PaintImportRow } from '../../domain/import/matchPaintEntries';
import { getBinderQuestions, groupReviewRows } from '../../domain/import/paintReview';
import type {
  BinderQuestion,
  ImportDestination,
  PaintAnswers,
  ReviewRow,
  RowAnswer,
  RowOutcome,
} from '../../domain/import/paintReview';
import { planPaintImport, type ImportPlan } from '../../domain/import/planPaintImport';
import { useCatalog } from '../../hooks/useCatalog';
import { useInventoryStore } from '../../store/inventoryStore';
import { useAdapters } from '../../store/storeContext';

export interface PaintReview {
  answers: PaintAnswers;
  binderQuestions: BinderQuestion[];
  groups: Record<RowOutcome['status'], ReviewRow[]>;
  foundCount: number;
  unansweredCount: number;
  customCount: number;
  plan: ImportPlan;
  answerRow: (row: PaintImportRow, answer: RowAnswer) => void;
  answerBinder: (brandId: string, binder: Binder) => void;
}

export function usePaintReview(
  rows: readonly PaintImportRow[],
  destination: ImportDestination,
): PaintReview {
  const { device } = useAdapters();
  const catalog = useCatalog();
  const inventory = useInventoryStore(state => state.inventory);
  const [answers, setAnswers] = useState(() =>
    getInitialAnswers(rows, { destination, inventory, catalog }),
  );
  const binderQuestions = useMemo(() => getBinderQuestions(rows, destination), [rows, destination]);
  const groups = useMemo(
    () => groupReviewRows(rows, destination, answers),
    [rows, destination, answers],
  );
  const {
    matched = 0,
    custom = 0,
    ambiguous = 0,
    needsBinder = 0,
  } = useMemo(
    () => countBy(Object.values(groups).flat(), ({ outcome }) => outcome.status),
    [groups],
  );
  const plan = useMemo(
    () => planPaintImport(rows, answers, { destination, inventory, catalog }, device.createUuid),
    [rows, answers, destination, inventory, catalog, device],
  );

  return {
    answers,
    binderQuestions,
    groups,
    foundCount: matched,
    unansweredCount: ambiguous + needsBinder,
    customCount: custom,
    plan,
    answerRow: (row, answer) =>
      setAnswers({
        ...answers,
        answerByRowIndex: { ...answers.answerByRowIndex, [row.index]: answer },
      }),
    answerBinder: (brandId, binder) =>
      setAnswers({
        ...answers,
        binderByBrandId: { ...answers.binderByBrandId, [brandId]: binder },
      }),
  };
}
