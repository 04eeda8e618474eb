import { difference } from 'es-toolkit';

import type { FieldChanges } from './fieldChanges';

const PARAGRAPH_SEPARATOR = '\n\n———\n\n';
export const INLINE_SEPARATOR = ' ——— ';

interface TextVersions {
  storedText: string;
  /** The text that the user started editing from. */
  previousText: string;
  editedText: string;
}

/** Returns editedText, or both texts if another device changed storedText after previousText. */
export function mergeText(
  { storedText, previousText, editedText }: TextVersions,
  separator = PARAGRAPH_SEPARATOR,
): string {
  if (storedText === previousText || storedText === editedText) return editedText;
  if (editedText === previousText) return storedText;
  // Consecutive offline edits replace their own version instead of each appending another.
  const ownVersions = [previousText, editedText].flatMap(text => text.split(separator));
  const otherVersions = difference(storedText.split(separator), ownVersions);
  return [...otherVersions, editedText].filter(text => text !== '').join(separator);
}

/** Applies mergeText to the text field of an edit, which has it only if the user changed it. */
export function mergeTextField(
  storedText: string,
  { changes, previous }: FieldChanges<{ text: string }>,
  separator?: string,
): string {
  if (changes.text === undefined) return storedText;
  const previousText = previous.text ?? storedText;
  return mergeText({ storedText, previousText, editedText: changes.text }, separator);
}
