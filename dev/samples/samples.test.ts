import { toUploadableRecord } from '@/api/schemas';
import { getStatus } from '@/domain/lifecycle';
import { samples } from '.';

const shipments = Object.values(samples);

test.each(Object.entries(samples))('the %s sample is a valid upload', (_name, shipment) => {
  expect(toUploadableRecord('IssuedShipment', shipment)).toEqual(shipment);
  expect(shipment.status).toBe(getStatus(shipment.events));
});

test.each(['id', 'draftId', 'number', 'verifyToken'] as const)(
  'no two samples share the %s',
  (field) => {
    expect(new Set(shipments.map((shipment) => shipment[field])).size).toBe(shipments.length);
  },
);
