import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ModelFormProps, ModelTextField } from './ModelTextField';
import { FieldRow } from '../../../components/form/FieldRow';
import { Card, InlineMessage, OptionSheet, SelectField } from '../../../components/primitives';
import { MODEL_STATUSES } from '../../../domain/inventory/model';
import { findDuplicateKits } from '../../../domain/models/findDuplicateKits';
import { useModels } from '../../../hooks/models/useModels';

interface KitFieldsProps extends ModelFormProps {
  modelId: string;
}

function DuplicateKitNotice({ control, modelId }: KitFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [maker, kitNumber] = useWatch({ control, name: ['maker', 'kitNumber'] });
  const duplicates = findDuplicateKits(useModels(), { id: modelId, maker, kitNumber });
  if (!duplicates[0]) return null;
  return (
    <InlineMessage
      icon={Copy}
      title={t('models.editor.duplicateTitle')}
      message={t('models.editor.duplicateMessage', {
        count: duplicates.length,
        name: duplicates[0].name,
      })}
    />
  );
}

function StatusField({ control }: ModelFormProps): ReactNode {
  const { t } = useTranslation();
  const { value: status, onChange: setStatus } = useController({ control, name: 'status' }).field;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SelectField
        label={t('models.fields.status')}
        value={t(`models.status.${status}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('models.fields.status')}
        options={MODEL_STATUSES.map(value => ({ value, label: t(`models.status.${value}`) }))}
        value={status}
        onChange={setStatus}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export const KitFields = memo(function KitFields({ control, modelId }: KitFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <ModelTextField
        control={control}
        name="name"
        placeholder={t('models.editor.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ModelTextField control={control} name="maker" autoCapitalize="words" autoCorrect={false} />
      <FieldRow>
        <ModelTextField
          control={control}
          name="kitNumber"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ModelTextField
          control={control}
          name="scaleDenominator"
          prefix="1 /"
          inputMode="numeric"
        />
      </FieldRow>
      <DuplicateKitNotice control={control} modelId={modelId} />
      <StatusField control={control} />
    </Card>
  );
});
