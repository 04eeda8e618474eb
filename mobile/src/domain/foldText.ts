import { deburr } from 'es-toolkit';

/** Unlike normalizeText, this keeps every script, since users write in their own. */
export function foldText(text: string): string {
  return deburr(text.normalize('NFKC')).toLowerCase();
}
