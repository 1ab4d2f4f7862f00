import mapValues from 'lodash/mapValues';
import { findInvariantViolation } from '@/domain/invariants';
import { createTypeGuard, createViolationFinder } from '@/domain/json-schema';
import { MAX_RECORD_BYTES } from '@/domain/limits';
import type { IssuedShipment } from '@/domain/types';
import serverSchemas from './json-schemas.generated.json';
import type { components, paths } from './schema.generated';

type JsonBody<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : never;

export type ApiSchemas = components['schemas'] & {
  Profile: JsonBody<paths['/me']['get']['responses'][200]>;
  ChangePage: JsonBody<paths['/changes']['get']['responses'][200]>;
  NumberBlock: JsonBody<paths['/number-blocks']['post']['responses'][200]>;
  PdfAcknowledgement: JsonBody<paths['/shipments/{id}/pdf']['put']['responses'][200]>;
  ShipmentAcknowledgement: JsonBody<paths['/shipments/{id}']['put']['responses'][200]>;
  ShipmentConflict: JsonBody<paths['/shipments/{id}']['put']['responses'][409]>;
  FleetConflict: JsonBody<paths['/fleet/{id}']['put']['responses'][409]>;
};

export type Profile = ApiSchemas['Profile'];
export type Change = ApiSchemas['ChangePage']['changes'][number];

type SchemaName = keyof ApiSchemas & keyof typeof serverSchemas;

export { MAX_PDF_BYTES } from '@/domain/limits';

/** The server would refuse the record or its PDF, so it was not stored. */
export class InvalidRecordError extends Error {
  override name = 'InvalidRecordError';

  constructor(
    readonly code: 'record_invalid' | 'record_too_large' | 'pdf_too_large',
    message: string,
  ) {
    super(message);
  }
}

function createRootSchema(name: string) {
  return { $ref: `#/components/schemas/${name}`, components: { schemas: serverSchemas } };
}

function allowUnknownProperties(schema: object): object {
  return JSON.parse(
    JSON.stringify(schema, (key, value) => (key === 'additionalProperties' ? undefined : value)),
  );
}

const typeGuards = mapValues(serverSchemas, (_schema, name) =>
  createTypeGuard(() => allowUnknownProperties(createRootSchema(name))),
);
const violationFinders = mapValues(serverSchemas, (_schema, name) =>
  createViolationFinder(() => createRootSchema(name)),
);

/** Checks data that is read. Unknown properties pass, since the server may be newer than the app. */
export function matchesSchema<Name extends SchemaName>(
  name: Name,
  value: unknown,
): value is ApiSchemas[Name] {
  return value !== undefined && typeGuards[name](value);
}

/** Returns a copy of `record` as it is serialised, or throws if the server would refuse it. */
export function toUploadableRecord<Value>(name: keyof components['schemas'], record: Value): Value {
  const json = JSON.stringify(record);
  const byteCount = new TextEncoder().encode(json).byteLength;
  if (byteCount > MAX_RECORD_BYTES) {
    const message = `${name} has ${byteCount} bytes; the limit is ${MAX_RECORD_BYTES}`;
    throw new InvalidRecordError('record_too_large', message);
  }
  const copy: Value = JSON.parse(json);
  const violation = violationFinders[name](copy);
  if (violation) throw new InvalidRecordError('record_invalid', `${name} at ${violation}`);
  return copy;
}

/** Like `toUploadableRecord`, and also checks the rules that the schema cannot express. */
export function toUploadableShipment(shipment: IssuedShipment): IssuedShipment {
  const copy = toUploadableRecord('IssuedShipment', shipment);
  const violation = findInvariantViolation(copy);
  if (violation) throw new InvalidRecordError('record_invalid', `IssuedShipment at ${violation}`);
  return copy;
}
