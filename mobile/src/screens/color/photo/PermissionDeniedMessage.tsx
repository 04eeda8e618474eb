import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '../../../adapters/PhotoPicker';
import { InlineMessage } from '../../../components/primitives';
import { useAdapters } from '../../../store/services';

const SOURCE_ICONS = { camera: CameraOff, library: ImageOff };

export function PermissionDeniedMessage({ source }: { source: PhotoSource }): ReactNode {
  const { t } = useTranslation();
  const { links } = useAdapters();
  return (
    <InlineMessage
      tone="warning"
      icon={SOURCE_ICONS[source]}
      title={t(`attachments.denied.${source}.title`)}
      message={t(`attachments.denied.${source}.message`)}
      action={{ label: t('common.openSettings'), onPress: links.openAppSettings }}
    />
  );
}
