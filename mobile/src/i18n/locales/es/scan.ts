export const scan = {
  title: 'Escanear',
  mode: {
    add: 'Al inventario',
    check: '¿La tengo?',
  },
  aim: 'Coloca el código dentro del marco',
  torch: 'Linterna',
  empty: {
    add: {
      title: 'Escanea un bote tras otro',
      message: 'Cada uno va directo a tu inventario.',
    },
    check: {
      title: 'Escanea un bote en la tienda',
      message: 'Mira si lo tienes, o algo parecido, incluso sin cobertura.',
    },
  },
  denied: {
    title: 'Sin acceso a la cámara',
    message: 'Permítelo en Ajustes para escanear.',
  },
  failed: {
    title: 'La cámara no se ha iniciado',
    message: 'Cierra otras apps que la usen.',
  },
  manual: {
    title: 'Escribir el código',
    open: 'Escribir el número',
    label: 'Número bajo las barras',
    invalid: 'El código no es válido. Comprueba las 8, 12 o 13 cifras.',
    confirm: 'Buscar',
  },
  unknown: {
    title: 'Aún no conocemos este código',
    message: 'Elige una vez la pintura de {{barcode}} y Tinlet la recordará.',
    link: 'Elegir la pintura',
  },
  shared: {
    title: '¿Cuál es?',
    detail: 'Comparten código',
  },
  wrongPaint: '¿No es esta?',
  scanned_one: '{{count, number}} pintura escaneada',
  scanned_many: '{{count, number}} de pinturas escaneadas',
  scanned_other: '{{count, number}} pinturas escaneadas',
  outcome: {
    added: 'Añadida',
    restocked: 'Repuesta',
    alreadyOwned: 'Ya la tienes',
    removed: 'Quitada',
  },
  verdict: {
    owned: 'Ya tienes esta',
    low: 'A la tuya le queda poco',
    notOwned: 'No está en tu inventario',
  },
  ownedQuantity: '{{quantity, number}} en tu inventario',
  onToBuy: 'En tu lista «Por comprar»',
  dismiss: 'Descartar {{barcode}}',
  location: 'Guardar los siguientes en',
};
