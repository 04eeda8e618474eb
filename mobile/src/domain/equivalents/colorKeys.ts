import type { Paint } from '../catalog/paint';

/** Returns one key for FS 16440 and FS 36440, since the first digit is only the finish. */
export function getStandardKey(standard: string): string {
  return standard.startsWith('FS ') ? `FS ${standard.slice(4)}` : standard;
}

/** Returns the gloss, satin and matte numbers of an FS color, and any other standard as it is. */
export function getAllFinishesOfStandard(standard: string): string[] {
  if (!standard.startsWith('FS ')) return [standard];
  return [1, 2, 3].map(finishDigit => `FS ${finishDigit}${standard.slice(4)}`);
}

/** `RLM` for `RLM 02`. */
export function getStandardSystem(standard: string): string {
  return standard.slice(0, standard.indexOf(' '));
}

/** Paints that share one of these keys represent the same color. */
export function getColorKeys({ standards, namedColor }: Paint): string[] {
  const standardKeys = standards.map(getStandardKey);
  return namedColor === null ? standardKeys : [...standardKeys, namedColor];
}
