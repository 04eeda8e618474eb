import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaintRow } from '../../components/paint/PaintRow';
import { RowGroup, Section } from '../../components/primitives';
import type { Paint } from '../../domain/catalog/paint';
import { usePaint } from '../../hooks/catalog/usePaints';

export function ReplacementSection({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  const replacement = usePaint(paint.replacementId);
  if (!replacement) return null;
  return (
    <Section title={t('catalog.detail.replacement')}>
      <RowGroup>
        <PaintRow paint={replacement} />
      </RowGroup>
    </Section>
  );
}
