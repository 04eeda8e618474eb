import { orderBy } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinMetadata } from '../../../components/joinMetadata';
import { formatKit } from '../../../components/model/formatKit';
import { ModelThumbnail } from '../../../components/model/ModelThumbnail';
import { ActionSheet, EmptyState, ListRow, ListSheet } from '../../../components/primitives';
import type { Model } from '../../../domain/inventory/model';
import type { PaintRequirement } from '../../../domain/inventory/paintRequirement';
import { groupByPart, isPlan } from '../../../domain/plan/planParts';
import { copySteps } from '../../../domain/plan/stepEdits';
import { useDispatchEdit } from '../../../hooks/inventory/useDispatchEdit';
import { useStashIndex } from '../../../hooks/inventory/useStashIndex';
import { useModels } from '../../../hooks/models/useModels';
import { useAdapters } from '../../../store/services';

interface CopyPlanSheetProps {
  /** The model that receives the steps. */
  modelId: string;
  onClose: () => void;
}

function PartChoice({
  modelId,
  source,
  onClose,
}: CopyPlanSheetProps & { source: Model }): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const dispatchEdit = useDispatchEdit();
  const choices = [
    { name: t('plan.copy.wholePlan'), steps: source.requirements },
    ...groupByPart(source.requirements),
  ];

  function addCopies(steps: readonly PaintRequirement[]): void {
    void dispatchEdit(
      { type: 'addRequirements', modelId, requirements: copySteps(steps, device.createUuid) },
      { undoMessage: t('plan.copy.copied', { count: steps.length }) },
    );
  }

  return (
    <ActionSheet
      isVisible
      title={source.name}
      actions={choices.map(
        ({ name, steps }) =>
          name !== null && {
            label: name,
            description: t('plan.stepCount', { count: steps.length }),
            onPress: () => addCopies(steps),
          },
      )}
      onClose={onClose}
    />
  );
}

/** Asks for a model, and then for one of its parts or its whole plan. */
export function CopyPlanSheet({ modelId, onClose }: CopyPlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const stash = useStashIndex();
  const [source, setSource] = useState<Model | null>(null);
  const sources = useModels().filter(
    ({ id, requirements }) => id !== modelId && requirements.length > 0,
  );

  if (source) return <PartChoice modelId={modelId} source={source} onClose={onClose} />;
  return (
    <ListSheet
      isVisible
      title={t('plan.copy.title')}
      data={orderBy(sources, [model => isPlan(model.requirements), 'updatedAt'], ['desc'])}
      keyExtractor={model => model.id}
      renderItem={({ item: model }) => (
        <ListRow
          leading={<ModelThumbnail model={model} stash={stash} width={44} height={44} />}
          label={model.name}
          description={joinMetadata([
            formatKit(model),
            t('plan.stepCount', { count: model.requirements.length }),
          ])}
          onPress={() => setSource(model)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={Copy}
          title={t('plan.copy.emptyTitle')}
          message={t('plan.copy.emptyMessage')}
        />
      }
      onClose={onClose}
    />
  );
}
