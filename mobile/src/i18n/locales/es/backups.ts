export const backups = {
  title: 'Copias de seguridad',
  introductionTitle: 'Copias automáticas',
  introduction:
    'Tinlet guarda una copia de tus pinturas, listas, maquetas y notas cada día que las cambias, y la conserva 30 días.',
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
  emptyMessage: 'La primera aparecerá cuando cambies tu colección otro día.',
  listFailedTitle: 'No se pudieron cargar las copias',
  contents: {
    stash: 'Inventario',
    toBuy: 'Por comprar',
    lists: 'Listas',
    models: 'Maquetas',
    files: 'Fotos y archivos',
  },
  comparedCount: '{{backupCount, number}} (ahora {{currentCount, number}})',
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
