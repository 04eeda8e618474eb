export const home = {
  addMenu: {
    searchPaints: 'Peintures du catalogue',
    scanPaints: 'Peintures par code-barres',
    customPaint: 'Peinture perso',
  },
  tools: {
    colorMap: 'Carte',
    schemes: 'Harmonie',
    mix: 'Mélange',
    photoColor: 'Photo',
    scale: 'Échelle',
  },
  favoriteTypes: 'Gammes favorites',
  ownedOfType: '{{brand}} · {{ownedCount, number}} sur {{totalCount, number}} en stock',
  noFavorites: {
    title: 'Aucun favori',
    message: 'Touchez l’étoile d’une peinture ou d’une gamme pour la garder ici.',
  },
};
