import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AttachmentImage } from './AttachmentImage';
import { getCoverPhoto } from '../../domain/attachments/photos';
import type { Model } from '../../domain/inventory/model';
import { useInventoryStore } from '../../store/services';

interface ModelCoverProps {
  model: Model;
  /** The size and radius of the photo. */
  style: StyleProp<ViewStyle>;
  /** Rendered if the model has no photo. */
  fallback: ReactNode;
}

export function ModelCover({ model, style, fallback }: ModelCoverProps): ReactNode {
  const photo = useInventoryStore(state => getCoverPhoto(state.inventory, model.id));
  return photo ? <AttachmentImage photo={photo} style={style} fallback={fallback} /> : fallback;
}
