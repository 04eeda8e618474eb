import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Paint } from '../../domain/catalog/paint';
import { useGroupState } from '../../hooks/inventory/useOwnership';
import { spacing } from '../../theme/tokens.generated';
import { Badge } from '../primitives';

/** Where to fetch paint. Renders nothing unless it is owned and has a location. */
export function LocationBadge({ paint }: { paint: Paint }): ReactNode {
  const { storageLocation } = useGroupState(paint);
  if (storageLocation === null) return null;
  return (
    <View style={styles.line}>
      <Badge icon={MapPin} label={storageLocation} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', paddingTop: spacing.xs } });
