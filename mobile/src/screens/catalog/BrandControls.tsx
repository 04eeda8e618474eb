import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, SearchBar } from '../../components/primitives';
import { useCatalogView } from '../../store/viewStores';
import { spacing } from '../../theme/tokens.generated';

interface BrandControlsProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function BrandControls({ query, onChangeQuery }: BrandControlsProps): ReactNode {
  const { t } = useTranslation();
  const [{ brandOrder }, updateView] = useCatalogView();
  const isByName = brandOrder === 'name';
  return (
    <View style={styles.row}>
      <SearchBar
        placeholder={t('catalog.brand.filterPlaceholder')}
        value={query}
        onChangeText={onChangeQuery}
        style={styles.filter}
      />
      <IconButton
        icon={ArrowDownAZ}
        label={t('catalog.brand.sortByName')}
        variant={isByName ? 'primary' : 'tonal'}
        isChecked={isByName}
        onPress={() => updateView({ brandOrder: isByName ? 'popularity' : 'name' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  filter: { flex: 1, marginHorizontal: 0, marginBottom: 0 },
});
