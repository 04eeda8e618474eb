import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineMessage, Skeleton, Text, Touchable } from '../../components/primitives';
import { useAccountServices, usePurchaseStore } from '../../store/services';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface ProductOptionsProps {
  selectedId: string | undefined;
  onSelect: (productId: string) => void;
}

const OPTION_HEIGHT = 72;

export function ProductOptions({ selectedId, onSelect }: ProductOptionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const products = usePurchaseStore(state => state.products);
  const { loadProducts } = useAccountServices().purchase;

  if (products === null) {
    return (
      <View style={styles.list}>
        <Skeleton height={OPTION_HEIGHT} />
        <Skeleton height={OPTION_HEIGHT} />
      </View>
    );
  }
  if (products.length === 0) {
    return (
      <InlineMessage
        tone="warning"
        title={t('subscription.productsUnavailableTitle')}
        message={t('subscription.productsUnavailableMessage')}
        action={{ label: t('common.retry'), onPress: loadProducts }}
      />
    );
  }
  return (
    <View role="radiogroup" style={styles.list}>
      {products.map(({ id, period, displayPrice }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          style={[styles.option, id === selectedId && styles.selectedOption]}
          onPress={() => onSelect(id)}
        >
          <View style={styles.description}>
            <Text variant="bodyStrong">{t(`subscription.periods.${period}`)}</Text>
            <Text variant="metadata" color="tertiaryText">
              {t(`subscription.renewals.${period}`)}
            </Text>
          </View>
          <Text variant="header" isTabular>
            {displayPrice}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  list: { gap: 10 },
  option: {
    minHeight: OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
  selectedOption: { padding: spacing.lg - 1, borderWidth: 2, borderColor: colors.primary },
  description: { flex: 1 },
}));
