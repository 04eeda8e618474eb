import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttachmentImage } from './AttachmentImage';
import { PhotoViewer } from './viewer/PhotoViewer';
import type { AttachmentDraft } from '../../domain/inventory/attachment';
import { radii, spacing } from '../../theme/tokens.generated';
import { Badge, Touchable, useIsWideLayout } from '../primitives';

interface PhotoGridProps {
  photos: readonly AttachmentDraft[];
  coverId?: string;
  onShowMenu?: (photo: AttachmentDraft) => void;
}

/** Square tiles that open the full-screen viewer. */
export function PhotoGrid({ photos, coverId, onShowMenu }: PhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const cellWidth = useIsWideLayout() ? '20%' : '33.33%';
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={photo.fileName}
          onPress={() => setOpenedIndex(index)}
          onLongPress={onShowMenu && (() => onShowMenu(photo))}
          style={[styles.cell, { width: cellWidth }]}
        >
          <AttachmentImage photo={photo} style={styles.image} />
          {photo.id === coverId && (
            <View style={styles.badge}>
              <Badge label={t('attachments.cover')} tone="primary" />
            </View>
          )}
        </Touchable>
      ))}
      {openedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openedIndex}
          onShowMenu={onShowMenu}
          onClose={() => setOpenedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  image: { aspectRatio: 1, borderRadius: radii.field },
  badge: { position: 'absolute', left: 10, bottom: 10 },
});
