import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDriveName } from './useDriveName';
import { AttachmentIcon } from '../../components/attachments/AttachmentIcon';
import { Button, ConfirmDialog, ListRow } from '../../components/primitives';
import type { AttachmentUpload } from '../../domain/attachments/upload';
import { useAccountServices } from '../../store/services';
import { spacing } from '../../theme/tokens.generated';

export function FailedUploadRow({ attachment, upload }: AttachmentUpload): ReactNode {
  const { t } = useTranslation();
  const drive = useDriveName();
  const { retryUpload, discardUpload } = useAccountServices().attachments;
  const [isConfirming, setIsConfirming] = useState(false);
  const { fileName } = attachment;
  const { attempts, failure, isInDrive } = upload;
  return (
    <View role="group" aria-label={fileName}>
      <ListRow
        leading={<AttachmentIcon attachment={attachment} />}
        label={fileName}
        description={failure ? t(`storage.failures.${failure}`, { attempts, drive }) : undefined}
        descriptionColor="errorText"
      />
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
          onPress={() => retryUpload(upload)}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        icon={CloudOff}
        title={t('storage.discardTitle')}
        message={t(isInDrive ? 'storage.discardMessage' : 'storage.discardWithoutDriveMessage', {
          fileName,
          drive,
        })}
        confirmLabel={t('storage.confirmDiscard')}
        onConfirm={() => discardUpload(upload)}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
