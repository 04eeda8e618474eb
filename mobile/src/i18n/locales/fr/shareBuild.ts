export const shareBuild = {
  title: 'Partager ce montage',
  picture: 'Image',
  text: 'Texte',
  dark: 'Sombre',
  light: 'Clair',
  changePhoto: 'Autre photo',
  noPhoto: 'Sans photo',
  duration_one: 'Terminé en {{count, number}} jour',
  duration_many: 'Terminé en {{count, number}} jours',
  duration_other: 'Terminé en {{count, number}} jours',
  failed: 'Impossible de partager ce montage. Réessayez.',
};
