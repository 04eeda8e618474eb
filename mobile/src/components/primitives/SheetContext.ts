import { createContext, useContext, useEffect } from 'react';

interface SheetContextValue {
  /** Returns the function that unregisters the change. */
  registerChange: () => () => void;
  /** Closes the sheet, after a confirmation while a change is registered. */
  requestClose: () => void;
}

/** null outside a sheet. */
export const SheetContext = createContext<SheetContextValue | null>(null);

/** While hasChanges is true, the enclosing sheet asks before it closes. */
export function useSheetCloseGuard(hasChanges: boolean): void {
  const registerChange = useContext(SheetContext)?.registerChange;
  useEffect(() => {
    if (hasChanges) return registerChange?.();
  }, [hasChanges, registerChange]);
}
