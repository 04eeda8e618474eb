export const home = {
  addMenu: {
    searchPaints: 'Pinturas del catálogo',
    scanPaints: 'Pinturas por código de barras',
    customPaint: 'Una pintura propia',
  },
  tools: {
    colorMap: 'Mapa',
    schemes: 'Esquema',
    mix: 'Mezclar',
    photoColor: 'Foto',
    scale: 'Escala',
  },
  favoriteTypes: 'Gamas favoritas',
  ownedOfType: '{{brand}} · tienes {{ownedCount, number}} de {{totalCount, number}}',
  noFavorites: {
    title: 'Aún no hay favoritas',
    message: 'Toca la estrella de una pintura o una gama para tenerla aquí.',
  },
};
