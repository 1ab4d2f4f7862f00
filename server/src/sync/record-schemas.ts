import { FleetRecord } from '../fleet/record-schemas.ts';
import { DraftShipment, IssuedShipment } from '../shipments/record-schemas.ts';

/** The named components of the OpenAPI file. */
export const recordSchemas = { DraftShipment, IssuedShipment, FleetRecord };
