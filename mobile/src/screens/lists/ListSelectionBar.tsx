import ListMinus from 'lucide-react-native/icons/list-minus';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListContents } from './useListContents';
import { BulkActionBar } from '../../components/catalog/BulkActionBar';
import { LocationSheet } from '../../components/stock/LocationSheet';
import { planLocationEdits } from '../../domain/ownership/locations';
import type { PaintSelection } from '../../hooks/catalog/usePaintSelection';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { useListEdits } from '../../hooks/inventory/useListEdits';
import { useOwnedCount } from '../../hooks/inventory/useOwnedCount';
import { useGetOwnership } from '../../hooks/inventory/useOwnership';

interface ListSelectionBarProps {
  list: ListContents;
  selection: PaintSelection;
}

export function ListSelectionBar({ list, selection }: ListSelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const { removePaints } = useListEdits();
  const dispatchEdit = useDispatchEdit();
  const getOwnership = useGetOwnership();
  const [isChoosingLocation, setIsChoosingLocation] = useState(false);
  const { selectedIds, endSelection } = selection;
  const paints = selectedIds ? list.paints.filter(paint => selectedIds.has(paint.id)) : [];
  const ownedCount = useOwnedCount(paints);
  const isStash = list.source.kind === 'stash';

  function removeSelectedPaints(): void {
    endSelection();
    removePaints(list, paints);
  }

  async function saveLocation(location: string | null): Promise<void> {
    const undoMessage =
      location === null
        ? t('stock.locationRemoved')
        : t('stock.moved', { count: ownedCount, location });
    if (await dispatchEdit(planLocationEdits(getOwnership(), paints, location), { undoMessage })) {
      setIsChoosingLocation(false);
      endSelection();
    }
  }

  const locationAction = {
    icon: MapPin,
    label: t('stock.location'),
    onPress: () => setIsChoosingLocation(true),
  };
  const removeAction = {
    icon: ListMinus,
    label: t('lists.removeFromList'),
    isDestructive: true,
    onPress: removeSelectedPaints,
  };
  return (
    <>
      <BulkActionBar
        selection={selection}
        mainAction={isStash ? locationAction : undefined}
        extraActions={!isStash && ownedCount > 0 ? [locationAction, removeAction] : [removeAction]}
      />
      <LocationSheet
        isVisible={isChoosingLocation}
        title={t('stock.locationOfPaints', { count: ownedCount })}
        onSubmit={saveLocation}
        onClose={() => setIsChoosingLocation(false)}
      />
    </>
  );
}
