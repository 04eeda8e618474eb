import Box from 'lucide-react-native/icons/box';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AttachmentImage } from './AttachmentImage';
import type { AttachmentDraft } from '../../domain/inventory/attachment';
import { radii } from '../../theme/tokens.generated';
import { IconTile } from '../primitives';

const TILE_SIZE = 48;
const KIND_ICONS = { document: FileText, model3d: Box };

/** The leading tile of a row: a thumbnail, or the icon of the file's kind. */
export function AttachmentIcon({ attachment }: { attachment: AttachmentDraft }): ReactNode {
  return attachment.kind === 'photo' ? (
    <AttachmentImage photo={attachment} style={styles.thumbnail} />
  ) : (
    <IconTile icon={KIND_ICONS[attachment.kind]} size={TILE_SIZE} />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.field },
});
