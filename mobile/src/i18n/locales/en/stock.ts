export const stock = {
  title: 'Your stock',
  quantity: 'Quantity',
  increase: 'One more {{name}}',
  decrease: 'One fewer {{name}}',
  runningLow: 'Running low',
  restock: 'Add to To-buy',
  restockHint: 'So that you remember a fresh one',
  onToBuy: 'A fresh one is on To-buy',
  location: 'Location',
  noLocation: 'Not set',
  locationQuestion: 'Where do you keep it?',
  locationPlaceholder: 'Top drawer',
};
