import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  welcome: {
    title: 'Tu documento de control, listo en el muelle',
    message: 'Emite el DeCA y la carta de porte firmada desde el móvil, aunque no haya cobertura.',
    freeOffer: 'Los {{count}} primeros envíos son gratis.',
    useEmail: 'Continuar con el correo',
    usePasskey: 'Entrar con llave de acceso',
    terms: 'Condiciones',
    privacy: 'Privacidad',
  },
  expired: {
    title: 'Vuelve a entrar para seguir',
    message: 'La sesión ha caducado. Todo sigue guardado en este móvil.',
    pending_one:
      'Hay {{count}} cambio guardado en este móvil. Se subirá cuando entres con {{email}}.',
    pending_other:
      'Hay {{count}} cambios guardados en este móvil. Se subirán cuando entres con {{email}}.',
  },
  email: {
    title: 'Tu correo',
    message:
      'Te enviaremos un código, sin contraseñas. Si es tu primera vez, te creamos la cuenta.',
    label: 'Correo electrónico',
    placeholder: 'nombre@empresa.es',
    submit: 'Enviar código',
  },
  code: {
    title: 'Revisa tu correo',
    sentTo: 'Hemos enviado un código de seis cifras a',
    validity: 'Caduca en 10 minutos.',
    checking: 'Comprobando el código…',
    resend: 'Enviar otro código',
    resent: 'Te hemos enviado otro código',
    usePasskey: 'Usar una llave de acceso',
  },
  errors: {
    invalidEmail: 'Escribe la dirección completa, como nombre@empresa.es',
    invalidCode: 'El código no es válido o ha caducado',
    tooManyAttempts:
      'Demasiados intentos. Pide otro código más tarde; puede hacer falta esperar una hora.',
    passkeyRefused: 'La llave de acceso no ha funcionado. Entra con tu correo.',
    unreachable: 'No hemos podido conectar. Comprueba la cobertura y vuelve a intentarlo.',
  },
};
