import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { findFieldChanges } from '../../domain/inventory/fieldChanges';
import { getStorageLocations } from '../../domain/inventory/stock';
import { useUpdateStock } from '../../hooks/inventory/useUpdateStock';
import { useInventoryStore, usePaintState } from '../../store/services';
import { Button, Chip, ChipRow, TextField } from '../primitives';

interface LocationFormProps {
  paintId: string;
  onSaved: () => void;
}

const MAX_LOCATION_LENGTH = 60;
const MAX_SUGGESTION_COUNT = 8;

export function LocationForm({ paintId, onSaved }: LocationFormProps): ReactNode {
  const { t } = useTranslation();
  const [initialState] = useState(usePaintState(paintId));
  const [text, setText] = useState(initialState.storageLocation ?? '');
  const usedLocations = useInventoryStore(
    useShallow(state => getStorageLocations(state.inventory)),
  );
  const updateStock = useUpdateStock(paintId);

  async function saveLocation(location: string): Promise<void> {
    const edited = findFieldChanges(initialState, { storageLocation: location.trim() || null });
    if (!edited || (await updateStock(edited.changes, edited.previous))) onSaved();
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
