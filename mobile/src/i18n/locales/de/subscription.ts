export const subscription = {
  trialTitle_one: 'Noch {{count}} Tag\nzum Testen',
  trialTitle_other: 'Noch {{count}} Tage\nzum Testen',
  expiredTitle: 'Mit Abo weiter\nbearbeiten',
  expiredMessage: 'Deine Testphase oder dein Abo ist abgelaufen.',
  renewalCheckTitle: 'Geh online, um dein Abo zu bestätigen',
  renewalCheckMessage:
    'Tinlet konnte deine Verlängerung noch nicht prüfen. Geh kurz online, um weiter zu bearbeiten. Bis dahin kannst du alles lesen, teilen und exportieren.',
  activeTitle: 'Dein Abo ist aktiv',
  trialProgress: 'Verstrichene Testphase',
  benefits: {
    stash: 'Bestand und Listen aktuell halten',
    builds: 'Projekte mit Fotos und Tagebuch planen',
    copy: 'Eine Sicherheitskopie jeder Datei',
  },
  periods: {
    year: 'Jährlich',
    month: 'Monatlich',
  },
  renewals: {
    year: 'Verlängert sich jährlich',
    month: 'Verlängert sich monatlich',
  },
  renewalNote: 'Ein Abo verlängert sich automatisch, bis du es im Store kündigst.',
  readOnlyNote: 'Auch ohne Abo kannst du alles Eingetragene ansehen, teilen und exportieren.',
  subscribe: 'Abonnieren',
  restore: 'Käufe wiederherstellen',
  productsUnavailableTitle: 'Preise ließen sich nicht laden',
  productsUnavailableMessage: 'Der Store hat nicht geantwortet. Prüfe deine Verbindung.',
  terms: 'Bedingungen',
  privacy: 'Datenschutz',
  thanks: 'Danke für dein Abo',
  outcomes: {
    pending:
      'Dein Kauf wartet auf Freigabe. Tinlet wird freigeschaltet, sobald der Store ihn bestätigt.',
    refused:
      'Der Store konnte das nicht abschließen. Prüfe dein Store-Konto und versuche es erneut.',
    nothingToRestore: 'Für dieses Store-Konto wurde kein aktives Abo gefunden.',
    otherAccount: 'Dieses Abo gehört zu einem anderen Tinlet-Konto. Melde dich damit an.',
    invalid: 'Der Beleg des Stores wurde nicht akzeptiert. Versuche „Käufe wiederherstellen“.',
    unconfirmed:
      'Dein Kauf ist im Store gesichert, wir konnten ihn aber noch nicht bestätigen. Wir versuchen es automatisch erneut.',
  },
};
