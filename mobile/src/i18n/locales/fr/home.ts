export const home = {
  searchPlaceholder: 'Est-ce que j’ai… ?',
  addMenu: {
    title: 'Ajouter',
    searchPaints: 'Peintures du catalogue',
    scanPaints: 'Peintures par code-barres',
    importPaints: 'Importer une liste',
    customPaint: 'Peinture perso',
    model: 'Nouvelle maquette',
  },
  tools: {
    colorMap: 'Carte',
    schemes: 'Harmonies',
    mix: 'Mélange',
    photoColor: 'Photo',
    scale: 'Échelle',
  },
  favoritePaints: 'Peintures favorites',
  favoriteTypes: 'Gammes favorites',
  ownedOfType: '{{brand}} · {{ownedCount, number}} sur {{totalCount, number}} en stock',
  noFavorites: {
    title: 'Aucun favori',
    message: 'Touchez l’étoile d’une peinture ou d’une gamme pour la garder ici.',
  },
};
