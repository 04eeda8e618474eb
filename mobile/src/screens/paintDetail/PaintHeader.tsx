import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderTitle, IconButton } from '../../components/primitives';
import type { Paint } from '../../domain/catalog/paint';
import { isLightColor } from '../../domain/color/isLightColor';
import { formatPaintTitle } from '../../domain/lists/formatPaint';
import { planFavoriteEdits } from '../../domain/ownership/ownershipEdits';
import { useOpenCustomPaintEditor } from '../../hooks/catalog/useOpenCustomPaintEditor';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { useGetOwnership, useGroupState } from '../../hooks/inventory/useOwnership';
import { useLanguage } from '../../hooks/localization/useLanguage';
import { useAppNavigation } from '../../routes/appRoutes';
import { useAdapters } from '../../store/services';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface PaintHeaderProps {
  paint: Paint;
  /** Transparent over the hero; otherwise an opaque bar with the paint's title. */
  isOverHero: boolean;
}

export function PaintHeader({ paint, isOverHero }: PaintHeaderProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { haptics } = useAdapters();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const dispatchEdit = useDispatchEdit();
  const openCustomPaintEditor = useOpenCustomPaintEditor();
  const getOwnership = useGetOwnership();
  const { favorite } = useGroupState(paint);

  function toggleFavorite(): void {
    haptics.playLightImpact();
    void dispatchEdit(planFavoriteEdits(getOwnership(), [paint], !favorite));
  }

  return (
    <View
      style={[
        styles.header,
        isOverHero ? styles.transparent : styles.opaque,
        { paddingTop: top, left, right },
      ]}
    >
      {isFocused && isOverHero && paint.lab && (
        <StatusBar style={isLightColor(paint.lab) ? 'dark' : 'light'} />
      )}
      <IconButton
        icon={ArrowLeft}
        variant="surface"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {!isOverHero && <HeaderTitle>{formatPaintTitle(paint, language)}</HeaderTitle>}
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

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
  },
  transparent: { pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.divider },
  title: { flex: 1, minHeight: 60, justifyContent: 'center', pointerEvents: 'none' },
}));
