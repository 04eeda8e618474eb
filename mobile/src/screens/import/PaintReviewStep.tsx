import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaintReviewList } from './PaintReviewList';
import { RowAnswerSheets } from './RowAnswerSheets';
import { usePaintReview } from './usePaintReview';
import { ActionBar, Button, ConfirmDialog } from '../../components/primitives';
import type { PaintImportRow } from '../../domain/import/matchPaintEntries';
import type { ImportDestination } from '../../domain/import/paintReview';
import { useCommitEdit } from '../../hooks/inventory/useCommitEdit';

interface PaintReviewStepProps {
  rows: readonly PaintImportRow[];
  destination: ImportDestination;
  onAnswer: () => void;
  onImported: () => void;
}

export function PaintReviewStep({
  rows,
  destination,
  onAnswer,
  onImported,
}: PaintReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const review = usePaintReview(rows, destination, onAnswer);
  const { isCommitting, commitEdit } = useCommitEdit(onImported, { isImport: true });
  const [pressedRow, setPressedRow] = useState<PaintImportRow | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const { addedCount, unansweredCount } = review;

  function addPaints(): void {
    setIsConfirming(false);
    void commitEdit(review.planImport(), t('importing.review.imported', { count: addedCount }));
  }

  function getButtonLabel(): string {
    if (addedCount > 0) return t(`importing.review.add.${destination.kind}`, { count: addedCount });
    return t(unansweredCount > 0 ? 'importing.review.answerFirst' : 'importing.review.nothingNew');
  }

  return (
    <>
      <PaintReviewList review={review} onPressRow={setPressedRow} />
      <ActionBar>
        <Button
          label={getButtonLabel()}
          isDisabled={addedCount === 0}
          isBusy={isCommitting}
          onPress={unansweredCount > 0 ? () => setIsConfirming(true) : addPaints}
        />
      </ActionBar>
      <RowAnswerSheets
        row={pressedRow}
        onAnswer={review.answerRow}
        onClose={() => setPressedRow(null)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon={CircleQuestionMark}
        title={t('importing.review.unanswered.title', { count: unansweredCount })}
        message={t('importing.review.unanswered.message')}
        confirmLabel={t('importing.review.unanswered.confirm')}
        cancelLabel={t('importing.review.unanswered.cancel')}
        onConfirm={addPaints}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
