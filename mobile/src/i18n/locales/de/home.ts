export const home = {
  searchPlaceholder: 'Habe ich …?',
  addMenu: {
    title: 'Hinzufügen',
    searchPaints: 'Farben aus dem Katalog',
    scanPaints: 'Farben per Barcode',
    importPaints: 'Liste importieren',
    customPaint: 'Eigene Farbe',
    model: 'Neues Modell',
  },
  tools: {
    colorMap: 'Farbkarte',
    schemes: 'Schemata',
    mix: 'Mischen',
    photoColor: 'Foto',
    scale: 'Maßstab',
  },
  favoritePaints: 'Lieblingsfarben',
  favoriteTypes: 'Lieblingsserien',
  ownedOfType: '{{brand}} · {{ownedCount, number}} von {{totalCount, number}} im Bestand',
  noFavorites: {
    title: 'Noch keine Favoriten',
    message: 'Tippe bei einer Farbe oder Farbserie auf den Stern, um sie hier abzulegen.',
  },
};
