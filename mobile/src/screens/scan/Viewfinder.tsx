import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '../../components/primitives';
import { parseBarcode } from '../../domain/barcode/barcode';
import { createScanDebouncer } from '../../domain/barcode/createScanDebouncer';
import { useAdapters } from '../../store/services';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface ViewfinderProps {
  onBarcode: (barcode: string) => void;
  onError: (error: Error) => void;
}

/** Each corner of the frame is the top left one, rotated. */
const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

export function Viewfinder({ onBarcode, onError }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { barcodeScanner, device } = useAdapters();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isNewScan] = useState(createScanDebouncer);

  function handleScan(digits: string): void {
    const barcode = parseBarcode(digits);
    if (barcode && isNewScan(barcode, device.getTimeMs())) onBarcode(barcode);
  }

  return (
    <View style={styles.viewfinder}>
      {isFocused && (
        <barcodeScanner.ScannerView isTorchOn={isTorchOn} onScan={handleScan} onError={onError} />
      )}
      <View style={styles.frame}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
      </View>
      <View style={styles.hint}>
        <Text variant="label" color="onMedia" align="center">
          {t('scan.aim')}
        </Text>
      </View>
      <View style={styles.torch}>
        <IconButton
          icon={Flashlight}
          variant={isTorchOn ? 'accent' : 'media'}
          label={t('scan.torch')}
          isChecked={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  viewfinder: {
    height: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    backgroundColor: colors.media,
  },
  frame: { width: '62%', maxWidth: 360, height: '50%', pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 32,
    height: 32,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radii.card,
    borderColor: colors.accent,
  },
  hint: {
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  torch: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
