export const conflicts = {
  skippedTitle: 'Suppression de « {{name}} » annulée',
  skippedMessage:
    'Cet élément a été modifié entre-temps sur un autre appareil. Vous pouvez le supprimer à nouveau.',
  replacedTitle: 'Deux appareils ont modifié « {{name}} »',
  replacedMessage:
    '{{field}} : votre modification a remplacé « {{value}} », saisi sur l’autre appareil.',
  codeLabel: 'Référence',
  dismiss: 'Compris',
  announcement: 'Un autre appareil a modifié le même élément. Détails dans Accueil.',
};
