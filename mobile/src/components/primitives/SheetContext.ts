import { createContext } from 'react';

interface SheetContextValue {
  /** A TextField calls it on each change of its text. */
  onTextEdit: () => void;
}

/** null outside a sheet. */
export const SheetContext = createContext<SheetContextValue | null>(null);
