import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { BarcodeScanner, ScannerViewProps } from '../BarcodeScanner';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a'] };

/**
 * A Pro iPhone focuses from about 20 cm, where a pot's barcode is too small without zoom. On iOS the
 * zoom factor is videoMaxZoomFactor ** zoom, which is about 2 for the usual maximum of 120 to 190.
 */
const ZOOM = Platform.OS === 'ios' ? 0.14 : 0;

function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      zoom={ZOOM}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={result => onScan(result.data)}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const nativeBarcodeScanner: BarcodeScanner = { ScannerView };
