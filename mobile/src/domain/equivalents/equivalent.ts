import type { Paint } from '../catalog/paint';

/** What to replace: a paint, or a bare standard such as `RLM 02`. */
export type EquivalentReference = Paint | { standard: string };

export type EquivalentReason =
  /** The maker sells the same color in another range. */
  | { kind: 'sameMaker' }
  | { kind: 'chart'; brandName: string }
  /** colorName is a standard or a named color. */
  | { kind: 'sameColor'; colorName: string }
  | { kind: 'sameVarnish' }
  | { kind: 'sameName' }
  | { kind: 'sameNameOnly' }
  /** Both the reference and the result are equivalents of paint. */
  | { kind: 'commonMatch'; paint: Paint }
  | { kind: 'similarColor' };

export interface RankedPaint {
  paint: Paint;
  /** Depends only on the reference and paint, never on the other candidates. */
  grade: 'equivalent' | 'similar' | 'none';
  reason: EquivalentReason | null;
  /** Higher is better. Comparable between rankings of one reference. */
  score: number;
  /** The binder, finish and spray attributes of paint that differ from the reference's. */
  differenceKeys: readonly string[];
}

/** A result that may be offered to the user. */
export interface Equivalent extends RankedPaint {
  grade: 'equivalent' | 'similar';
  reason: EquivalentReason;
}
