import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../primitives';

export function ConvertButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('requiredPaints.convert.title')}
      icon={ArrowLeftRight}
      variant="secondary"
      size="medium"
      onPress={onPress}
    />
  );
}
