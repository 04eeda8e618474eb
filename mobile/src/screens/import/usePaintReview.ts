import { countBy, groupBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

import type { Binder } from '../../domain/catalog/paint';
import { getInitialAnswers } from '../../domain/import/existingPaints';
import type { PaintImportRow } from '../../domain/import/matchPaintEntries';
import { getBinderQuestions, getReviewRows } from '../../domain/import/paintReview';
import type {
  BinderQuestion,
  ImportDestination,
  PaintAnswers,
  ReviewRow,
  RowAnswer,
  RowOutcome,
} from '../../domain/import/paintReview';
import {
  countImportedPaints,
  planPaintImport,
  type ImportCounts,
} from '../../domain/import/planPaintImport';
import type { InventoryEdit } from '../../domain/inventory/applyEdit';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useInitialInventory } from '../../hooks/inventory/useInitialInventory';
import { useAccountServices, useAdapters } from '../../store/services';

export interface PaintReview extends ImportCounts {
  answers: PaintAnswers;
  binderQuestions: BinderQuestion[];
  groups: Partial<Record<RowOutcome['status'], ReviewRow[]>>;
  foundCount: number;
  unansweredCount: number;
  customCount: number;
  planImport: () => InventoryEdit[];
  answerRow: (row: PaintImportRow, answer: RowAnswer) => void;
  answerBinder: (brandId: string, binder: Binder) => void;
}

export function usePaintReview(
  rows: readonly PaintImportRow[],
  destination: ImportDestination,
  onAnswer: () => void,
): PaintReview {
  const { device } = useAdapters();
  const catalog = useCatalog();
  const inventoryStore = useAccountServices().inventory.store;
  // The review stays on screen after its commit, and must not then count its own paints as owned.
  const inventory = useInitialInventory();
  const target = useMemo(
    () => ({ destination, inventory, catalog }),
    [destination, inventory, catalog],
  );
  const [answers, setAnswers] = useState(() => getInitialAnswers(rows, target));
  const binderQuestions = useMemo(() => getBinderQuestions(rows, destination), [rows, destination]);
  const reviewRows = useMemo(
    () => getReviewRows(rows, destination, answers),
    [rows, destination, answers],
  );
  const groups = useMemo(() => groupBy(reviewRows, row => row.section), [reviewRows]);
  const counts = useMemo(() => countImportedPaints(reviewRows, target), [reviewRows, target]);
  const {
    matched = 0,
    custom = 0,
    ambiguous = 0,
    needsBinder = 0,
  } = useMemo(() => countBy(reviewRows, ({ outcome }) => outcome.status), [reviewRows]);

  function planImport(): InventoryEdit[] {
    const currentTarget = { ...target, inventory: inventoryStore.getState().inventory };
    return planPaintImport(reviewRows, currentTarget, device.createUuid);
  }

  function changeAnswers(changes: Partial<PaintAnswers>): void {
    setAnswers({ ...answers, ...changes });
    onAnswer();
  }

  return {
    answers,
    binderQuestions,
    groups,
    foundCount: matched,
    unansweredCount: ambiguous + needsBinder,
    customCount: custom,
    ...counts,
    planImport,
    answerRow: (row, answer) =>
      changeAnswers({ answerByRowIndex: { ...answers.answerByRowIndex, [row.index]: answer } }),
    answerBinder: (brandId, binder) =>
      changeAnswers({ binderByBrandId: { ...answers.binderByBrandId, [brandId]: binder } }),
  };
}
