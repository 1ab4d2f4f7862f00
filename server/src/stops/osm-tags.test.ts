import { expect, test } from 'vitest';
import { getStopDetails, type Tags } from './osm-tags.ts';

const truckParking = { amenity: 'parking', hgv: 'yes' };

test.each<Tags>([
  truckParking,
  { amenity: 'parking', hgv: 'designated', access: 'no' },
  { amenity: 'parking', 'capacity:hgv': '40' },
  { highway: 'services' },
  { highway: 'rest_area' },
  { ...truckParking, maxheight: '4.5' },
  { ...truckParking, maxheight: 'none' },
  { ...truckParking, maxheight: `14'6"` },
])('%j is truck parking', (tags) => {
  expect(getStopDetails(tags)).toMatchObject({ kind: 'parking', truckAccessible: true });
});

test.each<Tags>([
  { amenity: 'parking' },
  { amenity: 'parking', 'capacity:hgv': '0' },
  { highway: 'rest_area', hgv: 'no' },
  { highway: 'services', access: 'private' },
  { ...truckParking, parking: 'underground' },
  { ...truckParking, parking: 'multi-storey' },
  { ...truckParking, maxheight: '3,5 m' },
  { ...truckParking, maxheight: `6'6"` },
  { ...truckParking, maxweight: '3.5' },
  { ...truckParking, maxweight: '3500 kg' },
  { highway: 'primary', hgv: 'yes' },
])('%j is not a stop', (tags) => {
  expect(getStopDetails(tags)).toBeUndefined();
});

test('security tags become features', () => {
  const tags = {
    ...truckParking,
    supervised: 'yes',
    surveillance: 'no',
    barrier: 'fence',
    lit: '24/7',
  };

  expect(getStopDetails(tags)?.securityFeatures).toEqual(['guard', 'fence', 'lighting']);
});
