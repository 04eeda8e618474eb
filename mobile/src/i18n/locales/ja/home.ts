export const home = {
  addMenu: {
    searchPaints: 'カタログから塗料を追加',
    scanPaints: 'バーコードで塗料を追加',
    customPaint: 'カスタム塗料',
  },
  tools: {
    colorMap: '色マップ',
    schemes: '配色',
    mix: '調色',
    photoColor: '写真',
    scale: 'スケール',
  },
  favoriteTypes: 'お気に入りのシリーズ',
  ownedOfType: '{{brand}} · {{totalCount, number}}色中{{ownedCount, number}}色を所持',
  noFavorites: {
    title: 'お気に入りはまだありません',
    message: '塗料やシリーズの星をタップすると、ここに表示されます。',
  },
};
