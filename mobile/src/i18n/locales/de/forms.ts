export const forms = {
  required: 'Fülle dieses Feld aus.',
  tooLong: 'Verwende höchstens {{maxLength, number}} Zeichen.',
  nameTaken: 'Diesen Namen verwendest du schon. Wähle einen anderen.',
  chooseDate: 'Datum wählen',
  clearDate: 'Entfernen',
  discardTitle: 'Änderungen verwerfen?',
  discardMessage: 'Sie sind noch nicht gespeichert.',
  discard: 'Verwerfen',
  keepEditing: 'Behalten',
};
