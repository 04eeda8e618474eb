export const shareBuild = {
  title: 'Modell teilen',
  picture: 'Bild',
  text: 'Text',
  dark: 'Dunkel',
  light: 'Hell',
  changePhoto: 'Foto ändern',
  noPhoto: 'Kein Foto',
  duration_one: 'In {{count, number}} Tag gebaut',
  duration_other: 'In {{count, number}} Tagen gebaut',
  failed: 'Das Modell konnte nicht geteilt werden. Versuch es noch einmal.',
};
