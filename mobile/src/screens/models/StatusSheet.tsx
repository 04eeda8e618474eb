import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/primitives';
import { MODEL_STATUSES, type ModelStatus } from '../../domain/inventory/model';

interface StatusSheetProps {
  isVisible: boolean;
  status: ModelStatus;
  /** Not called when the user chooses status again. */
  onChange: (status: ModelStatus) => void;
  onClose: () => void;
}

export function StatusSheet({ status, onChange, ...sheetProps }: StatusSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionSheet
      {...sheetProps}
      title={t('models.fields.status')}
      options={MODEL_STATUSES.map(value => ({ value, label: t(`models.status.${value}`) }))}
      value={status}
      onChange={value => value !== status && onChange(value)}
    />
  );
}
