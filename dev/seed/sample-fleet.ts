import type { FleetRecord } from '@/domain/types';
import { samples } from '../samples';

const updatedAt = '2027-01-04T08:00:00.000Z';
const vehicleId = '5d1c1f0e-7a44-4d0b-8c10-000000000001';
const trailerId = '5d1c1f0e-7a44-4d0b-8c10-000000000003';
const driverId = '5d1c1f0e-7a44-4d0b-8c10-000000000004';

/** The fleet that the shipments in dev/samples use. */
export const sampleFleet: FleetRecord[] = [
  { kind: 'carrier', id: 'carrier', updatedAt, ...samples.national.carrier },
  { kind: 'vehicle', id: vehicleId, updatedAt, plate: '4821 LKM' },
  { kind: 'vehicle', id: '5d1c1f0e-7a44-4d0b-8c10-000000000002', updatedAt, plate: '7305 MBF' },
  { kind: 'trailer', id: trailerId, updatedAt, plate: 'R 1934 BCT' },
  { kind: 'driver', id: driverId, updatedAt, fullName: 'Marta Ibáñez Roca', idNumber: '12345678Z' },
  { kind: 'defaults', id: 'defaults', updatedAt, vehicleId, trailerId, driverId },
];
