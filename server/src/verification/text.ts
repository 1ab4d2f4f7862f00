import { shipmentLabels } from '../shipments/labels.ts';

const english = {
  ...shipmentLabels.en,
  registeredTitle: 'Registered document',
  cancelledTitle: 'Cancelled document',
  cancelledNotice: 'The carrier cancelled this document. It does not cover any transport.',
  replacedBy: 'It is replaced by document',
  version: 'version',
  versions: 'Versions',
  route: 'Origin and destination',
  routeSeparator: 'to',
  vehicleAndTrailer: 'Vehicle and trailer',
  load: 'Load',
  weight: 'Total weight',
  dangerousGoods: 'Dangerous goods (ADR)',
  noLongerValid: 'No longer valid:',
  download: 'Control document (PDF)',
  retry: 'Check again',
  footer: 'Details declared by the carrier and held by Arriero.',
  notFound: {
    title: 'Document not received yet',
    subtitle: 'It may not have uploaded yet',
    explanation:
      'A document issued with no signal uploads when the phone is back online. Until then, the driver can show the PDF on the phone.',
    advice: 'If you typed the link, check that it is complete.',
  },
  expired: {
    title: 'This link has expired',
    subtitle: 'The retention period has ended',
    explanation: 'Documents are available here for one year after the transport.',
    advice: 'If you need a copy, ask the carrier.',
  },
};

const spanish: typeof english = {
  ...shipmentLabels.es,
  registeredTitle: 'Documento registrado',
  cancelledTitle: 'Documento anulado',
  cancelledNotice: 'El transportista ha anulado este documento. No ampara ningún transporte.',
  replacedBy: 'Lo sustituye el documento',
  version: 'versión',
  versions: 'Versiones',
  route: 'Origen y destino',
  routeSeparator: 'a',
  vehicleAndTrailer: 'Vehículo y remolque',
  load: 'Carga',
  weight: 'Peso total',
  dangerousGoods: 'Mercancías peligrosas (ADR)',
  noLongerValid: 'Sin validez:',
  download: 'Documento de control (PDF)',
  retry: 'Volver a comprobar',
  footer: 'Datos declarados por el transportista y conservados por Arriero.',
  notFound: {
    title: 'Documento aún no recibido',
    subtitle: 'Puede que todavía no se haya subido',
    explanation:
      'Un documento emitido sin cobertura se sube cuando el móvil recupera la señal. Hasta entonces, el conductor puede enseñar el PDF en su móvil.',
    advice: 'Si ha escrito el enlace a mano, compruebe que está completo.',
  },
  expired: {
    title: 'Este enlace ha caducado',
    subtitle: 'Ha terminado el plazo de conservación',
    explanation: 'Los documentos se pueden consultar aquí durante un año desde el transporte.',
    advice: 'Si necesita una copia, pídasela al transportista.',
  },
};

export const pageText = { es: spanish, en: english };

export type PageText = typeof english;
