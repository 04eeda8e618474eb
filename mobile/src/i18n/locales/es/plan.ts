export const plan = {
  part: 'Parte',
  technique: 'Técnica',
  techniques: {
    prime: 'Imprimación',
    airbrush: 'Aerógrafo',
    brush: 'Pincel',
    spray: 'Espray',
    wash: 'Lavado',
    drybrush: 'Pincel seco',
    varnish: 'Barniz',
  },
};
