import type { AppearanceCategory } from '../../catalog/paint';
import { EMPTY_PAINT_QUERY } from '../matching/paintQuery';
import type { PaintQuery } from '../matching/paintQuery';

/** One row of a table, or one item of a loose list. */
export interface PaintEntry extends PaintQuery {
  /** The row as the review shows it. */
  sourceText: string;
  quantity: number;
  hex: string | null;
  /** Only our own export has this column. */
  appearanceCategory?: AppearanceCategory;
  storageLocation: string | null;
  isLowStock: boolean;
  favorite: boolean;
  /** owned and toBuy are null when the input has no such column. */
  owned: boolean | null;
  toBuy: boolean | null;
}

/** The share of an import's progress that reading the entries takes; matching takes the rest. */
export const PARSING_PROGRESS_SHARE = 0.2;

export const EMPTY_PAINT_ENTRY: PaintEntry = {
  ...EMPTY_PAINT_QUERY,
  sourceText: '',
  quantity: 1,
  hex: null,
  storageLocation: null,
  isLowStock: false,
  favorite: false,
  owned: null,
  toBuy: null,
};
