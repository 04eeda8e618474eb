export const subscription = {
  trialTitle_one: 'Encore {{count}} jour\nd’essai',
  trialTitle_many: 'Encore {{count}} de jours\nd’essai',
  trialTitle_other: 'Encore {{count}} jours\nd’essai',
  expiredTitle: 'Abonnez-vous\npour continuer',
  expiredMessage: 'Votre essai ou votre abonnement a pris fin.',
  renewalCheckTitle: 'Passez en ligne pour confirmer votre abonnement',
  renewalCheckMessage:
    'Tinlet n’a pas pu vérifier votre renouvellement. Passez en ligne un instant pour continuer à modifier. D’ici là, vous pouvez tout consulter, partager et exporter.',
  activeTitle: 'Votre abonnement est actif',
  trialProgress: 'Essai écoulé',
  benefits: {
    stash: 'Tenez votre stock et vos listes à jour',
    builds: 'Suivez vos montages avec photos et journal',
    copy: 'Une copie de secours de chaque fichier',
  },
  periods: {
    year: 'Annuel',
    month: 'Mensuel',
  },
  renewals: {
    year: 'Renouvelé chaque année',
    month: 'Renouvelé chaque mois',
  },
  renewalNote: 'L’abonnement se renouvelle automatiquement jusqu’à sa résiliation dans le store.',
  readOnlyNote:
    'Sans abonnement, vous pouvez toujours consulter, partager et exporter tout ce que vous avez saisi.',
  subscribe: 'S’abonner',
  restore: 'Restaurer les achats',
  productsUnavailableTitle: 'Impossible de charger les prix',
  productsUnavailableMessage: 'Le store n’a pas répondu. Vérifiez votre connexion.',
  terms: 'Conditions',
  privacy: 'Confidentialité',
  thanks: 'Merci pour votre abonnement',
  outcomes: {
    pending:
      'Votre achat est en attente d’approbation. Tinlet se débloquera dès que le store l’aura confirmé.',
    refused:
      'Le store n’a pas pu terminer l’opération. Vérifiez votre compte sur le store et réessayez.',
    nothingToRestore: 'Aucun abonnement actif n’a été trouvé pour ce compte du store.',
    otherAccount:
      'Cet abonnement appartient à un autre compte Tinlet. Connectez-vous avec celui-ci.',
    invalid: 'Le reçu du store n’a pas été accepté. Essayez « Restaurer les achats ».',
    unconfirmed:
      'Votre achat est bien enregistré par le store, mais nous n’avons pas encore pu le confirmer. Nous réessaierons automatiquement.',
  },
};
