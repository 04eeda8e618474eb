import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinMetadata } from '../../components/joinMetadata';
import { PaletteThumbnail } from '../../components/paint/PaletteStrip';
import { ListRow } from '../../components/primitives';
import type { ColorList } from '../../domain/inventory/colorList';
import { usePaints } from '../../hooks/catalog/usePaints';
import { useOwnedCount } from '../../hooks/inventory/useOwnedCount';
import { useAppNavigation } from '../../routes/appRoutes';

export const CustomListRow = memo(function CustomListRow({ list }: { list: ColorList }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const paints = usePaints(list.paintIds);
  const ownedCount = useOwnedCount(paints);
  return (
    <ListRow
      label={list.name}
      description={joinMetadata([
        t('common.paintCount', { count: paints.length }),
        paints.length > 0 && t('lists.ownedCount', { ownedCount }),
      ])}
      leading={<PaletteThumbnail paints={paints} />}
      onPress={() => navigate('PaintList', { source: { kind: 'list', listId: list.id } })}
    />
  );
});
