import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/primitives';
import { LocationSheet } from '../../components/stock/LocationSheet';
import type { Inventory } from '../../domain/inventory/inventory';
import { planRenameEdits } from '../../domain/ownership/locations';
import { useEditGuard } from '../../hooks/account/useEditGuard';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';

export function RenameLocationButton({ location }: { location: string }): ReactNode {
  const { t } = useTranslation();
  const guardEdit = useEditGuard();
  const dispatchEdit = useDispatchEdit();
  const [isEditing, setIsEditing] = useState(false);
  const title = t('stock.renameLocation', { location });

  function renameLocation(newLocation: string | null, initialInventory: Inventory): void {
    setIsEditing(false);
    if (newLocation === location) return;
    void dispatchEdit(planRenameEdits(initialInventory, location, newLocation), {
      undoMessage:
        newLocation === null
          ? t('stock.locationRemoved')
          : t('stock.locationRenamed', { location, newLocation }),
    });
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        variant="muted"
        label={title}
        onPress={guardEdit(() => setIsEditing(true))}
      />
      <LocationSheet
        isVisible={isEditing}
        title={title}
        initialLocation={location}
        hint={t('stock.mergeHint')}
        onSubmit={renameLocation}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
