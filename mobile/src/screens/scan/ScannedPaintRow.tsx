import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScannedPaint } from './useScanSession';
import { joinMetadata } from '../../components/joinMetadata';
import { PaintRow } from '../../components/paint/PaintRow';
import { OwnedToggle } from '../../components/paint/PaintToggles';
import { Text, useAnnouncement } from '../../components/primitives';
import { QuantityStepper } from '../../components/stock/QuantityStepper';
import { getPaintName } from '../../domain/catalog/paintNames';
import { useGroupState } from '../../hooks/inventory/useOwnership';
import { useLanguage } from '../../hooks/localization/useLanguage';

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
}: ScannedPaint & { isNewest: boolean }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { owned } = useGroupState(paint);
  const currentOutcome = owned ? outcome : 'removed';
  const outcomeText = t(`scan.outcome.${currentOutcome}`);
  useAnnouncement(
    isNewest ? joinMetadata([getPaintName(paint, language), outcomeText]) : undefined,
  );

  return (
    <PaintRow
      paint={paint}
      footer={
        <Text variant="label" color={COLOR_BY_OUTCOME[currentOutcome]}>
          {outcomeText}
        </Text>
      }
      trailing={
        owned ? <QuantityStepper paint={paint} canEmptyStock /> : <OwnedToggle paint={paint} />
      }
    />
  );
}
