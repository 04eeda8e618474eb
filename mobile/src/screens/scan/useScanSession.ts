import { uniqBy } from 'es-toolkit';
import { useState } from 'react';

import { findPaintsByBarcode } from '../../domain/barcode/barcode';
import { getScanOutcome, type ScanOutcome } from '../../domain/barcode/scanOutcome';
import type { Paint } from '../../domain/catalog/paint';
import { selectOwnership } from '../../domain/ownership/ownership';
import { planPurchaseEdits } from '../../domain/ownership/ownershipEdits';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useGetPaint } from '../../hooks/catalog/usePaints';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import type { AppParamList } from '../../routes/appRoutes';
import { useAdapters, useInventoryStore } from '../../store/services';

export type ScanMode = AppParamList['Scan']['mode'];

export interface ScannedPaint {
  paint: Paint;
  outcome: ScanOutcome;
}

export interface ScanSession {
  /** paints is empty for an unknown barcode, and has several elements for a shared one. */
  lastScan: { barcode: string; paints: Paint[] } | null;
  /** The paints of the add mode, most recent first. */
  scannedPaints: ScannedPaint[];
  lookUpBarcode: (barcode: string) => void;
  choosePaint: (barcode: string, paint: Paint) => void;
  linkBarcode: (barcode: string, paint: Paint) => Promise<void>;
}

export function useScanSession(mode: ScanMode): ScanSession {
  const { haptics } = useAdapters();
  const catalog = useCatalog();
  const getPaint = useGetPaint();
  const inventory = useInventoryStore(state => state.inventory);
  const dispatchEdit = useDispatchEdit();
  const [lastScan, setLastScan] = useState<ScanSession['lastScan']>(null);
  const [scannedPaints, setScannedPaints] = useState<ScannedPaint[]>([]);

  async function addToStash(paint: Paint): Promise<void> {
    const ownership = selectOwnership(catalog, inventory);
    const outcome = getScanOutcome(ownership.getGroupState(paint));
    const isOwned =
      outcome === 'alreadyOwned' || (await dispatchEdit(planPurchaseEdits(ownership, [paint])));
    if (!isOwned) return;
    setScannedPaints(previous =>
      uniqBy([{ paint, outcome }, ...previous], item => item.paint.variantGroupId),
    );
  }

  function choosePaint(barcode: string, paint: Paint): void {
    setLastScan({ barcode, paints: [paint] });
    if (mode === 'add') void addToStash(paint);
  }

  function lookUpBarcode(barcode: string): void {
    haptics.playLightImpact();
    const { paintIdByBarcode } = inventory;
    const paints = findPaintsByBarcode(barcode, { catalog, paintIdByBarcode, getPaint });
    if (paints.length === 1) choosePaint(barcode, paints[0]!);
    else setLastScan({ barcode, paints });
  }

  async function linkBarcode(barcode: string, paint: Paint): Promise<void> {
    const isStored = await dispatchEdit({ type: 'linkBarcode', barcode, paintId: paint.id });
    if (isStored) choosePaint(barcode, paint);
  }

  return { lastScan, scannedPaints, lookUpBarcode, choosePaint, linkBarcode };
}
