import { useState } from 'react';

import { findPaintsByBarcode } from '../../domain/barcode/barcode';
import { getScanOutcome, planScanEdits, type ScanOutcome } from '../../domain/barcode/scanOutcome';
import type { Paint } from '../../domain/catalog/paint';
import type { PaintSet } from '../../domain/catalog/paintSet';
import type { InventoryEdit } from '../../domain/inventory/applyEdit';
import { createInverseEdit } from '../../domain/inventory/inverseEdit';
import { selectOwnership } from '../../domain/ownership/ownership';
import { findPaintSetByBarcode } from '../../domain/paintSets/identifyPaintSet';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useGetPaint } from '../../hooks/catalog/usePaints';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import type { AppParamList } from '../../routes/appRoutes';
import { useAccountServices, useAdapters } from '../../store/services';

export type ScanMode = AppParamList['Scan']['mode'];

export interface Scan {
  barcode: string;
  /** Empty for an unknown barcode. Has several elements for a shared one until the user chooses. */
  paints: Paint[];
  /** The session's location at the time of the scan. */
  location: string | null;
  /** Set once the add mode has put the paint into the stash. */
  outcome?: ScanOutcome;
  /** Revert what the add mode did with this barcode, newest first. */
  inverseEdits: InventoryEdit[];
}

export interface ScanSession {
  /** One for each getScanKey, most recent first. */
  scans: Scan[];
  /** Set while the most recent barcode is that of a box, which is not among scans. */
  scannedSet: PaintSet | undefined;
  /** The location that the add mode gives to the next scans. */
  location: string | null;
  setLocation: (location: string | null) => void;
  lookUpBarcode: (barcode: string) => void;
  choosePaint: (scan: Scan, paint: Paint) => void;
  /** Remembers paint for the barcode, and takes back the paint that scan added instead. */
  linkBarcode: (scan: Scan, paint: Paint) => Promise<void>;
  dismissScan: (scan: Scan) => void;
}

/** The paints that share a barcode each get a row. */
export function getScanKey({ barcode, paints }: Scan): string {
  return [barcode, ...paints.map(paint => paint.id)].join(' ');
}

export function useScanSession(mode: ScanMode): ScanSession {
  const { haptics } = useAdapters();
  const catalog = useCatalog();
  const getPaint = useGetPaint();
  const { store } = useAccountServices().inventory;
  const dispatchEdit = useDispatchEdit();
  const [scans, setScans] = useState<Scan[]>([]);
  const [scannedSetId, setScannedSetId] = useState<string>();
  const scannedSet = scannedSetId ? catalog.getPaintSet(scannedSetId) : undefined;
  const [location, setLocation] = useState<string | null>(null);

  function recordScan(scan: Scan): void {
    setScans(currentScans => {
      const earlierScan = currentScans.find(other => getScanKey(other) === getScanKey(scan));
      const inverseEdits = scan.inverseEdits.concat(earlierScan?.inverseEdits ?? []);
      return [
        { ...earlierScan, ...scan, inverseEdits },
        ...currentScans.filter(other => other !== earlierScan),
      ];
    });
  }

  function dismissScan(scan: Scan): void {
    setScans(currentScans => currentScans.filter(other => other !== scan));
  }

  async function addToStash(scan: Scan, paint: Paint): Promise<void> {
    const before = store.getState().inventory;
    const ownership = selectOwnership(catalog, before);
    const outcome = getScanOutcome(ownership.getGroupState(paint));
    const edits = planScanEdits(ownership, paint, scan.location);
    // The store changes before dispatchEdit resolves.
    const isStored = edits.length === 0 || dispatchEdit(edits);
    const inverseEdit = createInverseEdit(before, store.getState().inventory);
    if (await isStored)
      recordScan({ ...scan, paints: [paint], outcome, inverseEdits: [inverseEdit] });
  }

  function choosePaint(scan: Scan, paint: Paint): void {
    dismissScan(scan);
    setScannedSetId(undefined);
    if (mode === 'add') void addToStash(scan, paint);
    else recordScan({ ...scan, paints: [paint], inverseEdits: [] });
  }

  function lookUpBarcode(barcode: string): void {
    haptics.playLightImpact();
    const paintSet = findPaintSetByBarcode(catalog, barcode);
    setScannedSetId(paintSet?.id);
    if (paintSet) return;
    const { paintIdByBarcode } = store.getState().inventory;
    const paints = findPaintsByBarcode(barcode, { catalog, paintIdByBarcode, getPaint });
    const scan = { barcode, paints, location, inverseEdits: [] };
    if (paints.length === 1) choosePaint(scan, paints[0]!);
    else recordScan(scan);
  }

  async function linkBarcode(scan: Scan, paint: Paint): Promise<void> {
    const { barcode, inverseEdits } = scan;
    const isStored = await dispatchEdit([
      ...inverseEdits,
      { type: 'linkBarcode', barcode, paintId: paint.id },
    ]);
    if (isStored) choosePaint(scan, paint);
  }

  return {
    scans,
    scannedSet,
    location,
    setLocation,
    lookUpBarcode,
    choosePaint,
    linkBarcode,
    dismissScan,
  };
}
