import Camera from 'lucide-react-native/icons/camera';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileSource } from './useFilePicker';
import { ActionSheet } from '../primitives';

interface FileSourceSheetProps {
  isVisible: boolean;
  title: string;
  isPhotoOnly: boolean;
  onChoose: (source: FileSource) => void;
  onClose: () => void;
}

const SOURCE_ICONS = { camera: Camera, library: Images, document: FilePlus };
const PHOTO_SOURCES: FileSource[] = ['camera', 'library'];
const ALL_SOURCES: FileSource[] = [...PHOTO_SOURCES, 'document'];

export function FileSourceSheet({
  isPhotoOnly,
  onChoose,
  ...sheetProps
}: FileSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const actions = (isPhotoOnly ? PHOTO_SOURCES : ALL_SOURCES).map(source => ({
    label: t(`attachments.sources.${source}`),
    icon: SOURCE_ICONS[source],
    onPress: () => onChoose(source),
  }));
  return <ActionSheet {...sheetProps} actions={actions} />;
}
