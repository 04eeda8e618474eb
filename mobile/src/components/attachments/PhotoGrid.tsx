import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './viewer/PhotoViewer';
import type { AttachmentDraft } from '../../domain/inventory/attachment';
import { spacing } from '../../theme/tokens.generated';
import { useIsWideLayout } from '../primitives';

interface PhotoGridProps {
  photos: readonly AttachmentDraft[];
  coverId?: string;
  onShowMenu?: (photo: AttachmentDraft) => void;
}

/** Square tiles that open the full-screen viewer. An enclosing list virtualizes their rows. */
export function PhotoGrid({ photos, coverId, onShowMenu }: PhotoGridProps): ReactNode {
  const columnCount = useIsWideLayout() ? 5 : 3;
  const rowCount = Math.ceil(photos.length / columnCount);
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  return (
    <>
      <FlatList
        // FlatList cannot change numColumns without mounting again.
        key={columnCount}
        data={photos}
        numColumns={columnCount}
        scrollEnabled={false}
        // The full height keeps the enclosing list's layout constant while rows mount.
        style={[styles.grid, { aspectRatio: columnCount / rowCount }]}
        renderItem={({ item: photo, index }) => (
          <PhotoTile
            photo={photo}
            width={`${100 / columnCount}%`}
            isCover={photo.id === coverId}
            onPress={() => setOpenedIndex(index)}
            onLongPress={onShowMenu && (() => onShowMenu(photo))}
          />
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
});
