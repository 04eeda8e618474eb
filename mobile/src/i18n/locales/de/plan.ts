export const plan = {
  part: 'Baugruppe',
  technique: 'Technik',
  techniques: {
    prime: 'Grundieren',
    airbrush: 'Airbrush',
    brush: 'Pinsel',
    spray: 'Sprühdose',
    wash: 'Washing',
    drybrush: 'Trockenmalen',
    varnish: 'Klarlack',
  },
};
