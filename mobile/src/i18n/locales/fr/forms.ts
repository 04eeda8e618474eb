export const forms = {
  required: 'Remplissez ce champ.',
  tooLong: 'Utilisez {{maxLength, number}} caractères au maximum.',
  nameTaken: 'Vous utilisez déjà ce nom. Choisissez-en un autre.',
  chooseDate: 'Choisir une date',
  clearDate: 'Effacer',
  discardTitle: 'Abandonner les modifications ?',
  discardMessage: 'Elles ne sont pas encore enregistrées.',
  discard: 'Abandonner',
  keepEditing: 'Continuer',
};
