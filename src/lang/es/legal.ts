import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  faq: {
    title: 'Preguntas frecuentes',
    sections: [
      {
        heading: '¿Por qué hay dos documentos?',
        text: 'El documento de control (DeCA) es el que se descarga el inspector, así que no lleva firmas, precio ni nombres de conductores. La carta de porte, o el CMR si el viaje es internacional, recoge el contrato y lo lleva todo.',
      },
      {
        heading: '¿Qué enseño en un control?',
        text: 'Abre el envío y muestra el QR para la inspección. El QR del documento de control descarga el PDF directamente. El agente no necesita ninguna app ni cuenta.',
      },
      {
        heading: '¿Puedo emitir sin cobertura?',
        text: 'Sí. Los PDF se generan en el móvil y se suben cuando vuelve la señal. El QR no funciona hasta que están subidos, y la norma no hace excepciones por falta de cobertura, así que búscala antes de salir.',
      },
      {
        heading: 'Me he equivocado. ¿Puedo editar el documento?',
        text: 'Un documento emitido no se modifica. Usa «Corregir»: abre una copia y anula el original cuando emites el nuevo.',
      },
      {
        heading: '¿Y si cambio de tractora o de remolque en ruta?',
        text: 'Registra el cambio en el envío, con su motivo. El QR sigue siendo el mismo, la matrícula anterior sale tachada y nadie tiene que volver a firmar.',
      },
      {
        heading: '¿Qué tipo de firma es?',
        text: 'Una firma electrónica simple: el trazo hecho con el dedo, con el nombre de quien firma y la hora. No usa certificado digital. El documento de control no necesita firma.',
      },
      {
        heading: '¿Qué pasa después de los 10 envíos gratis?',
        text: 'Para emitir más necesitas un plan. Si se te acaban sin cobertura, puedes emitir uno de más. Las entregas, los cambios de vehículo, las anulaciones, compartir y exportar son siempre gratis.',
      },
      {
        heading: '¿Puedo usar varios móviles?',
        text: 'Sí, con el mismo correo. Cada móvil reserva su propio bloque de 50 números para poder emitir sin cobertura; por eso puede haber saltos en la numeración.',
      },
      {
        heading: 'He perdido el móvil. ¿Qué hago?',
        text: 'Entra desde otro y recuperarás todo lo que estaba subido. Después, en Ajustes, quita la llave de acceso del móvil perdido y cierra la sesión en los demás móviles.',
      },
      {
        heading: '¿Cuánto tiempo se guardan los documentos?',
        text: 'Mientras tengas la cuenta. Sus QR y enlaces funcionan durante un año desde el último cambio o desde la entrega prevista, lo que sea posterior.',
      },
    ],
  },
  terms: {
    title: 'Condiciones de uso',
    sections: [
      {
        heading: 'El servicio',
        text: 'Arriero genera documentos de control, cartas de porte y CMR con los datos que introduces, los guarda y los sirve a través de sus códigos QR. Está dirigido a transportistas y empresas de transporte en su actividad profesional. La dirección de contacto del prestador está en Ajustes, Acerca de.',
      },
      {
        heading: 'Tu cuenta',
        text: 'Quien pueda leer tu correo o usar una de tus llaves de acceso puede entrar en tu cuenta. Protege ambas cosas.',
      },
      {
        heading: 'De qué respondes',
        text: 'Respondes de que los datos sean ciertos y de llevar los documentos que exige cada transporte. Un documento emitido sin cobertura no se puede descargar hasta que se sube, y la app te avisa mientras tanto. Arriero no presta asesoramiento jurídico.',
      },
      {
        heading: 'Documentos emitidos',
        text: 'Un documento emitido no se puede editar ni borrar. La entrega, el cambio de vehículo y la anulación añaden una versión, y las anteriores se conservan. Cualquiera que tenga el enlace puede abrir el documento de control y la página de verificación.',
      },
      {
        heading: 'Firmas y CMR',
        text: 'Las firmas son firmas electrónicas simples, trazadas con el dedo. Arriero no comprueba la identidad de quien firma. El CMR es un PDF con el formato habitual; en el extranjero, un cliente o una autoridad pueden seguir pidiéndolo en papel.',
      },
      {
        heading: 'Datos de referencia',
        text: 'La tabla de mercancías peligrosas, los códigos postales y las paradas son ayudas y pueden estar incompletos o desactualizados. Contrasta las mercancías peligrosas con las instrucciones del expedidor y con tu consejero de seguridad. La señalización prevalece sobre cualquier parada que veas en la app.',
      },
      {
        heading: 'Precio',
        text: 'Los 10 primeros envíos emitidos son gratis, incluidos los que anules. Después necesitas un plan, contratado en la tienda del móvil o facturado por el prestador. La suscripción de la tienda se renueva hasta que la des de baja allí. Si el plan termina, conservas tus documentos y puedes seguir exportándolos.',
      },
      {
        heading: 'Baja',
        text: 'Puedes eliminar tu cuenta en Ajustes cuando quieras. Exporta antes tus documentos: la ley te obliga a conservarlos al menos un año.',
      },
    ],
  },
  privacy: {
    title: 'Política de privacidad',
    sections: [
      {
        heading: 'Quién trata los datos',
        text: 'El prestador de Arriero es el responsable de los datos de tu cuenta. Tú eres el responsable de los datos de otras personas que pones en tus documentos, y el prestador los guarda por tu encargo. La dirección de contacto está en Ajustes, Acerca de.',
      },
      {
        heading: 'Qué se guarda y para qué',
        text: 'Tu correo, la parte pública de tus llaves de acceso y tu plan, para prestarte el servicio. Tu empresa, vehículos, conductores, borradores y envíos, con los nombres, documentos de identidad y firmas que contienen, para generar y conservar los documentos que exige la normativa de transporte. La firma se guarda como un dibujo, sin presión ni velocidad del trazo. Nunca recibimos datos de tu tarjeta.',
      },
      {
        heading: 'Dónde',
        text: 'En tu móvil y en servidores de la Unión Europea. No hay publicidad ni seguimiento del uso, y los datos no se venden.',
      },
      {
        heading: 'Qué ve quien tiene el enlace',
        text: 'El documento de control y la página de verificación: las partes con su NIF y domicilio, la ruta, las matrículas, la mercancía y las observaciones. Nunca muestran las firmas, el precio ni el nombre o el DNI de conductores y acompañantes. La carta de porte solo la ves tú y quien la reciba de ti.',
      },
      {
        heading: 'Ubicación',
        text: 'Con tu permiso, la app lee tu posición mientras está abierta, para marcarla en el mapa y proponerte la población en la que estás. Para esa propuesta se envía a nuestro servidor, que no la guarda. No se hace ningún seguimiento de tus viajes.',
      },
      {
        heading: 'Otras empresas',
        text: 'El proveedor de correo recibe tu dirección para enviarte los códigos. Cuando abres el mapa, Mapbox, una empresa de Estados Unidos, recibe tu dirección IP y la zona que estás viendo. Apple o Google gestionan la suscripción contratada en su tienda.',
      },
      {
        heading: 'Durante cuánto tiempo',
        text: 'Hasta que elimines tu cuenta. Los documentos emitidos se conservan entonces un año desde su último cambio o su entrega prevista, y después se borran. Al cerrar sesión tus datos siguen en el móvil; al eliminar la cuenta se borran del móvil desde el que lo haces, y de los demás, al desinstalar la app.',
      },
      {
        heading: 'Tus derechos',
        text: 'Puedes exportar tus documentos y eliminar tu cuenta en Ajustes. Para acceder a tus datos, rectificarlos, limitar su uso u oponerte a él, escribe a la dirección de contacto. Si firmaste en el móvil de un conductor, dirígete al transportista que figura en la carta de porte. Puedes reclamar ante la Agencia Española de Protección de Datos (aepd.es).',
      },
    ],
  },
};
