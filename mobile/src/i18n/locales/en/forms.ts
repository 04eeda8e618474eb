export const forms = {
  required: 'Fill in this field.',
  tooLong: 'Use {{maxLength, number}} characters or fewer.',
  nameTaken: 'You already use this name. Choose another.',
  chooseDate: 'Choose a date',
  clearDate: 'Clear',
  discardTitle: 'Discard your changes?',
  discardMessage: 'They haven’t been saved yet.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};
