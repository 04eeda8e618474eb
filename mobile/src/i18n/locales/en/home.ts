export const home = {
  searchPlaceholder: 'Do I have…?',
  addMenu: {
    title: 'Add',
    searchPaints: 'Paints from the catalog',
    scanPaints: 'Paints by barcode',
    importPaints: 'Import a list',
    customPaint: 'A paint of your own',
    model: 'New model',
  },
  tools: {
    colorMap: 'Color map',
    schemes: 'Schemes',
    mix: 'Mix',
    photoColor: 'Photo',
    scale: 'Scale',
  },
  favoritePaints: 'Favorite paints',
  favoriteTypes: 'Favorite paint types',
  ownedOfType: '{{brand}} · {{ownedCount, number}} of {{totalCount, number}} owned',
  noFavorites: {
    title: 'No favorites yet',
    message: 'Tap the star on a paint or a paint type to keep it here.',
  },
};
