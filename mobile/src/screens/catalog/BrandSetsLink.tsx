import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile, ListRow, RowGroup } from '../../components/primitives';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useAppNavigation } from '../../routes/appRoutes';
import { spacing } from '../../theme/tokens.generated';

/** Renders nothing for a brand without sets. */
export function BrandSetsLink({ brandId }: { brandId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useCatalog().getPaintSetsOfBrand(brandId).length;
  if (count === 0) return null;
  return (
    <RowGroup style={styles.card}>
      <ListRow
        label={t('paintSets.listTitle')}
        description={t('paintSets.setCount', { count })}
        leading={<IconTile icon={Package} tone="accent" />}
        onPress={() => navigation.navigate('PaintSets', { brandId })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.lg } });
