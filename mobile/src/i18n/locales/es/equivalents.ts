export const equivalents = {
  title: 'Equivalentes',
  reason: {
    sameMaker: 'Mismo color, otra gama',
    chart: 'Según la tabla de {{brand}}',
    sameColor: 'Ambas son {{color}}',
    sameVarnish: 'Barniz del mismo acabado',
    sameName: 'Mismo nombre, color cercano',
    sameNameOnly: 'Mismo nombre',
    commonMatch: 'Ambas equivalen a {{paint}}',
    similarColor: 'Solo color parecido',
  },
  version: {
    acrylic: 'Su versión acrílica',
    enamel: 'Su versión en esmalte',
    lacquer: 'Su versión en laca',
    spray: 'Su versión en espray',
  },
  differences: 'pero {{attributes}}',
  owned_one: 'Tienes {{count, number}} equivalente',
  owned_many: 'Tienes {{count, number}} de equivalentes',
  owned_other: 'Tienes {{count, number}} equivalentes',
  ownedSimilar: 'Parecido en tu inventario',
  noneOwned: 'Nada de tu inventario puede sustituirla.',
  seeAll: 'Ver todo',
  section: {
    stash: 'En tu inventario',
    preferred: 'Tus gamas',
    other: 'Otras gamas',
  },
  nothingCloseFrom: 'Nada parecido en {{names}}.',
  empty: {
    title: 'Ningún buen equivalente',
    message:
      'Ninguna tabla, estándar, nombre o color relaciona esta pintura con otra del mismo uso.',
  },
  ranges: {
    change: 'Cambiar',
    choose: 'Elegir',
    hint: 'Elige las gamas que sueles comprar y saldrán primero.',
    search: 'Buscar gamas',
    noResults: 'Ninguna gama se llama así',
  },
  adjustedColor: {
    title: 'Color ajustado',
    message:
      'La muestra en pantalla del fabricante se aleja mucho de otras fuentes, así que Tinlet usa una corregida.',
    maker: 'Muestra del fabricante',
    adjusted: 'Ajustado',
  },
};
