export const conflicts = {
  skippedTitle: '「{{name}}」は削除されませんでした',
  skippedMessage: '別の端末で変更されていたためです。不要な場合はもう一度削除してください。',
  replacedTitle: '「{{name}}」が2台の端末で変更されました',
  replacedMessage: '{{field}}：別の端末の「{{value}}」を、この端末の変更で置き換えました。',
  codeLabel: '品番',
  dismiss: 'OK',
  announcement: '同じ項目が別の端末でも変更されました。詳しくはホームをご覧ください。',
};
