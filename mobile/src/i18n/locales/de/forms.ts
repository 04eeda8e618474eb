export const forms = {
  required: 'Fülle dieses Feld aus.',
  tooLong: 'Verwende höchstens {{maxLength, number}} Zeichen.',
  chooseDate: 'Datum wählen',
  clearDate: 'Entfernen',
  discardTitle: 'Änderungen verwerfen?',
  discardMessage: 'Sie sind noch nicht gespeichert.',
  discard: 'Verwerfen',
  keepEditing: 'Behalten',
};
