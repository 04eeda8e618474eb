import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '../../components/primitives';
import type { Paint } from '../../domain/catalog/paint';
import { useAppNavigation } from '../../routes/appRoutes';

export function PaintFacts({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { type, hex, codeAliases, barcodes } = paint;
  if (type === null && hex === null) return null;
  return (
    <Section title={t('catalog.detail.details')}>
      <RowGroup>
        {type && (
          <ListRow
            label={t('catalog.detail.paintType')}
            value={type.name}
            onPress={() => navigation.push('PaintType', { typeId: type.id })}
          />
        )}
        {hex !== null && <ListRow label={t('catalog.detail.screenColor')} value={hex} />}
        {codeAliases.length > 0 && (
          <ListRow label={t('catalog.detail.otherCodes')} value={codeAliases.join(', ')} />
        )}
        {barcodes.length > 0 && (
          <ListRow label={t('catalog.detail.barcode')} value={barcodes.join(', ')} />
        )}
      </RowGroup>
    </Section>
  );
}
