import { Type, type Static } from 'typebox';
import { FleetRecord } from '../fleet/record-schemas.ts';
import { DraftShipment, IssuedShipment } from '../shipments/record-schemas.ts';

/** The named components of the OpenAPI file. */
export const recordSchemas = { DraftShipment, IssuedShipment, FleetRecord };

type RecordSchemas = typeof recordSchemas;

export function createRecordRef<Name extends keyof RecordSchemas>(name: Name) {
  return Type.Unsafe<Static<RecordSchemas[Name]>>(Type.Ref(name));
}
