import type { paywall as english } from '../en/paywall';

export const paywall: typeof english = {
  title: 'Sigue emitiendo,\nsin límite',
  draftSaved: 'Tu borrador está guardado. Podrás emitirlo en cuanto te suscribas.',
  offer: 'Los {{limit}} primeros envíos son gratis. Después necesitas un plan.',
  benefits: {
    unlimited: {
      title: 'Envíos ilimitados',
      subtitle: 'Documento de control, carta de porte y CMR',
    },
    offline: { title: 'Funciona sin cobertura', subtitle: 'Se sube cuando vuelve la cobertura' },
    storage: {
      title: 'Guardado en la Unión Europea',
      subtitle: 'Lo que ya has emitido sigue siendo tuyo',
    },
  },
  subscribe: 'Suscribirme',
  purchasing: 'Esperando a la tienda…',
  restore: 'Restaurar compra',
  purchased: 'Tu plan ya está activo',
  active: {
    title: 'Tu plan está activo',
    restoredTitle: 'Compra restaurada',
    message: 'Puedes emitir envíos sin límite desde todos tus móviles.',
    until: 'Pagado hasta el {{date}}',
    manage:
      'Si te suscribiste en la tienda del móvil, puedes cambiar el plan o darlo de baja allí.',
    backToDraft: 'Volver al borrador',
  },
  unavailable: {
    title: 'La suscripción no se vende en la app',
    contact: 'Escribe a {{email}} y activaremos el plan en tu cuenta.',
    noContact: 'Pide a quien te da el servicio de Arriero que active el plan en tu cuenta.',
    write: 'Escríbenos',
    subject: 'Plan de Arriero para {{email}}',
    checkPlan: 'Comprobar mi plan',
  },
  failures: {
    refused: {
      title: 'La tienda ha rechazado el pago',
      message: 'Revisa tu forma de pago y vuelve a intentarlo.',
    },
    unreachable: {
      title: 'No hemos podido conectar con la tienda',
      message: 'Comprueba la cobertura y vuelve a intentarlo.',
    },
    notFound: {
      title: 'No hay ninguna compra que restaurar',
      message: 'Comprueba que este móvil usa la cuenta de la tienda con la que te suscribiste.',
    },
    notRecorded: {
      title: 'La compra aún no consta en tu cuenta',
      message: 'No vuelvas a pagar. Comprueba la cobertura y pulsa «Restaurar compra».',
    },
    invalidReceipt: {
      title: 'No hemos podido validar la compra',
      message: 'Si te han cobrado, escribe a la dirección que hay en Ajustes, Acerca de.',
    },
    expired: {
      title: 'Esa suscripción ha terminado',
      message: 'Vuelve a suscribirte para seguir emitiendo.',
    },
    inUse: {
      title: 'Esa compra es de otra cuenta',
      message: 'Entra con el correo con el que te suscribiste.',
    },
    notActive: {
      title: 'Tu plan todavía no está activo',
      message: 'Comprueba que tienes cobertura o prueba más tarde.',
    },
  },
};
