export const home = {
  addMenu: {
    searchPaints: 'Paints from the catalog',
    scanPaints: 'Paints by barcode',
    customPaint: 'A paint of your own',
  },
  tools: {
    colorMap: 'Color map',
    schemes: 'Schemes',
    mix: 'Mix',
    photoColor: 'Photo',
    scale: 'Scale',
  },
  favoriteTypes: 'Favorite paint types',
  ownedOfType: '{{brand}} · {{ownedCount, number}} of {{totalCount, number}} owned',
  noFavorites: {
    title: 'No favorites yet',
    message: 'Tap the star on a paint or a paint type to keep it here.',
  },
};
