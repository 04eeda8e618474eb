import Radar from 'lucide-react-native/icons/radar';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaintBrowser } from './PaintBrowser';
import { NotInCatalog } from '../../components/catalog/NotInCatalog';
import { IconButton } from '../../components/primitives';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { usePaintsOfType } from '../../hooks/catalog/usePaintsOfType';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import type { ScreenProps } from '../../routes/appRoutes';
import { useAdapters, useInventoryStore } from '../../store/services';

export function PaintTypeScreen({ navigation, route }: ScreenProps<'PaintType'>): ReactNode {
  const { t } = useTranslation();
  const { typeId } = route.params;
  const { haptics } = useAdapters();
  const catalog = useCatalog();
  const dispatchEdit = useDispatchEdit();
  const isFavorite = useInventoryStore(state => state.inventory.favoriteTypeIds.includes(typeId));
  const paints = usePaintsOfType(typeId);
  const type = catalog.getType(typeId);
  if (!type) return <NotInCatalog />;

  function toggleFavorite(): void {
    haptics.playLightImpact();
    void dispatchEdit({ type: 'setTypeFavorite', typeId, favorite: !isFavorite });
  }

  return (
    <PaintBrowser
      title={type.name}
      paints={paints}
      searchPlaceholder={t('catalog.type.searchPlaceholder')}
      headerAction={
        <IconButton
          icon={Star}
          label={t('catalog.type.favorite')}
          isChecked={isFavorite}
          isFilled={isFavorite}
          onPress={toggleFavorite}
        />
      }
      menuActions={[
        {
          label: t('color.map.title'),
          icon: Radar,
          onPress: () => navigation.push('ColorMap', { source: { kind: 'type', typeId } }),
        },
      ]}
    />
  );
}
