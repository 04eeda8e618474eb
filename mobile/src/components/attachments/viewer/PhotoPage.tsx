import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AttachmentDraft } from '../../../domain/inventory/attachment';
import { ErrorState, Spinner } from '../../primitives';
import { useAttachmentUri } from '../useAttachmentUri';

export function PhotoPage({ photo }: { photo: AttachmentDraft }): ReactNode {
  const { t } = useTranslation();
  const { uri, isUnavailable, reload } = useAttachmentUri(photo);
  if (isUnavailable) {
    return (
      <ErrorState
        icon={CloudOff}
        title={t('attachments.unavailableTitle')}
        message={t('attachments.unavailableMessage')}
        onRetry={reload}
      />
    );
  }
  if (uri === null) return <Spinner size="large" />;
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={photo.fileName}
      contentFit="contain"
      cachePolicy="none"
      allowDownscaling={false}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({ image: { flex: 1, pointerEvents: 'none' } });
