import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaintList } from '../../components/paint/PaintList';
import { Button, EmptyState, InlineMessage, SkeletonRows, Text } from '../../components/primitives';
import type { SearchResult } from '../../domain/search/searchPaints';
import { useOpenCustomPaintEditor } from '../../hooks/catalog/useOpenCustomPaintEditor';
import type { PaintSelection } from '../../hooks/catalog/usePaintSelection';
import { useOwnedCount } from '../../hooks/inventory/useOwnedCount';
import { spacing } from '../../theme/tokens.generated';

interface SearchResultsProps {
  query: string;
  result: SearchResult | null;
  selection: PaintSelection;
  isStashFirst: boolean;
  onLoadMore: () => void;
  /** Set while a filter is active. */
  onResetFilter: (() => void) | undefined;
}

function OwnershipNotice({ result }: { result: SearchResult }): ReactNode {
  const { t } = useTranslation();
  const count = useOwnedCount(result.exactPaints);
  if (result.exactPaints.length === 0) return null;
  return count > 0 ? (
    <InlineMessage
      tone="success"
      icon={Check}
      title={t('catalog.search.inStash', { count })}
      style={styles.message}
    />
  ) : (
    <InlineMessage
      tone="neutral"
      icon={SearchX}
      title={t('catalog.search.notInStash')}
      style={styles.message}
    />
  );
}

export function SearchResults({
  query,
  result,
  selection,
  isStashFirst,
  onLoadMore,
  onResetFilter,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const openCustomPaintEditor = useOpenCustomPaintEditor();
  if (result === null) return <SkeletonRows />;

  const hasResults = result.paints.length > 0;
  const customPaintAction = {
    label: t('catalog.search.addCustomPaint'),
    onPress: () => openCustomPaintEditor({ query }),
  };
  const header = (
    <>
      {result.isCorrected && (
        <InlineMessage
          tone="neutral"
          icon={SpellCheck}
          message={t('catalog.search.corrected')}
          style={styles.message}
        />
      )}
      {isStashFirst && !result.isCorrected && <OwnershipNotice result={result} />}
    </>
  );
  const footer = (
    <View style={styles.footer}>
      <Text variant="metadata" color="tertiaryText">
        {t('catalog.search.missingPaint')}
      </Text>
      <Button {...customPaintAction} icon={Plus} variant="secondary" size="small" />
    </View>
  );
  // The View keeps the buttons at the top, clear of the keyboard.
  const emptyState = (
    <View>
      <EmptyState
        title={t('catalog.search.noResults')}
        message={t(
          onResetFilter ? 'catalog.search.noFilteredResultsHint' : 'catalog.search.noResultsHint',
        )}
        action={
          onResetFilter
            ? { label: t('catalog.filter.resetAll'), onPress: onResetFilter }
            : customPaintAction
        }
      />
    </View>
  );

  return (
    <PaintList
      paints={result.paints}
      scrollResetKey={query}
      selection={selection}
      ListHeaderComponent={hasResults ? header : null}
      ListFooterComponent={hasResults ? footer : null}
      ListEmptyComponent={emptyState}
      onEndReached={onLoadMore}
    />
  );
}

const styles = StyleSheet.create({
  message: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
  footer: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
});
