import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaintReviewList } from './PaintReviewList';
import { RowAnswerSheets } from './RowAnswerSheets';
import { useCommitImport } from './useCommitImport';
import { usePaintReview } from './usePaintReview';
import { ActionBar, Button, ConfirmDialog } from '../../components/primitives';
import { getIgnoredColumns } from '../../domain/import/importLayout';
import type { ImportDestination, ReviewRow } from '../../domain/import/paintReview';
import type { PaintImport } from '../../domain/import/readImport';

interface PaintReviewStepProps {
  content: PaintImport;
  fileName: string;
  destination: ImportDestination;
  onAnswer: () => void;
  onImported: () => void;
}

export function PaintReviewStep({
  content: { entries, headingTexts, layout },
  fileName,
  destination,
  onAnswer,
  onImported,
}: PaintReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const review = usePaintReview(entries, destination, onAnswer);
  const { isCommitting, commitEdit } = useCommitImport(fileName, onImported);
  const ignoredColumns = useMemo(() => getIgnoredColumns(layout), [layout]);
  const [pressedRow, setPressedRow] = useState<ReviewRow | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const { addedCount, ownedCount, toBuyCount, unansweredCount } = review;

  function addPaints(): void {
    setIsConfirming(false);
    void commitEdit(review.planImport(), t('importing.review.imported', { count: addedCount }));
  }

  function getButtonLabel(): string {
    if (ownedCount > 0 && toBuyCount > 0)
      return t('importing.review.add.both', { ownedCount, toBuyCount });
    if (toBuyCount > 0) return t('importing.review.add.toBuy', { count: toBuyCount });
    if (addedCount > 0) return t(`importing.review.add.${destination.kind}`, { count: addedCount });
    return t(unansweredCount > 0 ? 'importing.review.answerFirst' : 'importing.review.nothingNew');
  }

  return (
    <>
      <PaintReviewList
        review={review}
        ignoredColumns={ignoredColumns}
        headingTexts={headingTexts}
        onPressRow={setPressedRow}
      />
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
