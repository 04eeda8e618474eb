import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PaintSetSection } from './PaintSetSection';
import type { Paint } from '../../domain/catalog/paint';
import { findSetsWithPaint } from '../../domain/paintSets/coverage';
import { useCatalog } from '../../hooks/catalog/useCatalog';

export function SetsWithPaint({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const paintSets = useMemo(() => findSetsWithPaint(catalog, paint), [catalog, paint]);
  return (
    <PaintSetSection
      title={t('paintSets.withPaint')}
      paintSets={paintSets}
      listParams={{ paintId: paint.id }}
    />
  );
}
