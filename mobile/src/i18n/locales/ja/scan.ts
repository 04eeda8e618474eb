export const scan = {
  title: 'スキャン',
  mode: {
    add: '手持ちに追加',
    check: '持ってる？',
  },
  aim: 'バーコードを枠内に合わせてください',
  torch: 'ライト',
  empty: {
    add: {
      title: '塗料を続けてスキャン',
      message: '読み取るたびに手持ちに追加されます。',
    },
    check: {
      title: '店頭の塗料をスキャン',
      message: '同じ塗料や近い色を持っているか、圏外でも確認できます。',
    },
  },
  denied: {
    title: 'カメラへのアクセスがオフです',
    message: 'スキャンするには設定で許可してください。',
  },
  failed: {
    title: 'カメラを起動できませんでした',
    message: 'カメラを使用中のほかのアプリを閉じてください。',
  },
  manual: {
    title: 'バーコードを入力',
    open: '番号を手入力',
    label: 'バーの下の数字',
    invalid: '有効なバーコードではありません。8桁、12桁、または13桁の数字を確認してください。',
    confirm: '検索',
  },
  unknown: {
    title: 'このバーコードは未登録です',
    message: '{{barcode}}の塗料を一度選ぶと、Tinletが記憶します。',
    link: '塗料を選ぶ',
  },
  shared: {
    title: 'どの塗料ですか？',
    detail: 'バーコードが共通です',
  },
  wrongPaint: '違う塗料ですか？',
  scanned_other: '{{count, number}}色をスキャン済み',
  outcome: {
    added: '追加しました',
    restocked: '補充しました',
    alreadyOwned: 'すでに手持ちにあります',
    removed: '外しました',
  },
  verdict: {
    owned: '持っています',
    low: '手持ちは残りわずかです',
    notOwned: '手持ちにありません',
  },
  ownedQuantity: '手持ちに{{quantity, number}}本',
  onToBuy: '買い物リストにあります',
  dismiss: '{{barcode}}を閉じる',
  location: '次の塗料の保管場所',
};
