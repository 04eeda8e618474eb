import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversionReview } from '../../../components/model/convert/ConversionReview';
import { Screen } from '../../../components/primitives';
import { DeletedItem } from '../../../components/sync/DeletedItem';
import { createRequirementEdits } from '../../../domain/models/requirementList';
import { useCommitEdit } from '../../../hooks/inventory/useCommitEdit';
import { useModel } from '../../../hooks/models/useModels';
import type { ScreenProps } from '../../../routes/appRoutes';

export function ConvertPaintsScreen({
  navigation,
  route,
}: ScreenProps<'ConvertPaints'>): ReactNode {
  const { t } = useTranslation();
  const model = useModel(route.params.modelId);
  const { isCommitting, commitEdit } = useCommitEdit(navigation.goBack);

  if (!model) return <DeletedItem title={t('models.detail.notFoundTitle')} />;
  return (
    <Screen>
      <ConversionReview
        requirements={model.requirements}
        isSaving={isCommitting}
        onApply={(requirements, count) =>
          void commitEdit(
            createRequirementEdits(model.id, model.requirements, requirements),
            t('requiredPaints.convert.applied', { count }),
          )
        }
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
