export const shareBuild = {
  title: 'Share this build',
  picture: 'Picture',
  text: 'Text',
  dark: 'Dark',
  light: 'Light',
  changePhoto: 'Change photo',
  noPhoto: 'No photo',
  duration_one: 'Finished in {{count, number}} day',
  duration_other: 'Finished in {{count, number}} days',
  failed: 'Couldn’t share this build. Try again.',
};
