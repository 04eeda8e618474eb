export const subscription = {
  trialTitle_other: '無料体験は\n残り{{count}}日です',
  expiredTitle: '編集を続けるには\n登録が必要です',
  expiredMessage: '無料体験または登録期間が終了しました。',
  renewalCheckTitle: '接続して登録状況を確認してください',
  renewalCheckMessage:
    '更新をまだ確認できていません。編集を続けるには、一度オンラインにしてください。それまでも閲覧、共有、エクスポートはできます。',
  activeTitle: '登録済みです',
  trialProgress: '無料体験の経過',
  benefits: {
    stash: '手持ちとリストをいつも最新に',
    builds: '写真と日記で製作を管理',
    copy: 'すべてのファイルに予備コピー',
  },
  periods: {
    year: '年額',
    month: '月額',
  },
  renewals: {
    year: '1年ごとに自動更新',
    month: '1か月ごとに自動更新',
  },
  renewalNote: 'サブスクリプションは、ストアで解約するまで自動的に更新されます。',
  readOnlyNote: '登録しなくても、入力した内容の閲覧、共有、エクスポートはできます。',
  subscribe: '登録する',
  restore: '購入を復元',
  productsUnavailableTitle: '価格を読み込めませんでした',
  productsUnavailableMessage: 'ストアが応答しません。接続を確認してください。',
  terms: '利用規約',
  privacy: 'プライバシー',
  thanks: 'ご登録ありがとうございます',
  outcomes: {
    pending: '購入は承認待ちです。ストアで確認され次第、すべての機能を使えます。',
    refused:
      'ストアで処理を完了できませんでした。ストアのアカウントを確認して、もう一度お試しください。',
    nothingToRestore: 'このストアのアカウントに有効なサブスクリプションはありません。',
    otherAccount:
      'このサブスクリプションは別のTinletアカウントのものです。そのアカウントでサインインしてください。',
    invalid: 'ストアのレシートを確認できませんでした。「購入を復元」をお試しください。',
    unconfirmed: '購入はストアに記録されていますが、まだ確認できていません。自動的に再確認します。',
  },
};
