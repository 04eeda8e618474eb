import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinMetadata } from '../../components/joinMetadata';
import { PaintRow } from '../../components/paint/PaintRow';
import { OwnedToggle } from '../../components/paint/PaintToggles';
import { Button, Text, useAnnouncement } from '../../components/primitives';
import { QuantityStepper } from '../../components/stock/QuantityStepper';
import type { ScanOutcome } from '../../domain/barcode/scanOutcome';
import type { Paint } from '../../domain/catalog/paint';
import { getPaintName } from '../../domain/catalog/paintNames';
import { useGroupState } from '../../hooks/inventory/useOwnership';
import { useLanguage } from '../../hooks/localization/useLanguage';
import { spacing } from '../../theme/tokens.generated';

interface ScannedPaintRowProps {
  paint: Paint;
  outcome: ScanOutcome;
  isNewest: boolean;
  onLink: () => void;
}

const COLOR_BY_OUTCOME = {
  added: 'successText',
  restocked: 'successText',
  alreadyOwned: 'accentText',
  removed: 'tertiaryText',
} as const;

export function ScannedPaintRow({
  paint,
  outcome,
  isNewest,
  onLink,
}: ScannedPaintRowProps): ReactNode {
  const { t } = useTranslation();
  const name = getPaintName(paint, useLanguage());
  const { owned } = useGroupState(paint);
  const currentOutcome = owned ? outcome : 'removed';
  const outcomeText = t(`scan.outcome.${currentOutcome}`);
  useAnnouncement(isNewest ? joinMetadata([name, outcomeText]) : undefined);

  return (
    <>
      <PaintRow
        paint={paint}
        showsLocation
        trailing={
          owned ? <QuantityStepper paint={paint} canEmptyStock /> : <OwnedToggle paint={paint} />
        }
      />
      <View style={styles.outcomeLine}>
        <Text variant="label" color={COLOR_BY_OUTCOME[currentOutcome]}>
          {outcomeText}
        </Text>
        <Button variant="text" size="small" label={t('scan.wrongPaint')} onPress={onLink} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  outcomeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
