import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchIntro } from '../../components/catalog/SearchIntro';
import { ListRow, RowGroup, ScrollContent, Section } from '../../components/primitives';
import { useCatalogView } from '../../store/viewStores';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [{ recentQueries }, updateView] = useCatalogView();
  const clearAction = {
    label: t('catalog.search.clearRecent'),
    onPress: () => updateView({ recentQueries: [] }),
  };
  return (
    <ScrollContent>
      {recentQueries.length === 0 ? (
        // The View keeps the text at the top, clear of the keyboard.
        <View>
          <SearchIntro />
        </View>
      ) : (
        <Section title={t('catalog.search.recent')} action={clearAction}>
          <RowGroup>
            {recentQueries.map(query => (
              <ListRow
                key={query}
                label={query}
                icon={Clock}
                hasChevron={false}
                onPress={() => onSelect(query)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollContent>
  );
}
