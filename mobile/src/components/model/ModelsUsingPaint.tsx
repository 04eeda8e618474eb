import { sortBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatKit } from './formatKit';
import { ModelStatusBadge } from './ModelStatusBadge';
import type { Paint } from '../../domain/catalog/paint';
import { isActiveModel } from '../../domain/models/readiness';
import { useModelsUsingPaint } from '../../hooks/models/useModelsByPaint';
import { useOpenModelInTab } from '../../hooks/models/useOpenModelInTab';
import { ListRow, RowGroup, Section } from '../primitives';

const COLLAPSED_MODEL_COUNT = 4;

/** Renders nothing when no model uses paint. */
export function ModelsUsingPaint({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  const openModel = useOpenModelInTab();
  const getModelsUsingPaint = useModelsUsingPaint();
  const [isExpanded, setIsExpanded] = useState(false);
  const models = sortBy(getModelsUsingPaint(paint), [model => !isActiveModel(model)]);
  const shownModels = isExpanded ? models : models.slice(0, COLLAPSED_MODEL_COUNT);

  if (models.length === 0) return null;
  return (
    <Section
      title={t(
        models.some(isActiveModel) ? 'models.usingPaint.neededFor' : 'models.usingPaint.usedOn',
      )}
      action={
        shownModels.length < models.length
          ? { label: t('common.seeAll'), onPress: () => setIsExpanded(true) }
          : undefined
      }
    >
      <RowGroup>
        {shownModels.map(model => (
          <ListRow
            key={model.id}
            label={model.name}
            description={formatKit(model)}
            accessory={<ModelStatusBadge model={model} />}
            onPress={() => openModel(model.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
