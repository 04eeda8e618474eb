export const scan = {
  title: 'Scan',
  mode: { add: 'Add to stash', check: 'Do I have it?' },
  aim: 'Hold the barcode inside the frame',
  torch: 'Flashlight',
  empty: {
    add: {
      title: 'Scan one pot after another',
      message: 'Each one goes straight into your stash.',
    },
    check: {
      title: 'Scan a pot on the shelf',
      message: 'See if you own it or something close, even with no signal.',
    },
  },
  denied: {
    title: 'Camera access is off',
    message: 'Allow it in Settings to scan.',
  },
  failed: {
    title: 'The camera didn’t start',
    message: 'Close other apps that use it.',
  },
  manual: {
    title: 'Type the barcode',
    open: 'Type the number instead',
    label: 'Number under the bars',
    invalid: 'That isn’t a valid barcode. Check all 8, 12 or 13 digits.',
    confirm: 'Look up',
  },
  unknown: {
    title: 'We don’t know this barcode yet',
    message: 'Choose the paint for {{barcode}} once, and Tinlet remembers it.',
    link: 'Choose the paint',
  },
  shared: { title: 'Which one is it?', detail: 'They share this barcode' },
  wrongPaint: 'Wrong paint?',
  scanned_one: '{{count, number}} paint scanned',
  scanned_other: '{{count, number}} paints scanned',
  outcome: {
    added: 'Added',
    restocked: 'Restocked',
    alreadyOwned: 'Already in your stash',
    removed: 'Removed',
  },
  verdict: {
    owned: 'You have this one',
    low: 'Yours is running low',
    notOwned: 'Not in your stash',
  },
  ownedQuantity: '{{quantity, number}} in your stash',
  onToBuy: 'On your To-buy list',
  dismiss: 'Dismiss {{barcode}}',
  location: 'Next pots go to',
};
