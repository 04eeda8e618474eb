export const home = {
  searchPlaceholder: '¿Tengo…?',
  addMenu: {
    title: 'Añadir',
    searchPaints: 'Pinturas del catálogo',
    scanPaints: 'Pinturas por código de barras',
    importPaints: 'Importar una lista',
    customPaint: 'Una pintura propia',
    model: 'Nueva maqueta',
  },
  tools: {
    colorMap: 'Mapa',
    schemes: 'Esquemas',
    mix: 'Mezclar',
    photoColor: 'Foto',
    scale: 'Escala',
  },
  favoritePaints: 'Pinturas favoritas',
  favoriteTypes: 'Gamas favoritas',
  ownedOfType: '{{brand}} · tienes {{ownedCount, number}} de {{totalCount, number}}',
  noFavorites: {
    title: 'Aún no hay favoritas',
    message: 'Toca la estrella de una pintura o una gama para tenerla aquí.',
  },
};
