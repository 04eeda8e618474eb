import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnershipVerdict } from './OwnershipVerdict';
import { PaintRowLayout } from '../../components/paint/PaintRowLayout';
import {
  Button,
  Card,
  IconTile,
  RowGroup,
  Section,
  Text,
  useAnnouncement,
} from '../../components/primitives';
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
  const question = t(firstPaint ? 'scan.shared.title' : 'scan.unknown.title');
  useAnnouncement(paints.length === 1 ? undefined : question);

  if (!firstPaint) {
    return (
      <Card>
        <IconTile icon={ScanBarcode} tone="accent" size={48} isRound />
        <Text variant="subtitle">{question}</Text>
        <Text color="secondaryText">{t('scan.unknown.message', { barcode })}</Text>
        <Button label={t('scan.unknown.link')} onPress={onLink} />
      </Card>
    );
  }
  if (paints.length > 1) {
    return (
      <Section title={question} detail={t('scan.shared.detail')}>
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
      <OwnershipVerdict paint={firstPaint} />
      <Button variant="text" size="medium" label={t('scan.wrongPaint')} onPress={onLink} />
    </>
  );
}
