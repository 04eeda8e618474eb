export const scan = {
  title: 'Scanner',
  mode: {
    add: 'Ajouter au stock',
    check: 'Je l’ai déjà ?',
  },
  aim: 'Placez le code-barres dans le cadre',
  torch: 'Lampe torche',
  empty: {
    add: {
      title: 'Scannez vos pots à la suite',
      message: 'Chacun va directement dans votre stock.',
    },
    check: {
      title: 'Scannez un pot en rayon',
      message: 'Voyez si vous l’avez, ou une teinte proche, même sans réseau.',
    },
  },
  denied: {
    title: 'Accès à l’appareil photo désactivé',
    message: 'Autorisez-le dans les réglages pour scanner.',
  },
  failed: {
    title: 'L’appareil photo n’a pas démarré',
    message: 'Fermez les autres apps qui l’utilisent.',
  },
  manual: {
    title: 'Saisir le code-barres',
    open: 'Saisir le numéro',
    label: 'Numéro sous les barres',
    invalid: 'Ce code-barres n’est pas valide. Vérifiez les 8, 12 ou 13 chiffres.',
    confirm: 'Rechercher',
  },
  unknown: {
    title: 'Ce code-barres nous est encore inconnu',
    message: 'Choisissez une fois la peinture pour {{barcode}}, et Tinlet s’en souviendra.',
    link: 'Choisir la peinture',
  },
  shared: {
    title: 'Laquelle est-ce ?',
    detail: 'Même code-barres',
  },
  wrongPaint: 'Mauvaise peinture ?',
  scanned_one: '{{count, number}} peinture scannée',
  scanned_many: '{{count, number}} de peintures scannées',
  scanned_other: '{{count, number}} peintures scannées',
  outcome: {
    added: 'Ajoutée',
    restocked: 'Réapprovisionnée',
    alreadyOwned: 'Déjà en stock',
    removed: 'Retirée',
  },
  verdict: {
    owned: 'Vous l’avez déjà',
    low: 'La vôtre est presque vide',
    notOwned: 'Pas dans votre stock',
  },
  ownedQuantity: '{{quantity, number}} en stock',
  onToBuy: 'Dans votre liste « À acheter »',
  dismiss: 'Ignorer {{barcode}}',
  location: 'Ranger les suivants dans',
};
