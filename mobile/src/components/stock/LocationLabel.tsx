import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Paint } from '../../domain/catalog/paint';
import { useGroupState } from '../../hooks/inventory/useOwnership';
import { Icon, Text } from '../primitives';

/** Where to fetch paint. Renders nothing unless it is owned and has a location. */
export function LocationLabel({ paint }: { paint: Paint }): ReactNode {
  const { storageLocation } = useGroupState(paint);
  if (storageLocation === null) return null;
  return (
    <View style={styles.inline}>
      <Icon icon={MapPin} size={13} color="secondaryText" />
      <Text variant="label" color="secondaryText" style={styles.label}>
        {storageLocation}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  label: { flexShrink: 1 },
});
