export const backups = {
  title: 'Backups',
  introductionTitle: 'Backed up automatically',
  introduction:
    'Tinlet keeps a backup of your paints, lists, models and notes for each day you changed them, for 30 days.',
  onDevice: 'On this device',
  online: 'Online',
  kinds: {
    hourly: 'Hourly backup',
    daily: 'Daily backup',
    beforeImport: 'Saved before an import',
    beforeRemoval: 'Saved before a deletion',
    beforeRestore: 'Saved before a restore',
    serverRollback: 'Has changes that your online copy lost',
  },
  emptyTitle: 'No backups yet',
  emptyMessage: 'The first one appears when you change your collection on another day.',
  listFailedTitle: 'Backups couldn’t be loaded',
  contents: {
    stash: 'Stash',
    toBuy: 'To-buy',
    lists: 'Lists',
    models: 'Models',
    files: 'Photos and files',
  },
  comparedCount: '{{backupCount, number}} (now {{currentCount, number}})',
  restoreExplanation:
    'Restoring replaces your collection on all your devices. What you have now is saved as a backup first.',
  restore: 'Restore this backup',
  restored: 'Backup restored',
  deleteCopy: 'Delete this copy',
  deleteCopyTitle: 'Delete this copy?',
  deleteCopyMessage: 'Changes and files that exist only in this copy will be lost for good.',
  problems: {
    newerFormat: 'This backup was made by a newer version. Update Tinlet to restore it.',
    unreadable: 'This backup is damaged and can’t be restored. Choose another one.',
    failed: 'This backup couldn’t be loaded. Check your connection.',
  },
};
