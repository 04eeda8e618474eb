import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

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

/** Square tiles that open the full-screen viewer. An enclosing list virtualizes their rows. */
export function PhotoGrid({ photos, coverId, onShowMenu }: PhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const columnCount = useIsWideLayout() ? 5 : 3;
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  return (
    <>
      <FlatList
        // FlatList cannot change numColumns without mounting again.
        key={columnCount}
        data={photos}
        numColumns={columnCount}
        scrollEnabled={false}
        style={styles.grid}
        renderItem={({ item: photo, index }) => (
          <Touchable
            aria-label={photo.fileName}
            onPress={() => setOpenedIndex(index)}
            onLongPress={onShowMenu && (() => onShowMenu(photo))}
            style={[styles.cell, { width: `${100 / columnCount}%` }]}
          >
            <AttachmentImage photo={photo} style={styles.image} />
            {photo.id === coverId && (
              <View style={styles.badge}>
                <Badge label={t('attachments.cover')} tone="primary" />
              </View>
            )}
          </Touchable>
        )}
      />
      {openedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openedIndex}
          onShowMenu={onShowMenu}
          onClose={() => setOpenedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 0, margin: -spacing.xs },
  cell: { padding: spacing.xs },
  image: { aspectRatio: 1, borderRadius: radii.field },
  badge: { position: 'absolute', left: 10, bottom: 10 },
});
