import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToModelSheet } from '../../../components/model/AddToModelSheet';
import { Button } from '../../../components/primitives';
import { createComponent } from '../../../domain/inventory/paintRequirement';
import type { MixRecipe } from '../../../domain/mix/recipe';
import { includesComponents } from '../../../domain/models/requirementList';
import { useEditGuard } from '../../../hooks/account/useEditGuard';
import { useAddRequirement } from '../../../hooks/models/useAddRequirement';
import { useModel } from '../../../hooks/models/useModels';

interface SaveRecipeButtonProps {
  recipe: MixRecipe;
  usage: string;
  replacedKey: string | undefined;
  /** Without it, the user chooses the model. */
  modelId: string | undefined;
  isPrimary: boolean;
}

export function SaveRecipeButton({
  recipe,
  usage,
  replacedKey,
  modelId,
  isPrimary,
}: SaveRecipeButtonProps): ReactNode {
  const { t } = useTranslation();
  const guardEdit = useEditGuard();
  const model = useModel(modelId);
  const [isChoosingModel, setIsChoosingModel] = useState(false);
  const components = recipe.components.map(({ paint, parts }) =>
    createComponent({ paintIds: [paint.id], parts }),
  );
  const draft = { components, usage, replacedKey };
  const addRequirement = useAddRequirement(draft);
  const buttonProps = { size: 'medium', variant: isPrimary ? 'primary' : 'secondary' } as const;

  if (!model) {
    return (
      <>
        <Button
          {...buttonProps}
          label={t('color.mix.saveToModel')}
          onPress={guardEdit(() => setIsChoosingModel(true))}
        />
        <AddToModelSheet
          {...draft}
          isVisible={isChoosingModel}
          onClose={() => setIsChoosingModel(false)}
        />
      </>
    );
  }

  const isSaved = includesComponents(model.requirements, components);
  const savedLabel = t('color.mix.saved', { model: model.name });
  return (
    <Button
      {...buttonProps}
      label={isSaved ? savedLabel : t('color.mix.saveToNamedModel', { model: model.name })}
      icon={isSaved ? Check : undefined}
      isDisabled={isSaved}
      onPress={() => addRequirement(model, savedLabel)}
    />
  );
}
