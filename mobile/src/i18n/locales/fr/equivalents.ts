export const equivalents = {
  title: 'Équivalents',
  reason: {
    sameMaker: 'Même teinte, autre gamme',
    chart: 'Selon le tableau {{brand}}',
    sameColor: 'Toutes deux {{color}}',
    sameVarnish: 'Vernis de même finition',
    sameName: 'Même nom, teinte proche',
    sameNameOnly: 'Même nom',
    commonMatch: 'Toutes deux équivalent à {{paint}}',
    similarColor: 'Teinte proche seulement',
  },
  version: {
    acrylic: 'Sa version acrylique',
    enamel: 'Sa version émail',
    lacquer: 'Sa version laque',
    spray: 'Sa version en bombe',
  },
  differences: 'mais {{attributes}}',
  owned_one: 'Vous avez {{count, number}} équivalent',
  owned_many: 'Vous avez {{count, number}} d’équivalents',
  owned_other: 'Vous avez {{count, number}} équivalents',
  ownedSimilar: 'Proche dans votre stock',
  noneOwned: 'Rien dans votre stock ne peut la remplacer.',
  seeAll: 'Tout voir',
  section: {
    stash: 'Dans votre stock',
    preferred: 'Vos gammes',
    other: 'Autres gammes',
  },
  nothingCloseFrom: 'Rien de proche chez {{names}}.',
  empty: {
    title: 'Aucun bon équivalent',
    message:
      'Aucun tableau, norme, nom ou teinte ne relie cette peinture à une autre de même usage.',
  },
  ranges: {
    change: 'Modifier',
    choose: 'Choisir',
    hint: 'Choisissez les gammes que vous achetez : elles passeront en premier.',
    search: 'Rechercher une gamme',
    noResults: 'Aucune gamme de ce nom',
  },
  adjustedColor: {
    title: 'Teinte ajustée',
    message:
      'L’échantillon à l’écran du fabricant s’écarte nettement des autres sources. Tinlet utilise une teinte corrigée.',
    maker: 'Échantillon du fabricant',
    adjusted: 'Ajustée',
  },
};
