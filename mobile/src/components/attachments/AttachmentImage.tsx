import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactNode, useEffect } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAttachmentUri } from './useAttachmentUri';
import type { FileReference } from '../../domain/attachments/fileRecord';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon } from '../primitives';

interface AttachmentImageProps {
  photo: FileReference;
  style: StyleProp<ViewStyle>;
  /** Shown in the frame when the file cannot be downloaded. */
  fallback?: ReactNode;
  /** Called once the photo has loaded, or is known to be unavailable. */
  onLoadEnd?: () => void;
}

/** A photo cropped to fill its frame, with a placeholder until the file is on the device. */
export function AttachmentImage({
  photo,
  style,
  fallback,
  onLoadEnd,
}: AttachmentImageProps): ReactNode {
  const styles = useStyles();
  const { uri, isUnavailable } = useAttachmentUri(photo);

  useEffect(() => {
    if (isUnavailable) onLoadEnd?.();
  }, [isUnavailable, onLoadEnd]);

  if (isUnavailable && fallback) return <View style={style}>{fallback}</View>;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon icon={isUnavailable ? CloudOff : ImageIcon} color="neutral" />
      {uri !== null && (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          onLoadEnd={onLoadEnd}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
}));
