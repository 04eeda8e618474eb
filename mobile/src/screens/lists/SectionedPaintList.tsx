import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, type SectionListProps, StyleSheet, View } from 'react-native';

import { usePaintSections } from './usePaintSections';
import type { SelectablePaintProps } from '../../components/paint/usePaintPressHandlers';
import { CardSegment, SectionHeader, useContentStyle } from '../../components/primitives';
import type { Paint } from '../../domain/catalog/paint';
import type { PaintSelection } from '../../hooks/catalog/usePaintSelection';
import type { ListView } from '../../store/listViewStore';
import { spacing } from '../../theme/tokens.generated';

interface SectionedPaintListProps extends Pick<
  SectionListProps<Paint>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent' | 'refreshControl'
> {
  paints: readonly Paint[];
  order: ListView['order'];
  selection: PaintSelection;
  RowComponent: ComponentType<SelectablePaintProps & { groupedBy: ListView['order'] }>;
}

/** A virtualized list with one card for each brand, model or storage location. */
export function SectionedPaintList({
  paints,
  order,
  selection,
  RowComponent,
  ...listProps
}: SectionedPaintListProps): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle({ isPadded: false });
  const ungroupedTitles: Partial<Record<ListView['order'], string>> = {
    brand: t('lists.noBrand'),
    model: t('lists.noModel'),
    location: t('lists.noLocation'),
  };
  const sections = usePaintSections(paints, order).map(({ group, paints: data }) => ({
    key: group ? `group:${group.id}` : 'ungrouped',
    title: group?.name ?? ungroupedTitles[order],
    data,
  }));
  return (
    <SectionList
      {...listProps}
      sections={sections}
      renderSectionHeader={({ section: { title, data } }) =>
        title ? (
          <SectionHeader
            title={title}
            detail={t('common.paintCount', { count: data.length })}
            style={styles.header}
          />
        ) : null
      }
      renderItem={({ item: paint, index, section }) => {
        const isLast = index === section.data.length - 1;
        return (
          <View style={[styles.inset, isLast && styles.lastRow]}>
            <CardSegment isFirst={index === 0} isLast={isLast}>
              <RowComponent
                paint={paint}
                groupedBy={order}
                isSelected={selection.selectedIds?.has(paint.id)}
                onToggleSelection={selection.togglePaint}
              />
            </CardSegment>
          </View>
        );
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      contentContainerStyle={contentStyle}
      ListFooterComponentStyle={styles.inset}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: 10 },
  inset: { paddingHorizontal: spacing.lg },
  lastRow: { paddingBottom: spacing.lg },
});
