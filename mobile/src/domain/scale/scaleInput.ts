import { escapeRegExp } from 'es-toolkit';

import {
  convertSize,
  getPrintPercentage,
  type Length,
  type LengthUnit,
  REAL_SIZE_DENOMINATOR,
} from './scaleConversion';
import { parseScaleDenominator } from '../parseNumbers';

export interface ScaleInput {
  sizeKind: 'real' | 'model';
  sizeText: string;
  unit: LengthUnit;
  sourceText: string;
  targetText: string;
}

export interface ScaleResult {
  targetDenominator: number;
  printPercentage: number;
  /** null while the size is empty or invalid. */
  size: Length | null;
}

export interface ScaleEvaluation {
  isInvalid: { size: boolean; source: boolean; target: boolean };
  /** null while a scale is invalid. */
  result: ScaleResult | null;
}

/**
 * Removes groupSeparator, spaces and apostrophes where they separate thousands. Any other comma or
 * point is the decimal separator, since a keypad offers only one of them.
 */
function parseSize(text: string, groupSeparator: string): number | null {
  const separator = `[${escapeRegExp(groupSeparator)} '’]`;
  const groupedInteger = new RegExp(`^[1-9]\\d{0,2}(${separator}\\d{3})+(?!\\d)`);
  const decimalText = text
    .normalize('NFKC')
    .trim()
    .replace(groupedInteger, digits => digits.replace(/\D/g, ''))
    .replace(',', '.');
  const size = /^\d*\.?\d*$/.test(decimalText) ? Number(decimalText) : 0;
  return size > 0 ? size : null;
}

/** Text such as `0.` is the start of a valid size. */
function isIncompleteSize(text: string): boolean {
  return /^0*[.,]?0*$/.test(text.trim());
}

export function evaluateScaleInput(input: ScaleInput, groupSeparator: string): ScaleEvaluation {
  const value = parseSize(input.sizeText, groupSeparator);
  const source =
    input.sizeKind === 'real' ? REAL_SIZE_DENOMINATOR : parseScaleDenominator(input.sourceText);
  const target = parseScaleDenominator(input.targetText);
  const isInvalid = {
    size: value === null && !isIncompleteSize(input.sizeText),
    source: source === null,
    target: target === null,
  };
  if (source === null || target === null) return { isInvalid, result: null };

  const result = {
    targetDenominator: target,
    printPercentage: getPrintPercentage(source, target),
    size: value === null ? null : convertSize({ value, unit: input.unit }, source, target),
  };
  return { isInvalid, result };
}
