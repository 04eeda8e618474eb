import { orderBy } from 'es-toolkit';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatKit } from './formatKit';
import { ModelStatusBadge } from './ModelStatusBadge';
import type { InventoryEdit } from '../../domain/inventory/applyEdit';
import { MAX_MODEL_NAME_LENGTH } from '../../domain/inventory/model';
import type {
  PaintRequirement,
  RequirementComponent,
} from '../../domain/inventory/paintRequirement';
import { isActiveModel } from '../../domain/models/readiness';
import { includesComponents } from '../../domain/models/requirementList';
import { useDispatchEdit } from '../../hooks/useDispatchEdit';
import { useModels } from '../../hooks/useModels';
import { useTextValidator } from '../../hooks/useTextValidator';
import { useAdapters } from '../../store/storeContext';
import { ListRow, ListSheet, PromptDialog } from '../primitives';

interface ModelChoiceProps {
  /** One component for a paint, several for a mix. */
  components: RequirementComponent[];
  usage?: string;
  onClose: () => void;
}

function ModelChoice({ components, usage, onClose }: ModelChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const dispatchEdit = useDispatchEdit();
  const validateName = useTextValidator({ maxLength: MAX_MODEL_NAME_LENGTH });
  const [isNamingModel, setIsNamingModel] = useState(false);
  const selectableModels = useModels().filter(model => model.status !== 'disposed');

  function createRequirements(): PaintRequirement[] {
    return [{ id: device.createUuid(), usage: usage ?? null, components }];
  }

  function submitEdit(edit: InventoryEdit, name: string): void {
    onClose();
    void dispatchEdit(edit, { undoMessage: t('models.addToModel.added', { name }) });
  }

  function createModel(name: string): void {
    const model = { id: device.createUuid(), name, requirements: createRequirements() };
    submitEdit({ type: 'createModels', models: [model] }, name);
  }

  if (isNamingModel) {
    return (
      <PromptDialog
        isVisible
        icon={Plane}
        title={t('models.editor.newTitle')}
        label={t('models.fields.name')}
        placeholder={t('models.editor.namePlaceholder')}
        confirmLabel={t('common.create')}
        validate={validateName}
        onSubmit={createModel}
        onClose={onClose}
      />
    );
  }
  return (
    <ListSheet
      isVisible
      title={t('models.addToModel.title')}
      header={
        <ListRow
          icon={Plus}
          label={t('models.editor.newTitle')}
          onPress={() => setIsNamingModel(true)}
        />
      }
      data={orderBy(selectableModels, [isActiveModel, 'updatedAt'], ['desc', 'desc'])}
      keyExtractor={model => model.id}
      renderItem={({ item: model }) => {
        const isListed = includesComponents(model.requirements, components);
        return (
          <ListRow
            label={model.name}
            description={isListed ? t('models.addToModel.alreadyListed') : formatKit(model)}
            trailing={<ModelStatusBadge status={model.status} />}
            isDisabled={isListed}
            onPress={() =>
              submitEdit(
                { type: 'addRequirements', modelId: model.id, requirements: createRequirements() },
                model.name,
              )
            }
          />
        );
      }}
      onClose={onClose}
    />
  );
}

export function AddToModelSheet({
  isVisible,
  ...choiceProps
}: ModelChoiceProps & { isVisible: boolean }): ReactNode {
  return isVisible && <ModelChoice {...choiceProps} />;
}
