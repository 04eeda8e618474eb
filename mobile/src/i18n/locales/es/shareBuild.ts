export const shareBuild = {
  title: 'Compartir este montaje',
  picture: 'Imagen',
  text: 'Texto',
  dark: 'Oscuro',
  light: 'Claro',
  changePhoto: 'Cambiar foto',
  noPhoto: 'Sin foto',
  duration_one: 'Terminado en {{count, number}} día',
  duration_many: 'Terminado en {{count, number}} días',
  duration_other: 'Terminado en {{count, number}} días',
  failed: 'No se pudo compartir este montaje. Inténtalo de nuevo.',
};
