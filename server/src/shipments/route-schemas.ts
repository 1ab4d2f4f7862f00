import { Type } from 'typebox';
import { ErrorBody, NoContent, Uuid, createFileContent } from '../schemas.ts';
import { DeletionQuery, Shipment, Tombstone } from '../sync/route-schemas.ts';
import { PdfKey } from './record-schemas.ts';

const ShipmentParams = Type.Object({ id: Uuid });

const ShipmentConflict = Type.Object({
  ...ErrorBody.properties,
  shipment: Type.Optional(Shipment),
  tombstone: Type.Optional(Tombstone),
});

export const putShipmentSchema = {
  summary: 'Store a draft, or publish the versions of an issued shipment',
  params: ShipmentParams,
  body: Shipment,
  response: {
    200: Type.Object({ freeUsed: Type.Integer() }),
    409: ShipmentConflict,
    default: ErrorBody,
  },
};

export const deleteShipmentSchema = {
  summary: 'Delete a draft',
  params: ShipmentParams,
  querystring: DeletionQuery,
  response: { 204: NoContent, 409: ShipmentConflict, default: ErrorBody },
};

export const putPdfSchema = {
  summary: 'Upload one PDF of a shipment',
  params: ShipmentParams,
  body: createFileContent('application/pdf'),
  response: { 200: Type.Object({ pdfRemoteKey: PdfKey }), default: ErrorBody },
};

export const getPdfSchema = {
  summary: 'Download one PDF of a shipment',
  params: Type.Object({ id: Uuid, pdfRemoteKey: PdfKey }),
  response: { 200: createFileContent('application/pdf'), default: ErrorBody },
};
