import type { signature as english } from '../en/signature';

export const signature: typeof english = {
  roles: { sender: 'Remitente', driver: 'Conductor', recipient: 'Destinatario' },
  titles: {
    sender: 'Firma del remitente',
    driver: 'Firma del conductor',
    recipient: 'Firma del destinatario',
  },
  signAs: {
    sender: 'Firmar como remitente',
    driver: 'Firmar como conductor',
    recipient: 'Firmar como destinatario',
  },
  sign: 'Firmar',
  signAgain: '{{title}}, de {{name}}. Volver a firmar',
  signedAt: 'Firmado {{time}}',
  notSigned: 'Sin firmar',
  signerName: 'Quién firma',
  signerNamePlaceholder: 'Nombre',
  nameRequired: 'Falta el nombre',
  canvas: 'Recuadro de firma',
  signHere: 'Firma aquí con el dedo',
  signatureRequired: 'Haz tu firma aquí. No basta con un punto.',
  clear: 'Borrar',
  accept: 'Aceptar',
  onBehalf: {
    toggle: 'Por orden',
    reason: 'Motivo',
    placeholder: 'Nave cerrada',
    reasonRequired: 'Indica el motivo',
    summary: 'Por orden: {{reason}}',
  },
  privacy: {
    summary: 'Tu nombre y tu firma solo van en la carta de porte de este envío.',
    link: 'Privacidad',
    title: 'Tus datos',
    notice:
      'El transportista que figura en la carta de porte guarda tu nombre, tu firma y la hora para acreditar este transporte, como exigen el contrato y la ley. Se conservan en la Unión Europea al menos un año desde el viaje, y después mientras el transportista mantenga su cuenta. Solo los ven las partes del envío y las autoridades que los pidan. Nunca aparecen en el documento de control público.\n\nPuedes pedir al transportista acceso, rectificación, supresión, limitación o portabilidad, oponerte a su uso y reclamar ante la Agencia Española de Protección de Datos (aepd.es). Al aceptar, das tu conformidad a que la carta de porte se emita y se conserve en formato electrónico.',
  },
};
