import { Type } from 'typebox';
import { ErrorBody, NoContent, Uuid, createEnum } from '../schemas.ts';
import { createRecordRef } from '../sync/record-schemas.ts';
import { DeletionQuery, Tombstone } from '../sync/route-schemas.ts';

const FleetParams = Type.Object({ id: Type.Union([Uuid, createEnum(['carrier', 'defaults'])]) });

const response = {
  204: NoContent,
  409: Type.Object({
    ...ErrorBody.properties,
    record: Type.Optional(createRecordRef('FleetRecord')),
    tombstone: Type.Optional(Tombstone),
  }),
  default: ErrorBody,
};

export const putFleetRecordSchema = {
  summary: 'Store a fleet record',
  params: FleetParams,
  body: createRecordRef('FleetRecord'),
  response,
};

export const deleteFleetRecordSchema = {
  summary: 'Delete a fleet record',
  params: FleetParams,
  querystring: DeletionQuery,
  response,
};
