export const sync = {
  editInvalid: 'Impossible d’enregistrer cette modification. Vérifiez votre saisie et réessayez.',
  editNotStored:
    'Impossible d’enregistrer cette modification. Libérez de l’espace sur cet appareil et réessayez.',
  status: {
    synced: 'Votre collection est synchronisée',
    syncing: 'Synchronisation…',
    offline: 'Hors ligne',
    failed: 'Non synchronisée',
  },
  unsyncedCount_one:
    '{{count, number}} modification est enregistrée sur cet appareil et sera synchronisée plus tard.',
  unsyncedCount_many:
    '{{count, number}} de modifications sont enregistrées sur cet appareil et seront synchronisées plus tard.',
  unsyncedCount_other:
    '{{count, number}} modifications sont enregistrées sur cet appareil et seront synchronisées plus tard.',
  lastSynced: 'Dernière synchro {{time}}',
  neverSynced: 'Pas encore synchronisée sur cet appareil',
  loadingTitle: 'Chargement de votre collection…',
  loadingMessage: 'Tout ce que vous avez enregistré apparaît dans un instant.',
  syncNow: 'Synchroniser',
  repair: 'Restaurer depuis cet appareil',
  openBackups: 'Ouvrir les sauvegardes',
  notices: {
    newerFormat: {
      title: 'Mettez Tinlet à jour pour synchroniser',
      message:
        'Votre collection a été enregistrée par une version plus récente. Vos modifications restent sur cet appareil jusqu’à la mise à jour.',
    },
    unreadable: {
      title: 'Votre copie en ligne est illisible',
      message:
        'Rien n’a été écrasé et vos modifications restent sur cet appareil. Restaurez la copie pour reprendre la synchronisation.',
    },
    tooLarge: {
      title: 'Votre collection est trop volumineuse pour être synchronisée',
      message:
        'La limite est de {{maxSize}}, hors photos et fichiers. Raccourcissez les notes très longues pour reprendre la synchronisation.',
    },
    serverRollback: {
      title: 'Des modifications récentes manquent peut-être',
      message:
        'Votre copie en ligne est revenue à un état antérieur. Cet appareil a gardé ses données, et vous pouvez les restaurer.',
    },
    damagedStorage: {
      title: 'Des données de cet appareil étaient endommagées',
      message:
        'Tinlet les a mises de côté et utilise votre copie en ligne. Vérifiez vos dernières modifications.',
    },
    firstSyncFailed: {
      title: 'Votre collection n’est pas encore chargée',
      message:
        'Ce que vous avez enregistré sur un autre appareil apparaîtra dès que Tinlet pourra se connecter.',
    },
  },
};
