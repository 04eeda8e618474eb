const REPEAT_TIMEOUT_MS = 2000;

/**
 * The camera reports a barcode in every frame. The returned function is true only when `barcode`
 * was not reported within the last REPEAT_TIMEOUT_MS.
 */
export function createScanDebouncer(): (barcode: string, timeMs: number) => boolean {
  const lastTimeMsByBarcode = new Map<string, number>();
  return function isNewScan(barcode, timeMs) {
    const lastTimeMs = lastTimeMsByBarcode.get(barcode) ?? -Infinity;
    lastTimeMsByBarcode.set(barcode, timeMs);
    return timeMs - lastTimeMs >= REPEAT_TIMEOUT_MS;
  };
}
