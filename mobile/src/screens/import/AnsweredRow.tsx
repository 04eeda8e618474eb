import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinMetadata } from '../../components/joinMetadata';
import { PaintRowLayout } from '../../components/paint/PaintRowLayout';
import { ListRow } from '../../components/primitives';
import { convertCustomPaint } from '../../domain/catalog/convertCustomPaint';
import type { ReviewRow } from '../../domain/import/paintReview';

export function AnsweredRow({
  row,
  outcome,
  onPress,
}: Pick<ReviewRow, 'row' | 'outcome'> & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sourceText, quantity } = row.entry;
  const quantityText = quantity > 1 && t('importing.review.quantity', { quantity });

  switch (outcome.status) {
    case 'matched':
      return (
        <PaintRowLayout
          paint={outcome.paint}
          note={joinMetadata([
            quantityText,
            t('importing.review.sourceText', { text: sourceText }),
          ])}
          hasChevron
          onPress={onPress}
        />
      );
    case 'custom':
      return (
        <PaintRowLayout
          paint={convertCustomPaint({ ...row.customPaint, id: '' })}
          note={joinMetadata([
            quantityText,
            row.customPaint.hex === null && t('importing.review.addColorLater'),
          ])}
          hasChevron
          onPress={onPress}
        />
      );
    case 'skipped':
      return (
        <ListRow
          label={sourceText}
          description={t(`importing.review.skipReason.${outcome.reason}`)}
          onPress={outcome.reason === 'byUser' ? onPress : undefined}
        />
      );
    default:
      return null;
  }
}
