export const plan = {
  part: 'Partie',
  technique: 'Technique',
  techniques: {
    prime: 'Apprêt',
    airbrush: 'Aérographe',
    brush: 'Pinceau',
    spray: 'Bombe',
    wash: 'Jus',
    drybrush: 'Brossage à sec',
    varnish: 'Vernis',
  },
};
