import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttachmentIcon } from './AttachmentIcon';
import { useIsCopyStopped } from './useIsCopyStopped';
import type { AttachmentDraft } from '../../domain/inventory/attachment';
import { useFormatters } from '../../hooks/localization/useFormatters';
import { spacing } from '../../theme/tokens.generated';
import { joinMetadata } from '../joinMetadata';
import { IconButton, ListRow, Spinner } from '../primitives';

interface FileRowProps {
  file: AttachmentDraft;
  isOpening: boolean;
  onOpen: (file: AttachmentDraft) => void;
  onShowMenu: (file: AttachmentDraft) => void;
}

export function FileRow({ file, isOpening, onOpen, onShowMenu }: FileRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const isCopyStopped = useIsCopyStopped(file);
  const summary = isCopyStopped ? t('attachments.notCopied') : t(`attachments.kinds.${file.kind}`);
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ListRow
          leading={<AttachmentIcon attachment={file} />}
          label={file.fileName}
          description={joinMetadata([summary, formatBytes(file.bytes)])}
          descriptionColor={isCopyStopped ? 'warningText' : undefined}
          trailing={isOpening && <Spinner />}
          hasChevron={false}
          onPress={() => onOpen(file)}
        />
      </View>
      <IconButton
        icon={Ellipsis}
        variant="muted"
        label={t('attachments.options', { fileName: file.fileName })}
        onPress={() => onShowMenu(file)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  main: { flex: 1 },
});
