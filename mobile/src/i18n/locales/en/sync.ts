export const sync = {
  editInvalid: 'That change couldn’t be saved. Check what you entered and try again.',
  editNotStored: 'That change couldn’t be saved. Free up space on this phone and try again.',
};
