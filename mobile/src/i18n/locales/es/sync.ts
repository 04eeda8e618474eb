export const sync = {
  editInvalid: 'No se pudo guardar el cambio. Revisa lo que has escrito y vuelve a intentarlo.',
  editNotStored:
    'No se pudo guardar el cambio. Libera espacio en el dispositivo y vuelve a intentarlo.',
  status: {
    synced: 'Tu colección está sincronizada',
    syncing: 'Sincronizando…',
    offline: 'Sin conexión',
    failed: 'Sin sincronizar',
  },
  unsyncedCount_one:
    '{{count, number}} cambio está guardado en este dispositivo y se sincronizará más tarde.',
  unsyncedCount_many:
    '{{count, number}} de cambios están guardados en este dispositivo y se sincronizarán más tarde.',
  unsyncedCount_other:
    '{{count, number}} cambios están guardados en este dispositivo y se sincronizarán más tarde.',
  lastSynced: 'Última vez {{time}}',
  neverSynced: 'Aún sin sincronizar en este dispositivo',
  loadingTitle: 'Cargando tu colección…',
  loadingMessage: 'Todo lo que guardaste aparecerá en un momento.',
  syncNow: 'Sincronizar ahora',
  repair: 'Restaurar desde este dispositivo',
  openBackups: 'Abrir las copias',
  notices: {
    newerFormat: {
      title: 'Actualiza Tinlet para seguir sincronizando',
      message:
        'Tu colección se guardó con una versión más reciente. Tus cambios se quedan en este dispositivo hasta que actualices.',
    },
    unreadable: {
      title: 'No se puede leer tu copia en línea',
      message:
        'No se ha sobrescrito nada y tus cambios siguen en este dispositivo. Restaura la copia para volver a sincronizar.',
    },
    tooLarge: {
      title: 'Tu colección es demasiado grande para sincronizarla',
      message:
        'El límite es de {{maxSize}}, sin contar fotos ni archivos. Acorta las notas muy largas para volver a sincronizar.',
    },
    serverRollback: {
      title: 'Pueden faltar cambios recientes',
      message:
        'Tu copia en línea volvió a un estado anterior. Este dispositivo conservó lo que tenía y puedes restaurarlo.',
    },
    damagedStorage: {
      title: 'Algunos datos de este dispositivo estaban dañados',
      message: 'Tinlet los ha apartado y usa tu copia en línea. Revisa tus últimos cambios.',
    },
    firstSyncFailed: {
      title: 'Tu colección aún no se ha cargado',
      message: 'Lo que guardaste en otro dispositivo aparecerá en cuanto Tinlet pueda conectarse.',
    },
  },
};
