import { createScanDebouncer } from './createScanDebouncer';

it('accepts a barcode once while it stays in view', () => {
  const isNewScan = createScanDebouncer();

  expect([0, 1500, 3000].map(timeMs => isNewScan('a', timeMs))).toEqual([true, false, false]);
});

it('accepts a barcode again after the timeout', () => {
  const isNewScan = createScanDebouncer();

  expect([0, 2000].map(timeMs => isNewScan('a', timeMs))).toEqual([true, true]);
});

it('accepts each of two alternating barcodes once', () => {
  const isNewScan = createScanDebouncer();

  expect(['a', 'b', 'a', 'b'].map(barcode => isNewScan(barcode, 0))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
