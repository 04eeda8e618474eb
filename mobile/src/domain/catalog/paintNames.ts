import type { Paint } from './paint';
import type { Language } from '../language';

/** Falls back to the English name. */
export function getPaintName(paint: Paint, language: Language): string {
  return paint.localizedNames[language] ?? paint.name;
}

export function getAllPaintNames({ name, localizedNames, nameAliases }: Paint): string[] {
  return [name, ...Object.values(localizedNames), ...nameAliases];
}
