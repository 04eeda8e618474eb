import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoPager, type PhotoPagerProps } from './PhotoPager';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { Overlay } from '../../primitives';

/** Shows photos over the whole screen, in the dark theme. */
export function PhotoViewer(props: PhotoPagerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay label={t('attachments.photos')} onClose={props.onClose}>
      <ThemeProvider colorScheme="dark">
        <StatusBar style="light" />
        <PhotoPager {...props} />
      </ThemeProvider>
    </Overlay>
  );
}
