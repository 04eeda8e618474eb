import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import type { Paint } from '../../domain/catalog/paint';
import { findFieldChanges } from '../../domain/inventory/fieldChanges';
import { getStorageLocations } from '../../domain/inventory/stock';
import { planStockEdits } from '../../domain/ownership/ownershipEdits';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { useGetOwnership, useGroupState } from '../../hooks/inventory/useOwnership';
import { useInventoryStore } from '../../store/services';
import { Button, Chip, ChipRow, TextField } from '../primitives';

interface LocationFormProps {
  paint: Paint;
  onSaved: () => void;
}

const MAX_LOCATION_LENGTH = 60;
const MAX_SUGGESTION_COUNT = 8;

export function LocationForm({ paint, onSaved }: LocationFormProps): ReactNode {
  const { t } = useTranslation();
  const [initialState] = useState(useGroupState(paint));
  const [text, setText] = useState(initialState.storageLocation ?? '');
  const usedLocations = useInventoryStore(
    useShallow(state => getStorageLocations(state.inventory)),
  );
  const dispatchEdit = useDispatchEdit();
  const getOwnership = useGetOwnership();

  async function saveLocation(location: string): Promise<void> {
    const edited = findFieldChanges(initialState, { storageLocation: location.trim() || null });
    if (
      !edited ||
      (await dispatchEdit(planStockEdits(getOwnership(), [paint], edited.changes, edited.previous)))
    )
      onSaved();
  }

  return (
    <>
      <TextField
        label={t('stock.location')}
        placeholder={t('stock.locationPlaceholder')}
        value={text}
        maxLength={MAX_LOCATION_LENGTH}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={() => saveLocation(text)}
      />
      {usedLocations.length > 0 && (
        <ChipRow isWrapping>
          {usedLocations.slice(0, MAX_SUGGESTION_COUNT).map(location => (
            <Chip key={location} label={location} onPress={() => saveLocation(location)} />
          ))}
        </ChipRow>
      )}
      <Button label={t('common.save')} onPress={() => saveLocation(text)} />
    </>
  );
}
