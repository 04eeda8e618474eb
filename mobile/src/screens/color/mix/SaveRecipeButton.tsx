import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToModelSheet } from '../../../components/model/AddToModelSheet';
import { Button } from '../../../components/primitives';
import { createComponent } from '../../../domain/inventory/paintRequirement';
import type { MixRecipe } from '../../../domain/mix/recipe';
import { includesComponents } from '../../../domain/models/requirementList';
import { useDispatchEdit } from '../../../hooks/useDispatchEdit';
import { useModel } from '../../../hooks/useModels';
import { useAdapters } from '../../../store/storeContext';

interface SaveRecipeButtonProps {
  recipe: MixRecipe;
  usage: string;
  /** Without it, the user chooses the model. */
  modelId: string | undefined;
  isPrimary: boolean;
}

export function SaveRecipeButton({
  recipe,
  usage,
  modelId,
  isPrimary,
}: SaveRecipeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const dispatchEdit = useDispatchEdit();
  const model = useModel(modelId);
  const [isChoosingModel, setIsChoosingModel] = useState(false);
  const components = recipe.components.map(({ paint, parts }) =>
    createComponent({ paintIds: [paint.id], parts }),
  );
  const buttonProps = { size: 'medium', variant: isPrimary ? 'primary' : 'secondary' } as const;

  if (!model) {
    return (
      <>
        <Button
          {...buttonProps}
          label={t('color.mix.saveToModel')}
          onPress={() => setIsChoosingModel(true)}
        />
        <AddToModelSheet
          isVisible={isChoosingModel}
          components={components}
          usage={usage}
          onClose={() => setIsChoosingModel(false)}
        />
      </>
    );
  }

  const isSaved = includesComponents(model.requirements, components);
  const savedLabel = t('color.mix.saved', { model: model.name });
  const saveRecipe = (): Promise<boolean> =>
    dispatchEdit(
      {
        type: 'addRequirements',
        modelId: model.id,
        requirements: [{ id: device.createUuid(), usage, components }],
      },
      { undoMessage: savedLabel },
    );
  return (
    <Button
      {...buttonProps}
      label={isSaved ? savedLabel : t('color.mix.saveToNamedModel', { model: model.name })}
      icon={isSaved ? Check : undefined}
      isDisabled={isSaved}
      onPress={saveRecipe}
    />
  );
}
