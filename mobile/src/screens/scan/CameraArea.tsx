import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';
import { InlineMessage, readableWidthStyle } from '../../components/primitives';
import { useAdapters } from '../../store/services';
import { spacing } from '../../theme/tokens.generated';

export function CameraArea({ onBarcode }: { onBarcode: (barcode: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { logger } = useAdapters();
  const { isGranted, openSettings } = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(error: Error): void {
    logger.logError('startCamera', error);
    setHasFailed(true);
  }

  if (isGranted === null) return null;
  if (isGranted && !hasFailed) return <Viewfinder onBarcode={onBarcode} onError={handleError} />;

  const problem = hasFailed ? 'failed' : 'denied';
  return (
    <View style={styles.message}>
      <InlineMessage
        tone="warning"
        icon={CameraOff}
        title={t(`scan.${problem}.title`)}
        message={t(`scan.${problem}.message`)}
        action={
          hasFailed
            ? { label: t('common.retry'), onPress: () => setHasFailed(false) }
            : { label: t('common.openSettings'), onPress: openSettings }
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { ...readableWidthStyle, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
