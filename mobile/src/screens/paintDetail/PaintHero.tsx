import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Swatch } from '../../components/paint/Swatch';
import { IconButton } from '../../components/primitives';
import type { Paint } from '../../domain/catalog/paint';
import { useDispatchEdit } from '../../hooks/useDispatchEdit';
import { useOpenCustomPaintEditor } from '../../hooks/useOpenCustomPaintEditor';
import { useAppNavigation } from '../../navigation/routes';
import { usePaintState } from '../../store/inventoryStore';
import { useAdapters } from '../../store/storeContext';
import { spacing } from '../../theme/tokens.generated';

const HERO_HEIGHT = 224;
/** White text has more contrast than black text below this L*. */
const MAX_DARK_LIGHTNESS = 50;

export function PaintHero({ paint }: { paint: Paint }): ReactNode {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && paint.lab && (
        <StatusBar style={paint.lab[0] < MAX_DARK_LIGHTNESS ? 'light' : 'dark'} />
      )}
      <Swatch paint={paint} radius={0} style={{ width: '100%', height: HERO_HEIGHT + top }} />
    </>
  );
}

/** Floats above the scrolling content. */
export function PaintHeaderButtons({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const { haptics } = useAdapters();
  const navigation = useAppNavigation();
  const dispatchEdit = useDispatchEdit();
  const openCustomPaintEditor = useOpenCustomPaintEditor();
  const { favorite } = usePaintState(paint.id);

  function toggleFavorite(): void {
    haptics.playLightImpact();
    void dispatchEdit({ type: 'setPaintsFavorite', paintIds: [paint.id], favorite: !favorite });
  }

  return (
    <View style={[styles.buttons, { top, left, right }]}>
      <View style={styles.backButton}>
        <IconButton
          icon={ArrowLeft}
          variant="surface"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      </View>
      {paint.type === null && (
        <IconButton
          icon={Pencil}
          variant="surface"
          label={t('catalog.customPaint.editTitle')}
          onPress={() => openCustomPaintEditor({ paintId: paint.id })}
        />
      )}
      <IconButton
        icon={Star}
        variant="surface"
        label={t('catalog.detail.favorite')}
        isChecked={favorite}
        isFilled={favorite}
        onPress={toggleFavorite}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    zIndex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  backButton: { marginRight: 'auto' },
});
