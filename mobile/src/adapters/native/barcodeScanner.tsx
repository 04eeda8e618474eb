import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeScanner, ScannerViewProps } from '../BarcodeScanner';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a'] };

function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={result => onScan(result.data)}
      onMountError={onError}
    />
  );
}

export const nativeBarcodeScanner: BarcodeScanner = { ScannerView };
