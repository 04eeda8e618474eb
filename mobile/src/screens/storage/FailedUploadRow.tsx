import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDriveName } from './useDriveName';
import { useFileSummary } from './useFileSummary';
import { AttachmentIcon } from '../../components/attachments/AttachmentIcon';
import { Button, ConfirmDialog, ListRow, Text } from '../../components/primitives';
import type { AttachmentCopy } from '../../domain/attachments/copyState';
import { isInDrive } from '../../domain/attachments/fileRecord';
import { useAccountServices } from '../../store/services';
import { spacing } from '../../theme/tokens.generated';

export function FailedUploadRow({ attachment, record }: AttachmentCopy): ReactNode {
  const { t } = useTranslation();
  const drive = useDriveName();
  const summary = useFileSummary(attachment);
  const { retryCopy, discardCopy } = useAccountServices().attachments;
  const [isConfirming, setIsConfirming] = useState(false);
  const { fileName } = attachment;
  return (
    <View role="group" aria-label={fileName}>
      <ListRow
        leading={<AttachmentIcon attachment={attachment} />}
        label={fileName}
        description={summary}
      />
      <Text variant="metadata" color="errorText" style={styles.reason}>
        {t(`storage.failures.${record.failure ?? 'unexpected'}`, {
          attempts: record.attemptCount,
          drive,
        })}
      </Text>
      <View style={styles.buttons}>
        <Button
          label={t('storage.discard')}
          variant="secondary"
          size="medium"
          flex={1}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label={t('common.retry')}
          size="medium"
          flex={1}
          onPress={() => retryCopy(attachment)}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        icon={CloudOff}
        title={t('storage.discardTitle')}
        message={t(
          isInDrive(record) ? 'storage.discardMessage' : 'storage.discardWithoutDriveMessage',
          {
            fileName,
            drive,
          },
        )}
        confirmLabel={t('storage.confirmDiscard')}
        onConfirm={() => discardCopy(attachment)}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  buttons: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
