export const scan = {
  title: 'Scannen',
  mode: {
    add: 'In den Bestand',
    check: 'Habe ich die?',
  },
  aim: 'Halte den Barcode in den Rahmen',
  torch: 'Taschenlampe',
  empty: {
    add: {
      title: 'Scanne eine Farbe nach der anderen',
      message: 'Jede landet direkt in deinem Bestand.',
    },
    check: {
      title: 'Scanne eine Farbe im Regal',
      message: 'Sieh nach, ob du sie oder eine ähnliche hast, auch ohne Empfang.',
    },
  },
  denied: {
    title: 'Kein Zugriff auf die Kamera',
    message: 'Erlaube ihn zum Scannen in den Einstellungen.',
  },
  failed: {
    title: 'Die Kamera ist nicht gestartet',
    message: 'Schließe andere Apps, die sie nutzen.',
  },
  manual: {
    title: 'Barcode eintippen',
    open: 'Nummer eintippen',
    label: 'Nummer unter den Strichen',
    invalid: 'Das ist kein gültiger Barcode. Prüfe alle 8, 12 oder 13 Ziffern.',
    confirm: 'Suchen',
  },
  unknown: {
    title: 'Diesen Barcode kennen wir noch nicht',
    message: 'Wähle einmal die Farbe zu {{barcode}}, und Tinlet merkt sie sich.',
    link: 'Farbe wählen',
  },
  shared: {
    title: 'Welche ist es?',
    detail: 'Gleicher Barcode',
  },
  wrongPaint: 'Falsche Farbe?',
  scanned_one: '{{count, number}} Farbe gescannt',
  scanned_other: '{{count, number}} Farben gescannt',
  outcome: {
    added: 'Hinzugefügt',
    restocked: 'Nachgekauft',
    alreadyOwned: 'Schon im Bestand',
    removed: 'Entfernt',
  },
  verdict: {
    owned: 'Die hast du schon',
    low: 'Deine ist fast leer',
    notOwned: 'Nicht in deinem Bestand',
  },
  ownedQuantity: '{{quantity, number}} im Bestand',
  onToBuy: 'Auf deiner Einkaufsliste',
  dismiss: '{{barcode}} verwerfen',
  location: 'Nächste Farben nach',
};
