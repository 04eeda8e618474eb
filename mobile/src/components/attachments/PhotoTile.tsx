import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { AttachmentImage } from './AttachmentImage';
import { useIsCopyStopped } from './useIsCopyStopped';
import type { AttachmentDraft } from '../../domain/inventory/attachment';
import { radii, spacing } from '../../theme/tokens.generated';
import { Badge, IconTile, Touchable } from '../primitives';

interface PhotoTileProps {
  photo: AttachmentDraft;
  width: DimensionValue;
  isCover: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function PhotoTile({ photo, width, isCover, ...pressProps }: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const isCopyStopped = useIsCopyStopped(photo);
  const warning = t('attachments.notCopied');
  return (
    <Touchable
      {...pressProps}
      aria-label={isCopyStopped ? `${photo.fileName}, ${warning}` : photo.fileName}
      style={[styles.cell, { width }]}
    >
      <AttachmentImage photo={photo} style={styles.image} />
      {isCopyStopped && (
        <View style={styles.warningBadge}>
          <IconTile icon={CloudAlert} tone="warning" size={32} isRound />
        </View>
      )}
      {isCover && (
        <View style={styles.coverBadge}>
          <Badge label={t('attachments.cover')} tone="primary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { padding: spacing.xs },
  image: { aspectRatio: 1, borderRadius: radii.field },
  warningBadge: { position: 'absolute', top: 10, right: 10 },
  coverBadge: { position: 'absolute', left: 10, bottom: 10 },
});
