export const subscription = {
  trialTitle_one: 'Te queda {{count}} día\nde prueba',
  trialTitle_many: 'Te quedan {{count}} de días\nde prueba',
  trialTitle_other: 'Te quedan {{count}} días\nde prueba',
  expiredTitle: 'Suscríbete para\nseguir editando',
  expiredMessage: 'Tu prueba o tu suscripción ha terminado.',
  renewalCheckTitle: 'Conéctate para confirmar tu suscripción',
  renewalCheckMessage:
    'Tinlet no ha podido comprobar tu renovación. Conéctate un momento para seguir editando. Mientras tanto puedes leer, compartir y exportar todo.',
  activeTitle: 'Tu suscripción está activa',
  trialProgress: 'Prueba consumida',
  benefits: {
    stash: 'Mantén al día tu inventario y tus listas',
    builds: 'Planifica montajes con fotos y diario',
    copy: 'Una copia de respaldo de cada archivo',
  },
  periods: {
    year: 'Anual',
    month: 'Mensual',
  },
  renewals: {
    year: 'Se renueva cada año',
    month: 'Se renueva cada mes',
  },
  renewalNote:
    'La suscripción se renueva automáticamente hasta que la canceles en la tienda de apps.',
  readOnlyNote:
    'Sin suscripción puedes seguir viendo, compartiendo y exportando todo lo que anotaste.',
  subscribe: 'Suscribirse',
  restore: 'Restaurar compras',
  productsUnavailableTitle: 'No se pudieron cargar los precios',
  productsUnavailableMessage: 'La tienda no ha respondido. Comprueba tu conexión.',
  terms: 'Condiciones',
  privacy: 'Privacidad',
  thanks: 'Gracias por suscribirte',
  outcomes: {
    pending:
      'Tu compra está pendiente de aprobación. Tinlet se desbloqueará en cuanto la tienda la confirme.',
    refused:
      'La tienda no pudo completar la operación. Revisa tu cuenta de la tienda y vuelve a intentarlo.',
    nothingToRestore: 'No se encontró ninguna suscripción activa en esta cuenta de la tienda.',
    otherAccount: 'Esta suscripción es de otra cuenta de Tinlet. Inicia sesión con ella.',
    invalid: 'No se pudo aceptar el recibo de la tienda. Prueba con Restaurar compras.',
    unconfirmed:
      'Tu compra está a salvo en la tienda, pero aún no hemos podido confirmarla. Lo volveremos a intentar automáticamente.',
  },
};
