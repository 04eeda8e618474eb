import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionRow, RowGroup, Section, Text } from '../../components/primitives';
import type { Binder } from '../../domain/catalog/paint';
import type { BinderQuestion } from '../../domain/import/paintReview';
import { formatShortPaintTitle } from '../../domain/lists/formatPaint';
import { useAttributeLabel } from '../../hooks/catalog/useAttributeLabel';
import { useLanguage } from '../../hooks/localization/useLanguage';

interface BinderQuestionSectionProps {
  question: BinderQuestion;
  answer: Binder | undefined;
  onAnswer: (binder: Binder) => void;
}

const MAX_EXAMPLE_COUNT = 5;

export function BinderQuestionSection({
  question: { brand, binders, entries },
  answer,
  onAnswer,
}: BinderQuestionSectionProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const getAttributeLabel = useAttributeLabel();
  const codes = entries
    .slice(0, MAX_EXAMPLE_COUNT)
    .map(entry => formatShortPaintTitle(entry.resolution.paints[0]!, language))
    .concat(entries.length > MAX_EXAMPLE_COUNT ? '…' : [])
    .join(', ');

  return (
    <Section title={t('importing.review.binderQuestion', { brand: brand.name })}>
      <RowGroup>
        {binders.map(binder => (
          <OptionRow
            key={binder}
            label={getAttributeLabel(`binder.${binder}`)}
            description={
              entries[0]?.resolution.paints.find(paint => paint.binder === binder)?.type?.name
            }
            isSelected={binder === answer}
            onPress={() => onAnswer(binder)}
          />
        ))}
      </RowGroup>
      <Text variant="metadata" color="tertiaryText">
        {t('importing.review.binderHint', { count: entries.length, codes })}
      </Text>
    </Section>
  );
}
