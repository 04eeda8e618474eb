import type { ComponentType } from 'react';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called with the digits of an EAN-13, EAN-8 or UPC-A barcode, repeatedly while it is in view. */
  onScan: (digits: string) => void;
  /** Called when the camera cannot start. */
  onError: (error: Error) => void;
}

export interface BarcodeScanner {
  /** A camera preview that fills its parent. The camera permission must have been granted. */
  ScannerView: ComponentType<ScannerViewProps>;
}
