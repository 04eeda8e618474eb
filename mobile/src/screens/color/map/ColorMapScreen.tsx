import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { MapArea } from './MapArea';
import { MapSkeleton } from './MapSkeleton';
import { Header, Screen } from '../../../components/primitives';
import { formatPaintTitle } from '../../../domain/lists/formatPaint';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { usePaint } from '../../../hooks/catalog/usePaints';
import { useLanguage } from '../../../hooks/localization/useLanguage';
import { useModel } from '../../../hooks/models/useModels';
import type { ColorMapSource, ScreenProps } from '../../../routes/appRoutes';
import { useInventoryStore } from '../../../store/services';

function useSourceName(source: ColorMapSource): string | undefined {
  const { t } = useTranslation();
  const language = useLanguage();
  const catalog = useCatalog();
  const lists = useInventoryStore(state => state.inventory.lists);
  const model = useModel(source.kind === 'model' ? source.modelId : undefined);
  const paint = usePaint(source.kind === 'paint' ? source.paintId : undefined);
  switch (source.kind) {
    case 'list':
      return lists[source.listId]?.name;
    case 'type':
      return catalog.getType(source.typeId)?.name;
    case 'model':
      return model?.name;
    case 'paint':
      return paint && formatPaintTitle(paint, language);
    default:
      return t(`lists.${source.kind}`);
  }
}

export function ColorMapScreen({ route }: ScreenProps<'ColorMap'>): ReactNode {
  const { t } = useTranslation();
  const { source } = route.params;
  const sourceName = useSourceName(source);
  // The map positions thousands of dots, so it mounts after the screen has started to slide in.
  const isMapMounted = useDeferredValue(true, false);
  return (
    <Screen>
      <Header title={sourceName ?? t('color.map.title')} isWide />
      {isMapMounted ? <MapArea source={source} /> : <MapSkeleton />}
    </Screen>
  );
}
