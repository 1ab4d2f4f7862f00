import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  sections: { app: 'Este móvil', account: 'Cuenta', help: 'Ayuda' },
  email: 'Has entrado como',
  plan: { free: 'Plan gratuito', paid: 'Plan ilimitado' },
  theme: { title: 'Tema', system: 'Automático', light: 'Claro', dark: 'Oscuro' },
  language: { title: 'Idioma', system: 'Automático', es: 'Español', en: 'English' },
  contact: {
    title: 'Contacto',
    noMailApp: 'Este móvil no tiene app de correo. Escribe a {{email}}.',
  },
  pendingUploads_one: 'Hay {{count}} cambio sin subir',
  pendingUploads_other: 'Hay {{count}} cambios sin subir',
  uploadNow: 'Subir ahora',
  signOut: {
    title: 'Cerrar sesión',
    question: '¿Cerrar la sesión en este móvil?',
    message: 'Para volver a entrar necesitarás cobertura.',
    pendingMessage:
      'No se subirá nada hasta que vuelvas a entrar en este móvil como {{email}}. Mientras tanto, el QR de los documentos pendientes no funcionará.',
    confirmPending: 'Cerrar de todos modos',
    failed: 'No se ha podido cerrar la sesión. Vuelve a intentarlo.',
  },
  signOutOthers: {
    title: 'Cerrar sesión en los demás móviles',
    question: '¿Cerrar la sesión en los demás móviles?',
    message:
      'No subirán nada hasta que alguien vuelva a entrar en ellos. Si has perdido un móvil, quita también su llave de acceso.',
    done: 'Sesión cerrada en los demás móviles',
  },
  passkeys: {
    title: 'Llaves de acceso',
    message:
      'Entra con la huella, la cara o el PIN del móvil, sin esperar ningún código. El código por correo sigue funcionando.',
    emptyTitle: 'Aún no tienes llaves de acceso',
    added: 'Añadida el {{date}}',
    lastUsed: 'Usada por última vez el {{date}}',
    neverUsed: 'Todavía sin usar',
    add: 'Añadir llave de acceso',
    addedToast: 'Llave de acceso añadida',
    refused: 'No se ha podido añadir la llave',
    refusedMessage:
      'Puede que este móvil ya tenga una para tu cuenta o que le falte el bloqueo de pantalla.',
    unsupported: 'Este móvil no puede crear llaves de acceso',
    remove: 'Quitar',
    removeLabel: 'Quitar la llave añadida el {{date}}',
    removeQuestion: '¿Quitar esta llave de acceso?',
    removeMessage: 'Ya no servirá para entrar. Puedes seguir usando el código por correo.',
  },
  export: {
    title: 'Exportar documentos',
    message:
      'Un archivo ZIP con todos los PDF y una hoja de cálculo de los envíos, para la gestoría o para una inspección.',
    period: 'Periodo',
    presets: {
      thisMonth: 'Este mes',
      lastMonth: 'Mes pasado',
      lastQuarter: 'Trimestre pasado',
      thisYear: 'Este año',
      lastYear: 'Año pasado',
      all: 'Todo',
    },
    from: 'Emitidos desde',
    to: 'Hasta',
    reversedRange: 'No puede ser anterior a la primera fecha',
    shipmentCount_one: '{{count}} envío en estas fechas',
    shipmentCount_other: '{{count}} envíos en estas fechas',
    noShipments: 'No se emitió ningún envío en estas fechas',
    pendingMessage: 'Solo se exporta lo que ya está subido.',
    submit: 'Exportar',
    preparing: 'Preparando el archivo…',
    progress: '{{size}} MB descargados',
    failed: 'La exportación no ha terminado',
    failedMessage: 'Comprueba la cobertura y el espacio libre del móvil, y vuelve a intentarlo.',
  },
  deleteAccount: {
    title: 'Eliminar cuenta',
    message:
      'No se puede deshacer. Si vuelves a darte de alta con el mismo correo, empezarás de cero.',
    deleted: {
      title: 'Qué se elimina',
      subtitle:
        'Tu correo, las llaves de acceso, la flota, los borradores y todo lo que hay en este móvil.',
    },
    kept: {
      title: 'Qué hay que guardar por ley',
      subtitle:
        'Los documentos emitidos, durante un año. Sus QR siguen funcionando, pero ya no los verás en la app.',
    },
    exportFirst: 'Exportar antes mis documentos',
    pendingMessage:
      'Se perderá lo que no esté subido, y el QR de esos documentos no funcionará nunca.',
    paidPlan: 'Eliminar la cuenta no da de baja tu suscripción',
    paidPlanMessage: 'Dala de baja en la tienda del móvil o con quien te la factura.',
    sendCode: 'Enviarme un código',
    codeSent: 'Para confirmar, escribe el código que hemos enviado a {{email}}.',
    submit: 'Eliminar para siempre',
    done: 'Tu cuenta se ha eliminado',
    notErased:
      'Tu cuenta se ha eliminado. Desinstala la app para borrar lo que queda en este móvil.',
  },
  about: {
    title: 'Acerca de',
    message:
      'Arriero emite el documento de control (DeCA), la carta de porte y el CMR desde tu móvil.',
    version: 'Versión',
    adrEdition: 'Tabla de mercancías peligrosas',
    adrFull: 'ADR {{edition}}, completa',
    adrBundled: 'ADR {{edition}}, materias más habituales',
    adrNotice:
      'El ADR se revisa cada dos años. Pide a tu consejero de seguridad que revise tus cartas de porte de mercancías peligrosas.',
    creditsTitle: 'Origen de los datos',
    creditsNotice: 'Las fuentes que están cargadas dependen del servidor que uses.',
    credits: {
      adr: {
        title: 'Mercancías peligrosas',
        subtitle:
          'Bundesanstalt für Materialforschung und -prüfung (BAM), Datenbank GEFAHRGUT. Licencia dl-de/by-2-0. Datos adaptados y traducidos.',
      },
      postal: { title: 'Códigos postales', subtitle: 'GeoNames. Licencia CC BY 4.0.' },
      stops: {
        title: 'Paradas',
        subtitle:
          '© Colaboradores de OpenStreetMap, licencia ODbL, y ficheros DATEX II de las autoridades de carreteras.',
      },
      map: { title: 'Mapa', subtitle: '© Mapbox, © colaboradores de OpenStreetMap.' },
      font: { title: 'Tipografía', subtitle: 'Inter, de Rasmus Andersson. SIL Open Font License.' },
    },
  },
};
