export const forms = {
  required: 'Rellena este campo.',
  tooLong: 'Usa como máximo {{maxLength, number}} caracteres.',
  nameTaken: 'Ya usas este nombre. Elige otro.',
  chooseDate: 'Elegir una fecha',
  clearDate: 'Borrar',
  discardTitle: '¿Descartar los cambios?',
  discardMessage: 'Aún no se han guardado.',
  discard: 'Descartar',
  keepEditing: 'Seguir editando',
};
