import type { PackagingType } from '@/domain/types';

/** Spanish, English and French, in that order. */
export type Translations = readonly [string, string, string];

export const BOX_LABELS = {
  1: ['Remitente', 'Sender', 'Expéditeur'],
  2: ['Consignatario', 'Consignee', 'Destinataire'],
  3: ['Lugar de entrega', 'Place of delivery', 'Lieu prévu pour la livraison'],
  4: ['Lugar y fecha de carga', 'Place and date of taking over', 'Prise en charge'],
  5: ['Documentos anexos', 'Documents attached', 'Documents annexés'],
  6: ['Marcas y números', 'Marks and numbers', 'Marques et numéros'],
  7: ['N.º de bultos', 'No. of packages', 'Nombre de colis'],
  8: ['Clase de embalaje', 'Method of packing', 'Mode d’emballage'],
  9: ['Naturaleza de la mercancía', 'Nature of the goods', 'Nature de la marchandise'],
  10: ['N.º estadístico', 'Statistical number', 'N° statistique'],
  11: ['Peso bruto, kg', 'Gross weight, kg', 'Poids brut, kg'],
  12: ['Volumen, m³', 'Volume, m³', 'Cubage, m³'],
  13: [
    'Instrucciones del remitente (aduanas y otras)',
    'Sender’s instructions (customs and other)',
    'Instructions de l’expéditeur (douane et autres)',
  ],
  14: ['Forma de pago', 'Payment for carriage', 'Prescriptions d’affranchissement'],
  15: ['Reembolso', 'Cash on delivery', 'Remboursement'],
  16: ['Porteador', 'Carrier', 'Transporteur'],
  17: ['Porteadores sucesivos', 'Successive carriers', 'Transporteurs successifs'],
  18: ['Reservas del porteador', 'Carrier’s reservations', 'Réserves du transporteur'],
  19: ['Estipulaciones particulares', 'Special agreements', 'Conventions particulières'],
  20: ['Gastos y quién los paga', 'Charges, to be paid by', 'Frais, à payer par'],
  21: ['Formalizado en', 'Established in', 'Établie à'],
  22: ['Firma del remitente', 'Sender’s signature', 'Signature de l’expéditeur'],
  23: ['Firma del porteador', 'Carrier’s signature', 'Signature du transporteur'],
  24: ['Recibo de la mercancía', 'Goods received', 'Marchandises reçues'],
} as const satisfies Record<number, Translations>;

export type BoxNumber = keyof typeof BOX_LABELS;

/** CMR art. 6.1.k. */
export const CONVENTION_STATEMENT: Translations = [
  'Este transporte queda sometido, no obstante toda cláusula contraria, al Convenio relativo al contrato de transporte internacional de mercancías por carretera (CMR).',
  'This carriage is subject, notwithstanding any clause to the contrary, to the Convention on the Contract for the International Carriage of Goods by Road (CMR).',
  'Ce transport est soumis, nonobstant toute clause contraire, à la Convention relative au contrat de transport international de marchandises par route (CMR).',
];

/** Follows the Spanish clauses on the electronic form and on personal data. */
export const CLAUSE_SUMMARIES = [
  'The parties agree to this electronic form. Each change makes a new version; the QR code shows the current one. The carrier controls the signers’ data.',
  'Les parties acceptent cette forme électronique. Tout changement crée une version ; le code QR indique celle en vigueur. Le transporteur est responsable des données.',
];

export const PHRASES = {
  issued: ['Emitido', 'Issued', 'Émise'],
  delivered: ['Entregado', 'Delivered', 'Livrée'],
  cancelled: ['ANULADO', 'CANCELLED', 'ANNULÉE'],
  number: ['Número', 'Number', 'Numéro'],
  status: ['Estado', 'Status', 'État'],
  vehicle: ['Vehículo', 'Vehicle', 'Véhicule'],
  trailer: ['Remolque', 'Trailer', 'Remorque'],
  drivers: ['Conductor', 'Driver', 'Conducteur'],
  companions: ['Acompañante', 'Passenger', 'Passager'],
  specialPermit: ['Autorización especial', 'Special permit', 'Autorisation spéciale'],
  expectedDelivery: ['Fecha prevista', 'Expected on', 'Date prévue'],
  loading: ['Carga', 'Loading', 'Chargement'],
  delivery: ['Entrega', 'Delivery', 'Livraison'],
  observations: ['Observaciones', 'Remarks', 'Observations'],
  changes: ['Modificaciones', 'Changes', 'Modifications'],
  carriagePaid: ['Porte pagado', 'Carriage paid', 'Franco'],
  carriageForward: ['Porte debido', 'Carriage forward', 'Non franco'],
  separateContract: [
    'Según otro contrato escrito',
    'Per separate contract',
    'Selon contrat séparé',
  ],
  contractualShipper: ['Cargador contractual', 'Contractual shipper', 'Donneur d’ordre'],
  sender: BOX_LABELS[1],
  recipient: BOX_LABELS[2],
  withReservations: ['Con reservas', 'With reservations', 'Avec réserves'],
  withoutReservations: ['Sin reservas', 'No reservations', 'Sans réserves'],
  estimated: ['estimado', 'estimated', 'estimé'],
  seeContinuation: [
    'Véase la hoja de continuación',
    'See continuation sheet',
    'Voir la feuille annexe',
  ],
  continuation: ['Hoja de continuación', 'Continuation sheet', 'Feuille annexe'],
  dangerousGoods: ['Mercancías peligrosas', 'Dangerous goods', 'Marchandises dangereuses'],
} as const satisfies Record<string, Translations>;

/** The app has the Spanish and English names. */
export const FRENCH_PACKAGING_NAMES: Record<PackagingType, { one: string; other: string }> = {
  pallet: { one: 'palette', other: 'palettes' },
  box: { one: 'caisse', other: 'caisses' },
  sack: { one: 'sac', other: 'sacs' },
  bigBag: { one: 'big bag', other: 'big bags' },
  drum: { one: 'fût', other: 'fûts' },
  jerrican: { one: 'jerricane', other: 'jerricanes' },
  ibc: { one: 'GRV', other: 'GRV' },
  cylinder: { one: 'bouteille', other: 'bouteilles' },
  coil: { one: 'bobine', other: 'bobines' },
  bundle: { one: 'fardeau', other: 'fardeaux' },
  container: { one: 'conteneur', other: 'conteneurs' },
  tank: { one: 'citerne', other: 'citernes' },
  bulk: { one: 'en vrac', other: 'en vrac' },
  unpackaged: { one: 'sans emballage', other: 'sans emballage' },
};

export function formatPhrase(key: keyof typeof PHRASES): string {
  return PHRASES[key].join(' / ');
}
