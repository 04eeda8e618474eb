export const common = {
  appName: 'Tinlet',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  linkFailed: 'No app on this phone can open that.',
};
