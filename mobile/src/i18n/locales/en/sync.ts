export const sync = {
  editInvalid: 'That change couldn’t be saved. Check what you entered and try again.',
  editNotStored: 'That change couldn’t be saved. Free up space on this device and try again.',
  status: {
    synced: 'Your collection is synced',
    syncing: 'Syncing…',
    offline: 'Offline',
    failed: 'Not synced',
  },
  unsyncedCount_one: '{{count, number}} change is saved on this device and will sync later.',
  unsyncedCount_other: '{{count, number}} changes are saved on this device and will sync later.',
  lastSynced: 'Last synced {{time}}',
  neverSynced: 'Not synced on this device yet',
  loadingTitle: 'Loading your collection…',
  loadingMessage: 'Everything you saved before appears in a moment.',
  syncNow: 'Sync now',
  repair: 'Restore from this device',
  openBackups: 'Open Backups',
  notices: {
    newerFormat: {
      title: 'Update Tinlet to keep syncing',
      message:
        'Your collection was saved by a newer version. Your changes stay on this device until you update.',
    },
    unreadable: {
      title: 'Your online copy can’t be read',
      message:
        'Nothing was overwritten, and your changes stay on this device. Restore it to sync again.',
    },
    tooLarge: {
      title: 'Your collection is too large to sync',
      message:
        'The limit is {{maxSize}}, not counting photos and files. Shorten very long notes to sync again.',
    },
    serverRollback: {
      title: 'Recent changes may be missing',
      message:
        'Your online copy went back to an earlier state. This device kept what it had, and you can restore that.',
    },
    damagedStorage: {
      title: 'Some data on this device was damaged',
      message:
        'Tinlet set it aside and uses your online copy instead. Check your most recent changes.',
    },
    firstSyncFailed: {
      title: 'Your collection hasn’t loaded yet',
      message: 'Anything you saved on another device appears as soon as Tinlet can connect.',
    },
  },
};
