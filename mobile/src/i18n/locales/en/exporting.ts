export const exporting = {
  title: 'Export',
  intro: 'Your collection is yours. Take a copy whenever you like, with or without a subscription.',
  spreadsheets: 'Spreadsheets (CSV)',
  spreadsheetsHint:
    'They open in Excel, Numbers and Google Sheets, and Tinlet can import them again.',
  paints: 'Paints',
  paintsDescription: 'Stash, To-buy and favorites, with stock',
  noPaints: 'No paints to export yet',
  models: 'Models',
  modelsDescription: 'Kits, purchases and notes',
  noModels: 'No models to export yet',
  backup: 'Full backup',
  backupHint: 'Photos and files aren’t in the backup file. They are in your cloud drive.',
  saveBackup: 'Save a backup file',
  saveBackupDescription: 'All paints, lists, models and diaries',
  restoreBackup: 'Restore from a backup file',
  restoreBackupDescription: 'Replaces what is in Tinlet now',
  shareFailed: 'The file couldn’t be shared. Check your free space and try again.',
  restore: {
    title: 'Restore this backup?',
    message:
      'It replaces your paints, lists and models on all your devices. What you have now is kept under Backups.',
    confirm: 'Restore',
    unreadable: 'That isn’t a Tinlet backup file, or it is damaged. Nothing was changed.',
    newerFormat: 'That backup is from a newer version of Tinlet. Update the app and try again.',
  },
};
