import { difference } from 'es-toolkit';

const CONFLICT_SEPARATOR = '\n\n———\n\n';

interface TextVersions {
  storedText: string;
  /** The text that the user started editing from. */
  previousText: string;
  editedText: string;
}

/** Returns editedText, or both texts if another device changed storedText after previousText. */
export function mergeText({ storedText, previousText, editedText }: TextVersions): string {
  if (storedText === previousText || storedText === editedText) return editedText;
  if (editedText === previousText) return storedText;
  // Consecutive offline edits replace their own version instead of each appending another.
  const ownVersions = [previousText, editedText].flatMap(text => text.split(CONFLICT_SEPARATOR));
  const otherVersions = difference(storedText.split(CONFLICT_SEPARATOR), ownVersions);
  return [...otherVersions, editedText].filter(text => text !== '').join(CONFLICT_SEPARATOR);
}
