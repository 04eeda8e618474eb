export const tabs = {
  Home: 'Home',
  Catalog: 'Catalog',
  Lists: 'Lists',
  Models: 'Models',
  Settings: 'Settings',
};
