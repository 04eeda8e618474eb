export const stock = {
  title: 'Tus existencias',
  quantity: 'Cantidad',
  increase: 'Aumentar cantidad: {{name}}',
  decrease: 'Reducir cantidad: {{name}}',
  runningLow: 'Queda poca',
  restock: 'Añadir a «Por comprar»',
  restockHint: 'Para acordarte de reponerla',
  onToBuy: 'Hay otra en «Por comprar»',
  location: 'Ubicación',
  noLocation: 'Sin indicar',
  locationQuestion: '¿Dónde la guardas?',
  locationPlaceholder: 'Cajón de arriba',
};
