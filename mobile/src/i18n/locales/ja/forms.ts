export const forms = {
  required: 'この項目を入力してください。',
  tooLong: '{{maxLength, number}}文字以内で入力してください。',
  nameTaken: 'この名前はすでに使われています。別の名前を入力してください。',
  chooseDate: '日付を選ぶ',
  clearDate: 'クリア',
  discardTitle: '変更を破棄しますか？',
  discardMessage: '変更はまだ保存されていません。',
  discard: '破棄',
  keepEditing: '編集を続ける',
};
