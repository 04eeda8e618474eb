import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CountTiles, Divider, Text } from '../../../components/primitives';
import type { YearSummary } from '../../../domain/models/yearSummary';
import { useFormatters } from '../../../hooks/localization/useFormatters';

export function KitFigures({ summary }: { summary: YearSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPrice } = useFormatters();
  const prices = summary.spentAmounts.map(({ amount, currency }) =>
    formatPrice(Math.round(amount), currency),
  );
  const bought = { label: t('yearSummary.bought'), value: formatNumber(summary.boughtCount) };
  const spent = { label: t('yearSummary.spent'), value: prices.join(' + ') || '–' };
  const unbuilt = { label: t('yearSummary.unbuilt'), value: formatNumber(summary.unbuiltCount) };

  if (prices.length <= 1) {
    return (
      <Card>
        <CountTiles tiles={[bought, spent, unbuilt]} />
      </Card>
    );
  }
  return (
    <Card>
      <CountTiles tiles={[bought, unbuilt]} />
      <Divider />
      <View accessible role="group" aria-label={`${spent.label}, ${spent.value}`}>
        <Text variant="headline" align="center">
          {spent.value}
        </Text>
        <Text variant="metadata" color="tertiaryText" align="center">
          {spent.label}
        </Text>
      </View>
    </Card>
  );
}
