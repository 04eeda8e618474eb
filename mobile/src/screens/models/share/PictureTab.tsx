import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BuildCard } from './BuildCard';
import { PhotoChoiceSheet } from './PhotoChoiceSheet';
import {
  ActionBar,
  Button,
  Chip,
  ChipRow,
  ChoiceChips,
  ScrollContent,
} from '../../../components/primitives';
import { getCoverPhoto, isPhoto } from '../../../domain/attachments/photos';
import type { Model } from '../../../domain/inventory/model';
import { getAttachments } from '../../../domain/inventory/selectors';
import { useReportError } from '../../../hooks/device/useReportError';
import { useInitialInventory } from '../../../hooks/inventory/useInitialInventory';
import { useStashIndex } from '../../../hooks/inventory/useStashIndex';
import { useAdapters } from '../../../store/services';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { ColorScheme } from '../../../theme/theme';
import { ThemeProvider } from '../../../theme/ThemeProvider';

const COLOR_SCHEMES = ['dark', 'light'] as const;

export function PictureTab({ model }: { model: Model }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing, viewCapture } = useAdapters();
  const reportError = useReportError();
  const stash = useStashIndex();
  const inventory = useInitialInventory();
  const photos = getAttachments(inventory, model.id).filter(isPhoto);
  const cardRef = useRef<View>(null);
  const [colorScheme, setColorScheme] = useState<ColorScheme>('dark');
  const [photo, setPhoto] = useState(getCoverPhoto(inventory, model.id));
  const [isPhotoLoading, setIsPhotoLoading] = useState(photo !== undefined);
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  const [isSharing, setIsSharing] = useState(false);

  function selectPhoto(selectedPhoto: typeof photo): void {
    setIsChoosingPhoto(false);
    if (selectedPhoto === photo) return;
    setPhoto(selectedPhoto);
    setIsPhotoLoading(selectedPhoto !== undefined);
  }

  async function sharePicture(): Promise<void> {
    if (!cardRef.current) return;
    setIsSharing(true);
    try {
      const uri = await viewCapture.captureView(cardRef.current);
      await sharing.shareImage({ uri, fileName: `${model.name}.png` });
    } catch (error) {
      reportError('shareBuildPicture', error, t('shareBuild.failed'));
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <>
      <ScrollContent tabIndex={0}>
        <View style={styles.frame}>
          <ThemeProvider colorScheme={colorScheme}>
            <BuildCard
              ref={cardRef}
              model={model}
              stash={stash}
              photo={photo}
              onPhotoLoadEnd={() => setIsPhotoLoading(false)}
            />
          </ThemeProvider>
        </View>
      </ScrollContent>
      <ActionBar>
        <View style={styles.options}>
          <ChipRow isWrapping>
            <ChoiceChips
              options={COLOR_SCHEMES.map(value => ({ value, label: t(`shareBuild.${value}`) }))}
              value={colorScheme}
              onChange={setColorScheme}
            />
            {photos.length > 0 && (
              <Chip label={t('shareBuild.changePhoto')} onPress={() => setIsChoosingPhoto(true)} />
            )}
          </ChipRow>
        </View>
        <Button
          label={t('lists.share')}
          icon={Share}
          isBusy={isSharing || isPhotoLoading}
          onPress={sharePicture}
        />
      </ActionBar>
      {isChoosingPhoto && (
        <PhotoChoiceSheet
          photos={photos}
          selectedPhoto={photo}
          onSelect={selectPhoto}
          onClose={() => setIsChoosingPhoto(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ radii, shadows, spacing }) => ({
  frame: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.group,
    boxShadow: shadows.floating,
  },
  options: { alignItems: 'center', marginTop: -spacing.xs },
}));
