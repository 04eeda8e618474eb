import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShelfAnswer } from './ShelfAnswer';
import { PaintRowLayout } from '../../components/paint/PaintRowLayout';
import { Button, Card, IconTile, RowGroup, Section, Text } from '../../components/primitives';
import type { Paint } from '../../domain/catalog/paint';

interface LastScanProps {
  barcode: string;
  paints: Paint[];
  onChoosePaint: (paint: Paint) => void;
  onLink: () => void;
}

export function LastScan({ barcode, paints, onChoosePaint, onLink }: LastScanProps): ReactNode {
  const { t } = useTranslation();
  const [firstPaint] = paints;
  if (!firstPaint) {
    return (
      <Card>
        <IconTile icon={ScanBarcode} tone="accent" size={48} isRound />
        <Text role="alert" variant="subtitle">
          {t('scan.unknown.title')}
        </Text>
        <Text color="secondaryText">{t('scan.unknown.message', { barcode })}</Text>
        <Button label={t('scan.unknown.link')} onPress={onLink} />
      </Card>
    );
  }
  if (paints.length > 1) {
    return (
      <Section title={t('scan.shared.title')} detail={t('scan.shared.detail')}>
        <RowGroup>
          {paints.map(paint => (
            <PaintRowLayout
              key={paint.id}
              paint={paint}
              selectionRole="radio"
              isSelected={false}
              onPress={() => onChoosePaint(paint)}
            />
          ))}
        </RowGroup>
      </Section>
    );
  }
  return (
    <>
      <ShelfAnswer scannedPaint={firstPaint} />
      <Button variant="text" size="medium" label={t('scan.wrongPaint')} onPress={onLink} />
    </>
  );
}
