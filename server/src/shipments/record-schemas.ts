import { Type, type Static } from 'typebox';
import {
  CalendarDate,
  CountryCode,
  DateTime,
  RequiredText,
  Text,
  Uuid,
  createEnum,
  createObject,
} from '../schemas.ts';
import { PACKAGING_TYPES } from '../shared-domain/goods.ts';
import {
  MAX_COMPANIONS,
  MAX_GOODS_LINES,
  MAX_HAZARD_LABELS,
  MAX_QUANTITY,
  MAX_SIGNATURE_PATH_LENGTH,
} from '../shared-domain/limits.ts';

export const MAX_EVENTS = 100;

const PositiveNumber = Type.Number({ exclusiveMinimum: 0, maximum: MAX_QUANTITY });
export const PdfKey = Type.String({ pattern: '^[0-9a-f]{64}$' });
export const VERIFY_TOKEN_PATTERN = /^[A-Za-z0-9_-]{22}$/;
const VerifyToken = Type.String({ pattern: VERIFY_TOKEN_PATTERN.source });

const coordinates = {
  lat: Type.Optional(Type.Number({ minimum: -90, maximum: 90 })),
  lng: Type.Optional(Type.Number({ minimum: -180, maximum: 180 })),
};

const Place = createObject({
  town: RequiredText,
  postalCode: Text,
  address: RequiredText,
  countryCode: CountryCode,
  ...coordinates,
});
const Party = createObject({ name: RequiredText, taxId: Text, address: Place });
const Person = createObject({ name: RequiredText, idNumber: Text });

const Signature = createObject({
  role: createEnum(['sender', 'driver', 'recipient']),
  signerName: RequiredText,
  /** Path data in a 600 × 200 view box. */
  svgPath: Type.String({
    minLength: 1,
    maxLength: MAX_SIGNATURE_PATH_LENGTH,
    pattern: '^[MLQCmlqc0-9 .,-]+$',
  }),
  signedAt: DateTime,
  onBehalfOfReason: Type.Optional(RequiredText),
});

const Scope = createEnum(['national', 'international']);
const Payer = createEnum(['contractualShipper', 'sender', 'recipient']);
const QuantityUnit = createEnum(['l', 'm3', 'units']);
const PackingGroup = createEnum(['I', 'II', 'III']);
const PackagingType = createEnum(PACKAGING_TYPES);

/** The ADR values of a goods line besides its UN number, class, packing group and name. */
const AdrDetails = createObject({
  englishName: Text,
  classificationCode: Text,
  labels: Type.Array(RequiredText, { maxItems: MAX_HAZARD_LABELS }),
  tunnelCode: Text,
  transportCategory: Text,
  specialProvision640: Text,
  chemicalName: Text,
  fillingDegreePercent: Type.Optional(Type.Number({ exclusiveMinimum: 0, maximum: 100 })),
  isWaste: Type.Boolean(),
  isEnvironmentallyHazardous: Type.Boolean(),
  isEmptyUncleaned: Type.Boolean(),
  furtherEntries: Text,
});

const GoodsLine = createObject({
  description: RequiredText,
  packages: Type.Integer({ minimum: 1, maximum: MAX_QUANTITY }),
  packagingType: PackagingType,
  marks: Type.Optional(RequiredText),
  /** Absent only when adr.isEmptyUncleaned is true. */
  weightKg: Type.Optional(PositiveNumber),
  isWeightEstimated: Type.Boolean(),
  otherQuantity: Type.Optional(createObject({ amount: PositiveNumber, unit: QuantityUnit })),
  statisticalNumber: Type.Optional(RequiredText),
  unNumber: Type.Optional(Type.String({ pattern: '^UN[0-9]{4}$' })),
  hazardClass: Type.Optional(RequiredText),
  packingGroup: Type.Optional(PackingGroup),
  /** The proper shipping name, in Spanish. */
  technicalName: Type.Optional(RequiredText),
  adr: Type.Optional(AdrDetails),
});

const CmrDetails = createObject({
  attachedDocuments: Text,
  senderInstructions: Text,
  cashOnDelivery: Text,
  successiveCarriers: Text,
  specialAgreements: Text,
  otherCharges: Text,
});

const Price = Type.Union([
  createObject({ kind: createEnum(['amount']), amountEur: PositiveNumber, payer: Payer }),
  createObject({ kind: createEnum(['separateContract']) }),
]);

const eventFields = {
  id: Uuid,
  occurredAt: DateTime,
  controlPdfKey: PdfKey,
  waybillPdfKey: PdfKey,
};

const ShipmentEvent = Type.Union([
  createObject({ type: createEnum(['issued']), ...eventFields }),
  createObject({
    type: createEnum(['vehicleChanged']),
    ...eventFields,
    /** Both plates as they are after the change. */
    vehiclePlate: RequiredText,
    trailerPlate: Type.Optional(RequiredText),
    reason: RequiredText,
  }),
  createObject({
    type: createEnum(['delivered']),
    ...eventFields,
    deliveredAt: DateTime,
    signature: Signature,
    deliveryNote: Type.Optional(RequiredText),
    hasReservations: Type.Boolean(),
  }),
  createObject({
    type: createEnum(['cancelled']),
    ...eventFields,
    /** The number of the shipment that corrects this one. */
    replacedByNumber: Type.Optional(RequiredText),
  }),
]);

/** Only status, updatedAt, events and rejectedEvents change after issue. */
export const IssuedShipment = createObject({
  id: Uuid,
  draftId: Uuid,
  status: createEnum(['issued', 'delivered', 'cancelled']),
  updatedAt: DateTime,
  number: Type.String({ pattern: '^[0-9]{4}-[0-9]{4,9}(-[A-Z0-9]{1,8})?$' }),
  verifyToken: VerifyToken,
  publicUrl: RequiredText,
  timeZone: RequiredText,
  issuedAt: DateTime,
  scope: Scope,
  origin: Place,
  destination: Place,
  loadingAt: DateTime,
  departureAt: DateTime,
  expectedDeliveryDate: CalendarDate,
  carrier: createObject({
    name: RequiredText,
    taxId: RequiredText,
    address: RequiredText,
    countryCode: CountryCode,
    licenceNumber: Text,
  }),
  vehicleId: Uuid,
  vehiclePlate: RequiredText,
  trailerId: Type.Optional(Uuid),
  trailerPlate: Type.Optional(RequiredText),
  driverIds: Type.Array(Uuid, { minItems: 1, maxItems: 2 }),
  drivers: Type.Array(Person, { minItems: 1, maxItems: 2 }),
  companions: Type.Array(Person, { maxItems: MAX_COMPANIONS }),
  specialPermitNumber: Type.Optional(RequiredText),
  sender: Party,
  recipient: Party,
  contractualShipper: Party,
  goods: Type.Array(GoodsLine, { minItems: 1, maxItems: MAX_GOODS_LINES }),
  claimsAdrExemption: Type.Boolean(),
  price: Price,
  observations: Type.Optional(RequiredText),
  carrierReservations: Type.Optional(RequiredText),
  cmr: Type.Optional(CmrDetails),
  /** The sender's and the driver's. The recipient's is on the delivered event. */
  signatures: Type.Array(Signature, { minItems: 2, maxItems: 2 }),
  correctsShipmentId: Type.Optional(Uuid),
  events: Type.Array(ShipmentEvent, { minItems: 1, maxItems: MAX_EVENTS }),
  /** Events that lost a conflict between two phones. They are kept and are not versions. */
  rejectedEvents: Type.Array(ShipmentEvent, { maxItems: MAX_EVENTS }),
});

const DraftPlace = createObject({
  town: Text,
  postalCode: Text,
  address: Text,
  countryCode: CountryCode,
  ...coordinates,
});
const DraftParty = createObject({ name: Text, taxId: Text, address: DraftPlace });

/** The dangerous-goods part of a draft line. */
const DraftAdr = createObject({
  ...AdrDetails.properties,
  fillingDegreePercent: Text,
  hazardClass: Text,
  packingGroup: createEnum(['', 'I', 'II', 'III']),
  technicalName: Text,
});

const DraftGoodsLine = createObject({
  id: Uuid,
  description: Text,
  packages: Text,
  packagingType: Type.Union([PackagingType, Type.Null()]),
  marks: Text,
  weightKg: Text,
  isWeightEstimated: Type.Boolean(),
  otherQuantity: createObject({ amount: Text, unit: QuantityUnit }),
  statisticalNumber: Text,
  unNumber: Text,
  adr: DraftAdr,
});

/** The values that a document takes from the fleet. */
const FleetValues = createObject({
  carrier: IssuedShipment.properties.carrier,
  vehiclePlate: IssuedShipment.properties.vehiclePlate,
  trailerPlate: IssuedShipment.properties.trailerPlate,
  drivers: IssuedShipment.properties.drivers,
});

/** The wizard's values as typed: numbers are still text and any text can be empty. */
export const DraftShipment = createObject({
  id: Uuid,
  status: createEnum(['draft']),
  updatedAt: DateTime,
  draftStep: Type.Integer({ minimum: 1, maximum: 4 }),
  scope: Scope,
  origin: DraftPlace,
  destination: DraftPlace,
  loadingAt: DateTime,
  departureAt: DateTime,
  expectedDeliveryDate: CalendarDate,
  /** Empty until chosen. */
  vehicleId: Text,
  /** Empty until chosen; null is the explicit choice "no trailer". */
  trailerId: Type.Union([Text, Type.Null()]),
  driverIds: Type.Array(Uuid, { maxItems: 2 }),
  companions: Type.Array(createObject({ name: Text, idNumber: Text }), {
    maxItems: MAX_COMPANIONS,
  }),
  specialPermitNumber: Text,
  sender: DraftParty,
  recipient: DraftParty,
  contractualShipperRole: createEnum(['', 'sender', 'recipient', 'other']),
  /** Used when contractualShipperRole is "other". */
  contractualShipper: DraftParty,
  goods: Type.Array(DraftGoodsLine, { maxItems: MAX_GOODS_LINES }),
  claimsAdrExemption: Type.Boolean(),
  price: createObject({
    kind: createEnum(['amount', 'separateContract']),
    amountEur: Text,
    payer: Payer,
  }),
  observations: Text,
  carrierReservations: Text,
  cmr: CmrDetails,
  signatures: Type.Array(Signature, { maxItems: 2 }),
  /** The fleet's values when `signatures` were given. */
  signedFleetValues: Type.Optional(FleetValues),
  correctsShipmentId: Type.Optional(Uuid),
});

export type IssuedShipment = Static<typeof IssuedShipment>;
export type DraftShipment = Static<typeof DraftShipment>;
export type ShipmentEvent = Static<typeof ShipmentEvent>;
export type Party = Static<typeof Party>;
export type Place = Static<typeof Place>;
