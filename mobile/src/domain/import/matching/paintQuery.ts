/** The `paintId` under which the export lists a custom paint. */
export const CUSTOM_PAINT_MARKER = 'custom';

/** What an input row states about a paint. An absent text value is the empty string. */
export interface PaintQuery {
  paintId: string;
  barcode: string;
  brand: string;
  /** The heading above the row. It may name the brand when `brand` is empty. */
  heading: string;
  code: string;
  /** Can also hold the code when `code` is empty, and the brand when `brand` is empty. */
  name: string;
  /** Range or binder, in the user's words. */
  typeText: string;
  volumeMl: number | null;
}

export const EMPTY_PAINT_QUERY: PaintQuery = {
  paintId: '',
  barcode: '',
  brand: '',
  heading: '',
  code: '',
  name: '',
  typeText: '',
  volumeMl: null,
};
