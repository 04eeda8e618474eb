export const equivalents = {
  title: 'Equivalents',
  reason: {
    sameMaker: 'Same color in another range',
    chart: 'Listed by {{brand}}',
    sameColor: 'Both are {{color}}',
    sameVarnish: 'Varnish of the same finish',
    sameName: 'Same name, close color',
    sameNameOnly: 'Same name',
    commonMatch: 'Both match {{paint}}',
    similarColor: 'Similar color only',
  },
  version: {
    acrylic: 'Its acrylic version',
    enamel: 'Its enamel version',
    lacquer: 'Its lacquer version',
    spray: 'Its spray version',
  },
  differences: 'but {{attributes}}',
  owned_one: 'You own {{count, number}} equivalent',
  owned_other: 'You own {{count, number}} equivalents',
  ownedSimilar: 'Similar in your stash',
  noneOwned: 'Nothing in your stash can replace it.',
  seeAll: 'See all',
  section: {
    stash: 'In your stash',
    preferred: 'Your ranges',
    other: 'Other ranges',
  },
  nothingCloseFrom: 'Nothing close from {{names}}.',
  empty: {
    title: 'No good equivalent',
    message:
      'No chart, standard, name or color links this paint to another one that does the same job.',
  },
  ranges: {
    change: 'Change',
    choose: 'Choose',
    hint: 'Choose the ranges you like to buy, and they come first.',
    search: 'Search ranges',
    noResults: 'No range has that name',
  },
  adjustedColor: {
    title: 'Color adjusted',
    message:
      'The maker’s screen swatch is far from this color as others show it, so Tinlet uses a corrected one.',
    maker: 'Maker’s swatch',
    adjusted: 'Adjusted',
  },
};
