import { useTranslation } from 'react-i18next';

import { STASH_LIST_ID, TO_BUY_LIST_ID } from '../../domain/inventory/colorList';
import { getLists } from '../../domain/inventory/selectors';
import { getListedPaintIds, NO_PAINT_IDS } from '../../domain/lists/paintListSource';
import { useInventoryStore } from '../../store/services';
import type { Option } from '../primitives';

interface PickerSource extends Option<string> {
  paintIds: readonly string[];
}

export const CATALOG_SOURCE_ID = 'catalog';

/** Returns the catalog, which is searched and so lists no ids, followed by the user's lists. */
export function usePickerSources(): [PickerSource, ...PickerSource[]] {
  const { t } = useTranslation();
  const inventory = useInventoryStore(state => state.inventory);
  return [
    { value: CATALOG_SOURCE_ID, label: t('catalog.title'), paintIds: NO_PAINT_IDS },
    {
      value: STASH_LIST_ID,
      label: t('lists.stash'),
      paintIds: getListedPaintIds(inventory, { kind: 'stash' }),
    },
    {
      value: TO_BUY_LIST_ID,
      label: t('lists.toBuy'),
      paintIds: getListedPaintIds(inventory, { kind: 'toBuy' }),
    },
    ...getLists(inventory).map(({ id, name, paintIds }) => ({ value: id, label: name, paintIds })),
  ];
}
