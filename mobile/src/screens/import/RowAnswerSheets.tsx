import CircleSlash from 'lucide-react-native/icons/circle-slash';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaintPickerSheet } from '../../components/catalog/PaintPickerSheet';
import { ActionSheet } from '../../components/primitives';
import type { ReviewRow, RowAnswer } from '../../domain/import/paintReview';

interface RowAnswerSheetsProps {
  /** The row whose actions are shown; null hides them. */
  row: ReviewRow | null;
  onAnswer: (row: ReviewRow, answer: RowAnswer) => void;
  onClose: () => void;
}

export function RowAnswerSheets({ row, onAnswer, onClose }: RowAnswerSheetsProps): ReactNode {
  const { t } = useTranslation();
  const [searchedRow, setSearchedRow] = useState<ReviewRow | null>(null);
  return (
    <>
      {row && (
        <ActionSheet
          isVisible
          title={t('importing.review.sourceText', { text: row.entry.sourceText })}
          onClose={onClose}
          actions={[
            {
              icon: Search,
              label: t('catalog.searchCatalog'),
              onPress: () => setSearchedRow(row),
            },
            {
              icon: PaintBucket,
              label: t('importing.review.keepCustom'),
              onPress: () => onAnswer(row, { status: 'custom' }),
            },
            {
              icon: CircleSlash,
              label: t('importing.review.leaveOut'),
              onPress: () => onAnswer(row, { status: 'skipped', reason: 'byUser' }),
            },
          ]}
        />
      )}
      {searchedRow && (
        <PaintPickerSheet
          isVisible
          isSingle
          title={t('importing.review.question')}
          initialQuery={searchedRow.entry.customPaint.name}
          onSelect={([paint]) => paint && onAnswer(searchedRow, { status: 'matched', paint })}
          onClose={() => setSearchedRow(null)}
        />
      )}
    </>
  );
}
