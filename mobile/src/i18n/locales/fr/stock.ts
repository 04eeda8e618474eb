export const stock = {
  title: 'Votre réserve',
  quantity: 'Quantité',
  increase: 'Augmenter la quantité : {{name}}',
  decrease: 'Diminuer la quantité : {{name}}',
  runningLow: 'Presque vide',
  restock: 'Marquer à acheter',
  restockHint: 'Pour penser à en racheter',
  onToBuy: 'Un nouveau pot est dans « À acheter »',
  location: 'Emplacement',
  noLocation: 'Non défini',
  locationQuestion: 'Où la rangez-vous ?',
  locationPlaceholder: 'Tiroir du haut',
};
