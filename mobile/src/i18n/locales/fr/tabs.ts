export const tabs = {
  Home: 'Accueil',
  Catalog: 'Catalogue',
  Lists: 'Listes',
  Models: 'Maquettes',
  Settings: 'Réglages',
};
