export const LENGTH_UNITS = ['mm', 'cm', 'm', 'in', 'ft'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export interface Length {
  value: number;
  unit: LengthUnit;
}

export const REAL_SIZE_DENOMINATOR = 1;

/** Nobody measures a model in meters or feet. */
const MODEL_UNITS: Partial<Record<LengthUnit, { unit: LengthUnit; factor: number }>> = {
  m: { unit: 'mm', factor: 1000 },
  ft: { unit: 'in', factor: 12 },
};

export function getPrintPercentage(sourceDenominator: number, targetDenominator: number): number {
  return (sourceDenominator / targetDenominator) * 100;
}

/** Returns size at the target scale. A model's size in m becomes mm, and in ft becomes in. */
export function convertSize(
  size: Length,
  sourceDenominator: number,
  targetDenominator: number,
): Length {
  const value = (size.value * sourceDenominator) / targetDenominator;
  const modelUnit =
    targetDenominator === REAL_SIZE_DENOMINATOR ? undefined : MODEL_UNITS[size.unit];
  return modelUnit
    ? { value: value * modelUnit.factor, unit: modelUnit.unit }
    : { value, unit: size.unit };
}

/** Returns one decimal, or as many as three significant digits need. */
export function getFractionDigitCount(value: number): number {
  return Math.max(1, 2 - Math.floor(Math.log10(value)));
}
