export const stock = {
  title: 'Dein Vorrat',
  quantity: 'Menge',
  increase: 'Menge erhöhen: {{name}}',
  decrease: 'Menge verringern: {{name}}',
  runningLow: 'Fast leer',
  restock: 'Auf die Einkaufsliste',
  restockHint: 'Damit du an Nachschub denkst',
  onToBuy: 'Nachschub steht auf der Einkaufsliste',
  location: 'Lagerort',
  noLocation: 'Keine Angabe',
  locationQuestion: 'Wo bewahrst du sie auf?',
  locationPlaceholder: 'Oberste Schublade',
};
