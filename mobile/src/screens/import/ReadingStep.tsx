import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  ProgressBar,
  RowGroup,
  ScrollContent,
  SkeletonRows,
  Text,
} from '../../components/primitives';

interface ReadingStepProps {
  progress: number;
  onCancel: () => void;
}

export function ReadingStep({ progress, onCancel }: ReadingStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <Card>
          <Text variant="section">{t('importing.progress.title')}</Text>
          <ProgressBar label={t('importing.progress.title')} fraction={progress} />
          <Text variant="metadata" color="tertiaryText">
            {t('importing.progress.message')}
          </Text>
        </Card>
        <RowGroup>
          <SkeletonRows />
        </RowGroup>
      </ScrollContent>
      <ActionBar>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </ActionBar>
    </>
  );
}
