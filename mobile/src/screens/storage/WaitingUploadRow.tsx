import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriveName } from './useDriveName';
import { useFileSummary } from './useFileSummary';
import { AttachmentIcon } from '../../components/attachments/AttachmentIcon';
import { Badge, IconButton, ListRow } from '../../components/primitives';
import { type AttachmentCopy, getTimeUntilAttemptMs } from '../../domain/attachments/copyState';
import { getFileKey } from '../../domain/attachments/fileRecord';
import { useCurrentTimeMs } from '../../hooks/device/useCurrentTimeMs';
import { useFormatters } from '../../hooks/localization/useFormatters';
import { useAccountServices, useAttachmentStore } from '../../store/services';

export function WaitingUploadRow({ attachment, record }: AttachmentCopy): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const drive = useDriveName();
  const nowMs = useCurrentTimeMs();
  const summary = useFileSummary(attachment);
  const { retryCopy } = useAccountServices().attachments;
  const isCopying = useAttachmentStore(state => state.copyingKey === getFileKey(attachment));
  const { fileName } = attachment;
  const leading = <AttachmentIcon attachment={attachment} />;

  if (record.failure === null || getTimeUntilAttemptMs(record, nowMs) === 0) {
    return (
      <ListRow
        leading={leading}
        label={fileName}
        description={summary}
        accessory={isCopying && <Badge label={t('storage.copying')} tone="accent" />}
      />
    );
  }

  const descriptionLines = [
    summary,
    t(`storage.retryReasons.${record.failure}`, { drive }),
    t('storage.nextTry', { time: formatRelativeTime(record.nextAttemptAtMs, nowMs) }),
  ];
  return (
    <ListRow
      leading={leading}
      label={fileName}
      description={descriptionLines.join('\n')}
      trailing={
        <IconButton
          icon={RefreshCw}
          variant="muted"
          label={t('storage.tryNow', { fileName })}
          onPress={() => retryCopy(attachment)}
        />
      }
    />
  );
}
