export const plan = {
  part: 'Part',
  technique: 'Technique',
  techniques: {
    prime: 'Prime',
    airbrush: 'Airbrush',
    brush: 'Brush',
    spray: 'Spray',
    wash: 'Wash',
    drybrush: 'Drybrush',
    varnish: 'Varnish',
  },
};
