import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModelFilterFields } from './ModelFilterFields';
import { ModelViewFields } from './ModelViewFields';
import { SavedSearchList, type SavedSearchListProps } from './SavedSearchList';
import { Divider, ScrollContent, SearchBar, Section } from '../../../components/primitives';
import { createThemedStyles } from '../../../theme/createThemedStyles';

export const SIDE_PANEL_WIDTH = 320;

export function SearchSidePanel({
  filter,
  onChange,
  onEditSearch,
}: SavedSearchListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="complementary" aria-label={t('models.filter.title')} style={styles.panel}>
      <SearchBar
        placeholder={t('models.filter.searchPlaceholder')}
        value={filter.query}
        onChangeText={query => onChange({ ...filter, query })}
      />
      <ScrollContent>
        <ModelFilterFields filter={filter} onChange={onChange} />
        <ModelViewFields />
        <Divider />
        <Section title={t('models.savedSearches.title')}>
          <SavedSearchList filter={filter} onChange={onChange} onEditSearch={onEditSearch} />
        </Section>
      </ScrollContent>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { width: SIDE_PANEL_WIDTH, backgroundColor: colors.surface },
}));
