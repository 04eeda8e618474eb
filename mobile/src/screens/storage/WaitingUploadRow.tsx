import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentIcon } from '../../components/attachments/AttachmentIcon';
import { joinMetadata } from '../../components/joinMetadata';
import { Badge, IconButton, ListRow } from '../../components/primitives';
import { type AttachmentUpload, getTimeUntilAttemptMs } from '../../domain/attachments/upload';
import { useCurrentTimeMs } from '../../hooks/device/useCurrentTimeMs';
import { useFormatters } from '../../hooks/localization/useFormatters';
import { useAccountServices, useInventoryStore } from '../../store/services';

export function WaitingUploadRow({ attachment, upload }: AttachmentUpload): ReactNode {
  const { t } = useTranslation();
  const { formatBytes, formatRelativeTime } = useFormatters();
  const nowMs = useCurrentTimeMs();
  const { retryUpload } = useAccountServices().attachments;
  const modelName = useInventoryStore(state => state.inventory.models[attachment.modelId]?.name);
  const { fileName, bytes } = attachment;
  const leading = <AttachmentIcon attachment={attachment} />;

  if (getTimeUntilAttemptMs(upload, nowMs) > 0) {
    return (
      <ListRow
        leading={leading}
        label={fileName}
        description={t('storage.nextTry', {
          time: formatRelativeTime(upload.nextAttemptAtMs, nowMs),
        })}
        trailing={
          <IconButton
            icon={RefreshCw}
            variant="muted"
            label={t('storage.tryNow', { fileName })}
            onPress={() => retryUpload(upload)}
          />
        }
      />
    );
  }
  return (
    <ListRow
      leading={leading}
      label={fileName}
      description={joinMetadata([modelName, formatBytes(bytes)])}
      accessory={
        upload.copyState === 'copying' && <Badge label={t('storage.copying')} tone="accent" />
      }
    />
  );
}
