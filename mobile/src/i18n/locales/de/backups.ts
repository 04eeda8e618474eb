export const backups = {
  title: 'Backups',
  introductionTitle: 'Automatisch gesichert',
  introduction:
    'Tinlet sichert deine Farben, Listen, Modelle und Notizen an jedem Tag, an dem du sie änderst, und behält jedes Backup 30 Tage.',
  onDevice: 'Auf diesem Gerät',
  online: 'Online',
  kinds: {
    hourly: 'Stündliches Backup',
    daily: 'Tägliches Backup',
    beforeImport: 'Vor einem Import gesichert',
    beforeRemoval: 'Vor dem Löschen gesichert',
    beforeRestore: 'Vor einer Wiederherstellung gesichert',
    serverRollback: 'Enthält Änderungen, die deiner Online-Kopie fehlen',
  },
  emptyTitle: 'Noch keine Backups',
  emptyMessage: 'Das erste erscheint, wenn du deine Sammlung an einem anderen Tag änderst.',
  listFailedTitle: 'Backups ließen sich nicht laden',
  contents: {
    stash: 'Bestand',
    toBuy: 'Einkaufsliste',
    lists: 'Listen',
    models: 'Modelle',
    files: 'Fotos und Dateien',
  },
  comparedCount: '{{backupCount, number}} (jetzt {{currentCount, number}})',
  restoreExplanation:
    'Das Wiederherstellen ersetzt deine Sammlung auf allen deinen Geräten. Der jetzige Stand wird vorher als Backup gesichert.',
  restore: 'Backup wiederherstellen',
  restored: 'Backup wiederhergestellt',
  deleteCopy: 'Diese Kopie löschen',
  deleteCopyTitle: 'Diese Kopie löschen?',
  deleteCopyMessage:
    'Änderungen und Dateien, die es nur in dieser Kopie gibt, gehen endgültig verloren.',
  problems: {
    newerFormat:
      'Dieses Backup stammt aus einer neueren Version. Aktualisiere Tinlet, um es wiederherzustellen.',
    unreadable:
      'Dieses Backup ist beschädigt und lässt sich nicht wiederherstellen. Wähle ein anderes.',
    failed: 'Dieses Backup ließ sich nicht laden. Prüfe deine Verbindung.',
  },
};
