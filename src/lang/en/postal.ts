export const postal = {
  town: 'Town',
  postalCode: 'Postal code',
  address: 'Address',
  addressPlaceholder: 'Street, estate or unit',
  severalCodes: '{{town}} has several postal codes',
  miss: 'No postal code found for this town. Type it if you know it.',
  offline: 'The postal code cannot be looked up now. Type it if you know it.',
  useCurrentTown: 'Use the town I am in',
  locating: 'Finding where you are…',
  locationDenied:
    'Location is off for Arriero. Allow it in the phone’s settings, or type the town.',
  locationFailed: 'We could not tell which town this is. Try again, or type it.',
};
