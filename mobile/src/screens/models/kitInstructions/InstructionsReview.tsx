import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PaintQuestionCard } from './PaintQuestionCard';
import { joinMetadata } from '../../../components/joinMetadata';
import { ConversionReview } from '../../../components/model/convert/ConversionReview';
import { ConvertButton } from '../../../components/model/convert/ConvertButton';
import { RequirementList } from '../../../components/model/RequirementList';
import {
  ActionBar,
  Button,
  Card,
  CountTiles,
  Header,
  ScrollContent,
  Section,
  Text,
} from '../../../components/primitives';
import type { PaintRequirement } from '../../../domain/inventory/paintRequirement';
import {
  answerQuestion,
  getMatchedRequirements,
  type KitReview,
  replaceMatchedRequirements,
} from '../../../domain/kitInstructions/kitReview';
import { getReadiness } from '../../../domain/models/readiness';
import type { StashIndex } from '../../../domain/models/stashIndex';
import { useBackHandler } from '../../../hooks/device/useBackHandler';
import { useFormatters } from '../../../hooks/localization/useFormatters';
import { useSubstituteCounts } from '../../../hooks/models/useSubstituteCounts';

interface InstructionsReviewProps {
  review: KitReview;
  stash: StashIndex;
  isSaving: boolean;
  onChange: (review: KitReview) => void;
  onSave: (requirements: PaintRequirement[]) => void;
  onBack: () => void;
}

export function InstructionsReview({
  review,
  stash,
  isSaving,
  onChange,
  onSave,
  onBack,
}: InstructionsReviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isConverting, setIsConverting] = useState(false);
  const requirements = useMemo(() => getMatchedRequirements(review), [review]);
  const { components, missingComponents } = getReadiness(requirements, stash);
  const ownedCount = components.length - missingComponents.length;
  const counts = useSubstituteCounts(requirements, stash);

  useBackHandler(onBack, !isConverting);

  function changeRequirements(changedRequirements: PaintRequirement[]): void {
    setIsConverting(false);
    onChange(replaceMatchedRequirements(review, changedRequirements));
  }

  if (isConverting) {
    return (
      <ConversionReview
        requirements={requirements}
        onApply={changeRequirements}
        onBack={() => setIsConverting(false)}
      />
    );
  }

  return (
    <>
      <Header title={t('kitInstructions.review.title')} onBack={onBack} />
      <ScrollContent>
        <Card>
          <CountTiles
            tiles={[
              {
                label: t('kitInstructions.review.owned'),
                value: formatNumber(ownedCount),
                color: 'successText',
              },
              {
                label: t('requiredPaints.substituteOwned'),
                value: counts ? formatNumber(counts.substituteCount) : '–',
                color: 'accentText',
              },
              {
                label: t('kitInstructions.review.toBuy'),
                value: counts ? formatNumber(counts.toBuyCount) : '–',
                color: 'warningText',
              },
            ]}
          />
        </Card>
        {review.questions.length > 0 && (
          <Section title={t('kitInstructions.review.unmatchedTitle')}>
            <Text variant="metadata" color="tertiaryText">
              {t('kitInstructions.review.unmatchedMessage')}
            </Text>
            {review.questions.map(question => (
              <PaintQuestionCard
                key={`${question.requirementId}/${question.componentIndex}`}
                question={question}
                onAnswer={paintId => onChange(answerQuestion(review, question, paintId))}
              />
            ))}
          </Section>
        )}
        {review.skippedTexts.length > 0 && (
          <Text variant="metadata" color="tertiaryText">
            {t('kitInstructions.review.skipped', { texts: joinMetadata(review.skippedTexts) })}
          </Text>
        )}
        {missingComponents.length > 0 && <ConvertButton onPress={() => setIsConverting(true)} />}
        <RequirementList requirements={requirements} stash={stash} onChange={changeRequirements} />
      </ScrollContent>
      <ActionBar>
        <Button
          label={t('kitInstructions.review.save', { count: components.length })}
          isDisabled={requirements.length === 0}
          isBusy={isSaving}
          onPress={() => onSave(requirements)}
        />
      </ActionBar>
    </>
  );
}
