import { useTranslation } from 'react-i18next';

import type { Paint } from '../../domain/catalog/paint';
import type { ColorList } from '../../domain/inventory/colorList';
import { getListedPaintIds, type PaintListSource } from '../../domain/lists/paintListSource';
import { usePaints } from '../../hooks/catalog/usePaints';
import { useInventoryStore } from '../../store/services';

export interface ListContents {
  source: PaintListSource;
  /** undefined for a built-in list, and for a custom list that the inventory has dropped. */
  customList: ColorList | undefined;
  title: string;
  /** paintIds and paints are in the user's order. paints omits the ids that the catalog lacks. */
  paintIds: readonly string[];
  paints: readonly Paint[];
}

export function useListContents(source: PaintListSource): ListContents {
  const { t } = useTranslation();
  const customList = useInventoryStore(({ inventory }) =>
    source.kind === 'list' ? inventory.lists[source.listId] : undefined,
  );
  const paintIds = useInventoryStore(({ inventory }) => getListedPaintIds(inventory, source));
  const paints = usePaints(paintIds);
  const title = source.kind === 'list' ? (customList?.name ?? '') : t(`lists.${source.kind}`);
  return { source, customList, title, paintIds, paints };
}
