import List from 'lucide-react-native/icons/list';
import Rows2 from 'lucide-react-native/icons/rows-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinMetadata } from '../../../components/joinMetadata';
import { IconButton, Text } from '../../../components/primitives';
import { isWishlistKit, type Model } from '../../../domain/inventory/model';
import { useModelView } from '../../../store/viewStores';
import { spacing } from '../../../theme/tokens.generated';

/** Counts the listed models, and switches between cards and the compact view. */
export function ModelListHeader({ models }: { models: readonly Model[] }): ReactNode {
  const { t } = useTranslation();
  const [{ isCompact }, updateView] = useModelView();
  const wishlistCount = models.filter(isWishlistKit).length;
  const modelCount = models.length - wishlistCount;
  if (models.length === 0) return null;
  return (
    <View style={styles.row}>
      <Text variant="metadata" color="tertiaryText" style={styles.counts}>
        {joinMetadata([
          modelCount > 0 && t('models.list.modelCount', { count: modelCount }),
          wishlistCount > 0 && t('models.wishlist.count', { kitCount: wishlistCount }),
        ])}
      </Text>
      <IconButton
        icon={isCompact ? Rows2 : List}
        variant="muted"
        label={t(isCompact ? 'models.list.showCards' : 'models.list.showCompact')}
        onPress={() => updateView({ isCompact: !isCompact })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    paddingLeft: spacing.sm,
  },
  counts: { flex: 1 },
});
