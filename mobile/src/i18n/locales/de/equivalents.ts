export const equivalents = {
  title: 'Ersatz',
  reason: {
    sameMaker: 'Gleicher Farbton, andere Serie',
    chart: 'Laut Tabelle von {{brand}}',
    sameColor: 'Beide sind {{color}}',
    sameVarnish: 'Klarlack mit gleichem Glanzgrad',
    sameName: 'Gleicher Name, naher Farbton',
    sameNameOnly: 'Gleicher Name',
    commonMatch: 'Beide entsprechen {{paint}}',
    similarColor: 'Nur ähnlicher Farbton',
  },
  version: {
    acrylic: 'Die Acryl-Version',
    enamel: 'Die Email-Version',
    lacquer: 'Die Lack-Version',
    spray: 'Die Spray-Version',
  },
  differences: 'aber {{attributes}}',
  owned_one: 'Du hast {{count, number}} Entsprechung',
  owned_other: 'Du hast {{count, number}} Entsprechungen',
  ownedSimilar: 'Ähnlich in deinem Bestand',
  noneOwned: 'Nichts in deinem Bestand kann sie ersetzen.',
  seeAll: 'Alle',
  section: {
    stash: 'In deinem Bestand',
    preferred: 'Deine Farbserien',
    other: 'Andere Farbserien',
  },
  nothingCloseFrom: 'Nichts Passendes von {{names}}.',
  empty: {
    title: 'Keine gute Entsprechung',
    message:
      'Keine Tabelle, Norm, Bezeichnung und kein Farbton verbindet diese Farbe mit einer anderen für denselben Zweck.',
  },
  ranges: {
    change: 'Ändern',
    choose: 'Wählen',
    hint: 'Wähle die Serien, die du gern kaufst. Sie stehen dann oben.',
    search: 'Farbserien suchen',
    noResults: 'Keine Farbserie heißt so',
  },
  adjustedColor: {
    title: 'Farbton angepasst',
    message:
      'Das Bildschirmmuster des Herstellers weicht stark von anderen Darstellungen dieses Farbtons ab. Tinlet verwendet ein korrigiertes.',
    maker: 'Herstellermuster',
    adjusted: 'Angepasst',
  },
};
