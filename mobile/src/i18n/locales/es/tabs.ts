export const tabs = {
  Home: 'Inicio',
  Catalog: 'Catálogo',
  Lists: 'Listas',
  Models: 'Maquetas',
  Settings: 'Ajustes',
};
