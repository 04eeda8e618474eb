import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorMap } from './ColorMap';
import { MapLegend } from './MapLegend';
import { MapSkeleton } from './MapSkeleton';
import { useMapContent } from './useMapContent';
import { useBrowseCatalogAction } from '../../../components/catalog/useBrowseCatalogAction';
import { ScrollContent } from '../../../components/primitives';
import { CollectionEmptyState } from '../../../components/sync/CollectionEmptyState';
import type { Size } from '../../../domain/color/geometry';
import type { ColorMapSource } from '../../../routes/appRoutes';

export function MapArea({ source }: { source: ColorMapSource }): ReactNode {
  const { t } = useTranslation();
  const content = useMapContent(source);
  const browseCatalogAction = useBrowseCatalogAction();
  const [availableSize, setAvailableSize] = useState<Size>();
  const colorlessCount = content.counts.colorless;

  if (content.paints.length === 0) {
    return (
      <ScrollContent>
        <CollectionEmptyState
          title={t('color.map.empty.title')}
          message={
            colorlessCount > 0
              ? t('color.map.colorless', { count: colorlessCount })
              : t('color.map.empty.message')
          }
          action={browseCatalogAction}
        />
      </ScrollContent>
    );
  }
  return (
    <View
      testID="color-map"
      style={styles.fill}
      onLayout={event => setAvailableSize(event.nativeEvent.layout)}
    >
      {availableSize ? (
        <ColorMap
          content={content}
          availableSize={availableSize}
          legend={<MapLegend content={content} isStash={source.kind === 'stash'} />}
        />
      ) : (
        <MapSkeleton />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
