export const tabs = {
  Home: 'Start',
  Catalog: 'Katalog',
  Lists: 'Listen',
  Models: 'Modelle',
  Settings: 'Einstellungen',
};
