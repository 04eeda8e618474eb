export const tabs = {
  Home: 'ホーム',
  Catalog: 'カタログ',
  Lists: 'リスト',
  Models: '模型',
  Settings: '設定',
};
