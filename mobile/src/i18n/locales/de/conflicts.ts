export const conflicts = {
  skippedTitle: '„{{name}}“ wurde nicht gelöscht',
  skippedMessage:
    'Auf einem anderen Gerät wurde inzwischen etwas daran geändert. Du kannst es erneut löschen.',
  replacedTitle: '„{{name}}“ wurde auf zwei Geräten geändert',
  replacedMessage: '{{field}}: Deine Änderung hat „{{value}}“ vom anderen Gerät ersetzt.',
  codeLabel: 'Nummer',
  dismiss: 'Verstanden',
  announcement: 'Ein anderes Gerät hat denselben Eintrag geändert. Mehr dazu unter „Start“.',
};
