export const home = {
  addMenu: {
    searchPaints: 'Farben aus dem Katalog',
    scanPaints: 'Farben per Barcode',
    customPaint: 'Eigene Farbe',
  },
  tools: {
    colorMap: 'Farbkarte',
    schemes: 'Schema',
    mix: 'Mischen',
    photoColor: 'Foto',
    scale: 'Maßstab',
  },
  favoriteTypes: 'Lieblingsserien',
  ownedOfType: '{{brand}} · {{ownedCount, number}} von {{totalCount, number}} im Bestand',
  noFavorites: {
    title: 'Noch keine Favoriten',
    message: 'Tippe bei einer Farbe oder Farbserie auf den Stern, um sie hier abzulegen.',
  },
};
