export const conflicts = {
  skippedTitle: 'No se ha eliminado «{{name}}»',
  skippedMessage: 'Entretanto se ha modificado en otro dispositivo. Puedes volver a eliminarlo.',
  replacedTitle: '«{{name}}» se ha modificado en dos dispositivos',
  replacedMessage: '{{field}}: tu cambio ha sustituido «{{value}}», del otro dispositivo.',
  codeLabel: 'Referencia',
  dismiss: 'Entendido',
  announcement: 'Otro dispositivo ha modificado el mismo elemento. Detalles en Inicio.',
};
