import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationSheet } from './LocationSheet';
import { ListRow, RowGroup } from '../primitives';

interface LocationFieldProps {
  label: string;
  value: string | null;
  onChange: (location: string | null) => void;
}

/** Chooses the location of paints that are about to be added. */
export function LocationField({ label, value, onChange }: LocationFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  function chooseLocation(location: string | null): void {
    setIsEditing(false);
    onChange(location);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={MapPin}
          label={label}
          value={value ?? t('stock.noLocation')}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      <LocationSheet
        isVisible={isEditing}
        title={label}
        initialLocation={value}
        onSubmit={chooseLocation}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
