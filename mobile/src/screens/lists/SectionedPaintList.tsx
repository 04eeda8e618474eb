import { type ComponentType, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, type SectionListProps, StyleSheet, View } from 'react-native';

import { RenameLocationButton } from './RenameLocationButton';
import { usePaintSections } from './usePaintSections';
import type { SelectablePaintProps } from '../../components/paint/usePaintPressHandlers';
import { useTypingWindow } from '../../components/paint/useTypingWindow';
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
  /** The list scrolls to its top when this changes. */
  query: string;
  RowComponent: ComponentType<SelectablePaintProps & { groupedBy: ListView['order'] }>;
}

interface ListSection {
  title: string | undefined;
  /** Set for the section of a storage location. */
  location: string | undefined;
  data: readonly Paint[];
}

function ListSectionHeader({
  section: { title, location, data },
}: {
  section: ListSection;
}): ReactNode {
  const { t } = useTranslation();
  if (!title) return null;
  return (
    <View style={styles.header}>
      <SectionHeader
        title={title}
        detail={t('common.paintCount', { count: data.length })}
        style={styles.title}
      />
      {location !== undefined && <RenameLocationButton location={location} />}
    </View>
  );
}

/** A virtualized list with one card for each brand, model or storage location. */
export function SectionedPaintList({
  paints,
  order,
  selection,
  query,
  RowComponent,
  ...listProps
}: SectionedPaintListProps): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle({ isPadded: false });
  const windowProps = useTypingWindow(query);
  const listRef = useRef<SectionList<Paint, ListSection>>(null);
  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [query]);

  const ungroupedTitles: Partial<Record<ListView['order'], string>> = {
    brand: t('lists.noBrand'),
    model: t('lists.noModel'),
    location: t('lists.noLocation'),
  };
  const sections = usePaintSections(paints, order).map(({ group, paints: data }) => ({
    key: group ? `group:${group.id}` : 'ungrouped',
    title: group?.name ?? ungroupedTitles[order],
    location: order === 'location' ? group?.name : undefined,
    data,
  }));
  return (
    <SectionList
      {...listProps}
      {...windowProps}
      ref={listRef}
      sections={sections}
      renderSectionHeader={({ section }) => <ListSectionHeader section={section} />}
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
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  title: { flex: 1, paddingVertical: spacing.sm },
  inset: { paddingHorizontal: spacing.lg },
  lastRow: { paddingBottom: spacing.lg },
});
