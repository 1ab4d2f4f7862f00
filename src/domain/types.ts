import type { components } from '@/api/schema.generated';

type Schemas = components['schemas'];

export type Language = 'es' | 'en';
export type Plan = 'free' | 'paid';
export type Coordinates = { lat: number; lng: number };

export type DraftShipment = Schemas['DraftShipment'];
export type DraftGoodsLine = DraftShipment['goods'][number];
export type IssuedShipment = Schemas['IssuedShipment'];
export type Shipment = DraftShipment | IssuedShipment;
export type ShipmentStatus = Shipment['status'];

export type Place = IssuedShipment['origin'];
export type Party = IssuedShipment['sender'];
export type Person = IssuedShipment['drivers'][number];
export type GoodsLine = IssuedShipment['goods'][number];
export type PackagingType = GoodsLine['packagingType'];
export type Signature = IssuedShipment['signatures'][number];
export type ShipmentEvent = IssuedShipment['events'][number];

export type DocumentKind = 'control' | 'waybill';

type OmitFromEach<Union, Keys extends PropertyKey> = Union extends unknown
  ? Omit<Union, Keys>
  : never;

/** An event whose PDFs may not exist yet. */
export type UnprintedEvent = OmitFromEach<ShipmentEvent, 'controlPdfKey' | 'waybillPdfKey'>;

/** What the user supplies for a change of vehicle, a delivery or a cancellation. */
export type EventInput = OmitFromEach<
  Exclude<UnprintedEvent, { type: 'issued' }>,
  'id' | 'occurredAt'
>;

/** What the PDFs of one version show. The last event is that version's. */
export type PrintableShipment = Omit<
  IssuedShipment,
  'status' | 'updatedAt' | 'events' | 'rejectedEvents'
> & {
  events: UnprintedEvent[];
};

/** A validated draft, parsed and with the fleet's values copied in: the input to issuing. */
export type ShipmentContent = Omit<
  PrintableShipment,
  'id' | 'number' | 'verifyToken' | 'publicUrl' | 'timeZone' | 'issuedAt' | 'events'
>;

export type FleetRecord = Schemas['FleetRecord'];
export type FleetRecordInput = OmitFromEach<FleetRecord, 'updatedAt'>;
export type Carrier = Extract<FleetRecord, { kind: 'carrier' }>;
export type Vehicle = Extract<FleetRecord, { kind: 'vehicle' }>;
export type Trailer = Extract<FleetRecord, { kind: 'trailer' }>;
export type Driver = Extract<FleetRecord, { kind: 'driver' }>;
export type FleetDefaults = Pick<
  Extract<FleetRecord, { kind: 'defaults' }>,
  'vehicleId' | 'trailerId' | 'driverId'
>;

export type Fleet = {
  carrier?: Carrier;
  vehicles: Vehicle[];
  trailers: Trailer[];
  drivers: Driver[];
  /** Shared by every phone of the account. */
  accountDefaults: FleetDefaults;
  /** This phone's overrides of `accountDefaults`. */
  phoneDefaults: FleetDefaults;
};
