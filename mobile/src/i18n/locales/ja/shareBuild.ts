export const shareBuild = {
  title: '作品を共有',
  picture: '画像',
  text: 'テキスト',
  dark: 'ダーク',
  light: 'ライト',
  changePhoto: '写真を変更',
  noPhoto: '写真なし',
  duration_other: '{{count, number}}日で完成',
  failed: '共有できませんでした。もう一度お試しください。',
};
