import type { BarcodeScanner, ScannerViewProps } from '@tinlet/mobile/src/adapters/BarcodeScanner';
import type { KeyboardEvent, ReactNode } from 'react';

import { getDevControls } from '../controls/devControlsStore';

/** A text field stands in for the camera: Enter reports its digits as a scan. */
function ScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactNode {
  function handleKeyDown({ key, currentTarget: input }: KeyboardEvent<HTMLInputElement>): void {
    if (key !== 'Enter') return;
    onScan(input.value);
    input.value = '';
  }

  const background = `radial-gradient(${isTorchOn ? '#71717A' : '#3F3F46'}, #09090B)`;
  return (
    <div
      style={{ position: 'absolute', inset: 0, display: 'grid', placeItems: 'center', background }}
    >
      <input
        aria-label="Simulated barcode"
        placeholder="8429551709507, then Enter"
        onKeyDown={handleKeyDown}
        style={{ marginBottom: 36, opacity: getDevControls().isPanelHidden ? 0 : 1 }}
      />
    </div>
  );
}

export const browserBarcodeScanner: BarcodeScanner = { ScannerView };
