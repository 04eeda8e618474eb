export const backups = {
  title: 'バックアップ',
  introductionTitle: '自動でバックアップ',
  introduction:
    '1時間ごとのバックアップは1日間、毎日のバックアップは30日間保存されます。インポート、復元、一括削除の前にも保存されます。',
  onDevice: 'この端末',
  online: 'オンライン',
  kinds: {
    hourly: '1時間ごとのバックアップ',
    daily: '毎日のバックアップ',
    beforeImport: 'インポート前に保存',
    beforeRemoval: '削除前に保存',
    beforeRestore: '復元前に保存',
    serverRollback: 'オンラインのコピーから失われた変更を含みます',
  },
  emptyTitle: 'バックアップはまだありません',
  emptyMessage:
    'コレクションは随時オンラインに保存されています。変更を重ねると、以前の状態がここに表示されます。',
  listFailedTitle: 'バックアップを読み込めませんでした',
  contents: {
    stash: '手持ち',
    toBuy: '買い物リスト',
    supplies: '用品',
    lists: 'リスト',
    customPaints: 'カスタム塗料',
    models: '模型',
    notes: 'メモ',
    diaryEntries: '製作日記',
    todoItems: 'やること',
    attachments: '写真とファイル',
  },
  comparedCount: '{{backupCount, number}}（現在{{currentCount, number}}）',
  addedCount: '{{itemCount, number}}件追加',
  changedCount: '{{itemCount, number}}件変更',
  removedCount: '{{itemCount, number}}件削除',
  restoreExplanation:
    '復元すると、すべての端末のコレクションが置き換わります。現在の内容は先にバックアップされます。',
  restore: 'このバックアップを復元',
  restored: 'バックアップを復元しました',
  deleteCopy: 'このコピーを削除',
  deleteCopyTitle: 'このコピーを削除しますか？',
  deleteCopyMessage: 'このコピーにしかない変更とファイルは完全に失われます。',
  problems: {
    newerFormat:
      '新しいバージョンで作成されたバックアップです。復元するにはTinletをアップデートしてください。',
    unreadable: 'このバックアップは破損しているため復元できません。別のものを選んでください。',
    failed: 'バックアップを読み込めませんでした。接続を確認してください。',
  },
};
