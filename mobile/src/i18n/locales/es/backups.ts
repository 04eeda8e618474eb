export const backups = {
  title: 'Copias de seguridad',
  introductionTitle: 'Copias automáticas',
  introduction:
    'Tinlet conserva copias de cada hora durante un día y copias diarias durante 30 días. También guarda una antes de importar, restaurar o eliminar muchas cosas.',
  onDevice: 'En este dispositivo',
  online: 'En línea',
  kinds: {
    hourly: 'Copia de cada hora',
    daily: 'Copia diaria',
    beforeImport: 'Guardada antes de importar',
    beforeRemoval: 'Guardada antes de eliminar',
    beforeRestore: 'Guardada antes de restaurar',
    serverRollback: 'Tiene cambios que perdió tu copia en línea',
  },
  emptyTitle: 'Aún no hay copias',
  emptyMessage:
    'Tu colección se guarda en línea sobre la marcha. Sus estados anteriores aparecerán aquí a medida que la cambies.',
  listFailedTitle: 'No se pudieron cargar las copias',
  contents: {
    stash: 'Inventario',
    toBuy: 'Por comprar',
    supplies: 'Material',
    lists: 'Listas',
    customPaints: 'Pinturas propias',
    models: 'Maquetas',
    notes: 'Notas',
    diaryEntries: 'Entradas del diario',
    todoItems: 'Tareas',
    attachments: 'Fotos y archivos',
  },
  comparedCount: '{{backupCount, number}} (ahora {{currentCount, number}})',
  addedCount: 'Añade {{itemCount, number}}',
  changedCount: 'Cambia {{itemCount, number}}',
  removedCount: 'Quita {{itemCount, number}}',
  restoreExplanation:
    'Al restaurar se reemplaza tu colección en todos tus dispositivos. Antes se guarda una copia de lo que tienes ahora.',
  restore: 'Restaurar esta copia',
  restored: 'Copia restaurada',
  deleteCopy: 'Eliminar esta copia',
  deleteCopyTitle: '¿Eliminar esta copia?',
  deleteCopyMessage:
    'Los cambios y archivos que solo estén en esta copia se perderán para siempre.',
  problems: {
    newerFormat: 'Esta copia es de una versión más reciente. Actualiza Tinlet para restaurarla.',
    unreadable: 'Esta copia está dañada y no se puede restaurar. Elige otra.',
    failed: 'No se pudo cargar esta copia. Comprueba tu conexión.',
  },
};
