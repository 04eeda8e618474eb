export const sync = {
  editInvalid:
    'Die Änderung ließ sich nicht speichern. Prüfe deine Eingabe und versuche es erneut.',
  editNotStored:
    'Die Änderung ließ sich nicht speichern. Gib Speicherplatz frei und versuche es erneut.',
  status: {
    synced: 'Deine Sammlung ist synchronisiert',
    syncing: 'Wird synchronisiert …',
    offline: 'Offline',
    failed: 'Nicht synchronisiert',
  },
  unsyncedCount_one:
    '{{count, number}} Änderung ist auf diesem Gerät gespeichert und wird später synchronisiert.',
  unsyncedCount_other:
    '{{count, number}} Änderungen sind auf diesem Gerät gespeichert und werden später synchronisiert.',
  lastSynced: 'Zuletzt synchronisiert {{time}}',
  neverSynced: 'Auf diesem Gerät noch nicht synchronisiert',
  loadingTitle: 'Deine Sammlung wird geladen …',
  loadingMessage: 'Alles, was du bisher gespeichert hast, erscheint gleich.',
  syncNow: 'Jetzt synchronisieren',
  repair: 'Vom Gerät wiederherstellen',
  openBackups: 'Backups öffnen',
  notices: {
    newerFormat: {
      title: 'Aktualisiere Tinlet, um weiter zu synchronisieren',
      message:
        'Deine Sammlung wurde von einer neueren Version gespeichert. Deine Änderungen bleiben bis zum Update auf diesem Gerät.',
    },
    unreadable: {
      title: 'Deine Online-Kopie ist nicht lesbar',
      message:
        'Nichts wurde überschrieben, und deine Änderungen bleiben auf diesem Gerät. Stelle die Kopie wieder her, um erneut zu synchronisieren.',
    },
    tooLarge: {
      title: 'Deine Sammlung ist zu groß zum Synchronisieren',
      message:
        'Die Grenze liegt bei {{maxSize}}, ohne Fotos und Dateien. Kürze sehr lange Notizen, um wieder zu synchronisieren.',
    },
    serverRollback: {
      title: 'Neuere Änderungen fehlen vielleicht',
      message:
        'Deine Online-Kopie ist auf einen früheren Stand zurückgefallen. Dieses Gerät hat seinen Stand behalten, und du kannst ihn wiederherstellen.',
    },
    damagedStorage: {
      title: 'Einige Daten auf diesem Gerät waren beschädigt',
      message:
        'Tinlet hat sie beiseitegelegt und nutzt stattdessen deine Online-Kopie. Prüfe deine letzten Änderungen.',
    },
    firstSyncFailed: {
      title: 'Deine Sammlung ist noch nicht geladen',
      message:
        'Was du auf einem anderen Gerät gespeichert hast, erscheint, sobald Tinlet eine Verbindung hat.',
    },
  },
};
