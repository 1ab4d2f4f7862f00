import { hash, randomBytes, randomUUID } from 'node:crypto';
import type {
  DraftShipment,
  IssuedShipment,
  Party,
  ShipmentEvent,
} from '../src/shipments/record-schemas.ts';

type Signature = IssuedShipment['signatures'][number];
type EventOf<Type extends ShipmentEvent['type']> = Extract<ShipmentEvent, { type: Type }>;

/** Next year, so that the fixtures are always within retention. */
export const YEAR = new Date().getUTCFullYear() + 1;
export const ISSUED_AT = `${YEAR}-01-10T08:41:00.000Z`;

const pdfsByKey = new Map<string, Buffer>();

/** Returns a file with a PDF header and random content. */
export function createPdf(byteCount = 100): Buffer {
  return Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(byteCount)], byteCount);
}

/** Creates a PDF that `getPdf` returns later, and returns its key. */
export function createPdfKey(byteCount?: number): string {
  const pdf = createPdf(byteCount);
  const pdfKey = hash('sha256', pdf);
  pdfsByKey.set(pdfKey, pdf);
  return pdfKey;
}

export function getPdf(pdfKey: string): Buffer {
  const pdf = pdfsByKey.get(pdfKey);
  if (!pdf) throw new Error(`createPdfKey did not create ${pdfKey}`);
  return pdf;
}

export function createSignature(role: Signature['role']): Signature {
  const signerNames = { sender: 'Jordi Vila', driver: 'Marta Soler', recipient: 'Luis Gracia' };
  // About as long as a real signature, and as hard to compress.
  const points = [...randomBytes(600)].join(' ');
  return { role, signerName: signerNames[role], svgPath: `M${points}`, signedAt: ISSUED_AT };
}

export function createParty(name: string, taxId = 'A12345674'): Party {
  const address = { town: 'Reus', postalCode: '43204', address: 'Camí Vell 18', countryCode: 'ES' };
  return { name, taxId, address };
}

function createEventFields(time: string) {
  return {
    id: randomUUID(),
    occurredAt: `${YEAR}-01-10T${time}:00.000Z`,
    controlPdfKey: createPdfKey(),
    waybillPdfKey: createPdfKey(),
  };
}

export function createIssueEvent(overrides: Partial<EventOf<'issued'>> = {}): ShipmentEvent {
  return { type: 'issued', ...createEventFields('08:41'), ...overrides };
}

export function createVehicleChange(): EventOf<'vehicleChanged'> {
  const plates = { vehiclePlate: '7310 MBC', trailerPlate: 'R 1934 BCT' };
  return { type: 'vehicleChanged', ...createEventFields('10:05'), ...plates, reason: 'Avería' };
}

export function createDelivery(): EventOf<'delivered'> {
  const fields = createEventFields('12:52');
  return {
    type: 'delivered',
    ...fields,
    deliveredAt: fields.occurredAt,
    signature: createSignature('recipient'),
    hasReservations: false,
  };
}

export function createCancellation(): EventOf<'cancelled'> {
  return { type: 'cancelled', ...createEventFields('11:20'), replacedByNumber: `${YEAR}-0008` };
}

export function appendEvent(shipment: IssuedShipment, event: ShipmentEvent): IssuedShipment {
  const status = event.type === 'vehicleChanged' ? 'issued' : event.type;
  return { ...shipment, status, updatedAt: event.occurredAt, events: [...shipment.events, event] };
}

export const GOODS_LINE: IssuedShipment['goods'][number] = {
  description: 'Gasolina',
  packages: 1,
  packagingType: 'tank',
  weightKg: 23680.5,
  isWeightEstimated: false,
  unNumber: 'UN1203',
};

export function createShipment(overrides: Partial<IssuedShipment> = {}): IssuedShipment {
  return {
    id: randomUUID(),
    draftId: randomUUID(),
    status: 'issued',
    updatedAt: ISSUED_AT,
    number: `${YEAR}-0007`,
    verifyToken: randomBytes(16).toString('base64url'),
    publicUrl: 'https://arriero.example',
    timeZone: 'Europe/Madrid',
    issuedAt: ISSUED_AT,
    scope: 'national',
    origin: { town: 'Tarragona', postalCode: '43006', address: 'Moll 4', countryCode: 'ES' },
    destination: {
      town: 'Zaragoza',
      postalCode: '50197',
      address: 'Calle Bari 5',
      countryCode: 'ES',
    },
    loadingAt: `${YEAR}-01-10T08:45:00.000Z`,
    departureAt: `${YEAR}-01-10T09:15:00.000Z`,
    expectedDeliveryDate: `${YEAR}-01-11`,
    carrier: {
      name: 'Transportes Ibáñez Roca SL',
      taxId: 'B12345674',
      address: 'Carrer Major 2, 43204 Reus',
      countryCode: 'ES',
      licenceNumber: '11223344',
    },
    vehicleId: randomUUID(),
    vehiclePlate: '4821 LKM',
    trailerId: randomUUID(),
    trailerPlate: 'R 1934 BCT',
    driverIds: [randomUUID()],
    drivers: [{ name: 'Marta Soler', idNumber: '12345678Z' }],
    companions: [{ name: 'Pau Ferrer', idNumber: 'X1234567L' }],
    sender: createParty('Petrolis Camp SA'),
    recipient: createParty('Estaciones del Ebro SL', 'B87654323'),
    contractualShipper: createParty('Petrolis Camp SA'),
    goods: [GOODS_LINE],
    claimsAdrExemption: false,
    price: { kind: 'amount', amountEur: 1640.75, payer: 'contractualShipper' },
    signatures: [createSignature('sender'), createSignature('driver')],
    events: [createIssueEvent()],
    rejectedEvents: [],
    ...overrides,
  };
}

export function createExpiredShipment(): IssuedShipment {
  const events = [createIssueEvent({ occurredAt: '2020-01-10T08:41:00.000Z' })];
  return createShipment({ events, expectedDeliveryDate: '2020-01-11' });
}

export function createDraft(overrides: Partial<DraftShipment> = {}): DraftShipment {
  const place = { town: '', postalCode: '', address: '', countryCode: 'ES' };
  const party = { name: '', taxId: '', address: place };
  return {
    id: randomUUID(),
    status: 'draft',
    updatedAt: ISSUED_AT,
    draftStep: 1,
    scope: 'national',
    origin: place,
    destination: place,
    loadingAt: ISSUED_AT,
    departureAt: ISSUED_AT,
    expectedDeliveryDate: `${YEAR}-01-11`,
    vehicleId: '',
    trailerId: null,
    driverIds: [],
    companions: [],
    specialPermitNumber: '',
    sender: party,
    recipient: party,
    contractualShipperRole: '',
    contractualShipper: party,
    goods: [],
    claimsAdrExemption: false,
    price: { kind: 'amount', amountEur: '', payer: 'contractualShipper' },
    observations: '',
    carrierReservations: '',
    cmr: {
      attachedDocuments: '',
      senderInstructions: '',
      cashOnDelivery: '',
      successiveCarriers: '',
      specialAgreements: '',
      otherCharges: '',
    },
    signatures: [],
    ...overrides,
  };
}
