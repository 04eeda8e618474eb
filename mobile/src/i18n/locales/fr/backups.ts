export const backups = {
  title: 'Sauvegardes',
  introductionTitle: 'Sauvegarde automatique',
  introduction:
    'Tinlet sauvegarde vos peintures, listes, maquettes et notes chaque jour où vous les modifiez, et garde ces sauvegardes 30 jours.',
  onDevice: 'Sur cet appareil',
  online: 'En ligne',
  kinds: {
    hourly: 'Sauvegarde horaire',
    daily: 'Sauvegarde quotidienne',
    beforeImport: 'Enregistrée avant un import',
    beforeRemoval: 'Enregistrée avant une suppression',
    beforeRestore: 'Enregistrée avant une restauration',
    serverRollback: 'Contient des modifications absentes de votre copie en ligne',
  },
  emptyTitle: 'Aucune sauvegarde',
  emptyMessage: 'La première apparaîtra quand vous modifierez votre collection un autre jour.',
  listFailedTitle: 'Impossible de charger les sauvegardes',
  contents: {
    stash: 'Stock',
    toBuy: 'À acheter',
    lists: 'Listes',
    models: 'Maquettes',
    files: 'Photos et fichiers',
  },
  comparedCount: '{{backupCount, number}} (actuellement {{currentCount, number}})',
  restoreExplanation:
    'La restauration remplace votre collection sur tous vos appareils. L’état actuel est d’abord sauvegardé.',
  restore: 'Restaurer cette sauvegarde',
  restored: 'Sauvegarde restaurée',
  deleteCopy: 'Supprimer cette copie',
  deleteCopyTitle: 'Supprimer cette copie ?',
  deleteCopyMessage:
    'Les modifications et fichiers qui n’existent que dans cette copie seront définitivement perdus.',
  problems: {
    newerFormat:
      'Cette sauvegarde vient d’une version plus récente. Mettez Tinlet à jour pour la restaurer.',
    unreadable:
      'Cette sauvegarde est endommagée et ne peut pas être restaurée. Choisissez-en une autre.',
    failed: 'Impossible de charger cette sauvegarde. Vérifiez votre connexion.',
  },
};
