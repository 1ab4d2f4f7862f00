import type { Pool } from 'pg';
import { loadBundledTowns } from '../src/postal/bundled-towns.ts';
import { replaceStops, type Stop } from '../src/stops/replace-stops.ts';

type SampleStop = Omit<Stop, 'id'>;

function createTruckPark(name: string, lat: number, lng: number): SampleStop {
  return { kind: 'parking', name, lat, lng, truckAccessible: true };
}

function createSecureTruckPark(name: string, lat: number, lng: number): SampleStop {
  return {
    ...createTruckPark(name, lat, lng),
    entrance: { lat: Number((lat + 0.001).toFixed(4)), lng: Number((lng - 0.002).toFixed(4)) },
    securityFeatures: ['guard', 'cctv', 'fence', 'lighting'],
    openingHours: '24/7',
  };
}

function createRestaurant(name: string, lat: number, lng: number, hours?: string): SampleStop {
  return { kind: 'restaurant', name, lat, lng, openingHours: hours };
}

function createHotel(name: string, lat: number, lng: number): SampleStop {
  return { kind: 'hotel', name, lat, lng };
}

// Every name and position is invented.
const SAMPLE_STOPS: SampleStop[] = [
  // Tarragona to Zaragoza
  createSecureTruckPark('Aparcamiento Les Garrigues', 41.272, 0.662),
  { kind: 'parking', name: 'Parking Plaça Major', lat: 41.268, lng: 0.68, truckAccessible: false },
  createRestaurant('Venta del Cinca', 41.418, 0.103, '06:00-16:00'),
  createHotel('Hostal Monegros', 41.54, -0.451),
  // Lleida to Perpignan
  createRestaurant('Fonda del Llobregós', 41.85, 1.13, 'Mo-Sa 07:00-23:00'),
  createSecureTruckPark('Truck Park Solsonès', 42.09, 1.63),
  createHotel('Hotel Serra del Cadí', 42.34, 2.15),
  createSecureTruckPark('Relais Routier des Aspres', 42.68, 2.87),
  // Onda to Getafe
  createTruckPark('Área de servicio Alto Palancia', 40.03, -0.85),
  createRestaurant('Mesón La Serranía', 40.1, -1.43, '06:00-24:00'),
  createHotel('Hostal Los Arrieros', 40.15, -2.0),
  createSecureTruckPark('Centro de Transportes La Alcarria', 40.21, -2.59),
  createRestaurant('Asador del Tajuña', 40.26, -3.19),
  // Huesca to Teruel
  createSecureTruckPark('Aparcamiento Valle del Gállego', 41.7, -0.6),
  createRestaurant('Venta Campo de Belchite', 41.27, -0.76, '06:30-23:30'),
  createHotel('Hotel Cuencas Mineras', 40.84, -0.93),
  // The coast from Barcelona to Valencia, 5 to 25 km from the straight line, which is at sea
  createRestaurant('Restaurant Costa del Garraf', 41.24, 1.7, '06:00-24:00'),
  createSecureTruckPark('Aparcament Delta de l’Ebre', 40.63, 0.78),
  createHotel('Hostal Sierra de Irta', 40.25, 0.27),
  createTruckPark('Área de descanso La Plana', 39.87, -0.09),
];

/** Stores the sample stops, and the towns from which their routes get coordinates. */
export async function seedSampleStops(pool: Pool): Promise<void> {
  await loadBundledTowns(pool);
  const stops = SAMPLE_STOPS.map((stop, index) => ({ ...stop, id: `sample/${index + 1}` }));
  await replaceStops(pool, 'sample', stops);
}
