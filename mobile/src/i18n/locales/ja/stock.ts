export const stock = {
  title: '在庫',
  quantity: '数量',
  increase: '{{name}}を1つ増やす',
  decrease: '{{name}}を1つ減らす',
  runningLow: '残りわずか',
  restock: '買い物リストに追加',
  restockHint: '買い足しを忘れないように',
  onToBuy: '買い足し分は買い物リストにあります',
  location: '保管場所',
  noLocation: '未設定',
  locationQuestion: 'どこに保管していますか？',
  locationPlaceholder: '一番上の引き出し',
};
