import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaletteThumbnail } from '../../components/paint/PaletteStrip';
import { ListRow } from '../../components/primitives';
import type { PaintType } from '../../domain/catalog/paint';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useOwnedCount } from '../../hooks/inventory/useOwnedCount';
import { useAppNavigation } from '../../routes/appRoutes';

export const PaintTypeRow = memo(function PaintTypeRow({ type }: { type: PaintType }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const paints = useMemo(() => catalog.getPaintsOfType(type.id), [catalog, type]);
  const ownedCount = useOwnedCount(paints);
  return (
    <ListRow
      label={type.name}
      description={
        ownedCount > 0
          ? t('catalog.ownedOfTotal', { ownedCount, totalCount: paints.length })
          : t('common.paintCount', { count: paints.length })
      }
      leading={<PaletteThumbnail paints={paints} />}
      onPress={() => navigation.navigate('PaintType', { typeId: type.id })}
    />
  );
});
