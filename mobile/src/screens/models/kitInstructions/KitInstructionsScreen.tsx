import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InstructionsInput } from './InstructionsInput';
import { InstructionsReview } from './InstructionsReview';
import { UnsavedChangesGuard } from '../../../components/form/UnsavedChangesGuard';
import { Screen } from '../../../components/primitives';
import type { PaintRequirement } from '../../../domain/inventory/paintRequirement';
import type { KitReview } from '../../../domain/kitInstructions/kitReview';
import { appendRequirements, createRequirementEdits } from '../../../domain/models/requirementList';
import { useDispatchEdit } from '../../../hooks/useDispatchEdit';
import { useModel } from '../../../hooks/useModels';
import { useStashIndex } from '../../../hooks/useStashIndex';
import type { ScreenProps } from '../../../navigation/routes';

export function KitInstructionsScreen({ route }: ScreenProps<'KitInstructions'>): ReactNode {
  const { modelId } = route.params;
  const { t } = useTranslation();
  const dispatchEdit = useDispatchEdit();
  const stash = useStashIndex();
  const { maker = null, requirements = [] } = useModel(modelId) ?? {};
  const [text, setText] = useState('');
  const [review, setReview] = useState<KitReview | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  async function addRequirements(additions: PaintRequirement[]): Promise<void> {
    const edits = createRequirementEdits(
      modelId,
      requirements,
      appendRequirements(requirements, additions),
    );
    setIsSaved(await dispatchEdit(edits, { undoMessage: t('kitInstructions.review.saved') }));
  }

  return (
    <Screen>
      {review ? (
        <InstructionsReview
          review={review}
          stash={stash}
          onChange={setReview}
          onSave={addRequirements}
          onBack={() => setReview(null)}
        />
      ) : (
        <InstructionsInput
          text={text}
          kitMaker={maker}
          stash={stash}
          onChangeText={setText}
          onMatch={setReview}
        />
      )}
      <UnsavedChangesGuard hasChanges={text.trim() !== ''} isSaved={isSaved} />
    </Screen>
  );
}
