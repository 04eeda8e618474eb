import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModelForm } from './ModelForm';
import { Header, Screen } from '../../../components/primitives';
import type { ScreenProps } from '../../../routes/appRoutes';
import { useAdapters } from '../../../store/services';

export function ModelEditorScreen({ route }: ScreenProps<'ModelEditor'>): ReactNode {
  const { t } = useTranslation();
  const { modelId } = route.params;
  const [newModelId] = useState(useAdapters().device.createUuid);
  return (
    <Screen>
      <Header
        leading="close"
        title={t(modelId ? 'models.editor.editTitle' : 'models.editor.newTitle')}
      />
      <ModelForm modelId={modelId ?? newModelId} />
    </Screen>
  );
}
