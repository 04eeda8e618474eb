export const forms = {
  required: 'Remplissez ce champ.',
  tooLong: 'Utilisez {{maxLength, number}} caractères au maximum.',
  chooseDate: 'Choisir une date',
  clearDate: 'Effacer',
  discardTitle: 'Abandonner les modifications ?',
  discardMessage: 'Elles ne sont pas encore enregistrées.',
  discard: 'Abandonner',
  keepEditing: 'Continuer',
};
