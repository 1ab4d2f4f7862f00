import type { postal as english } from '../en/postal';

export const postal: typeof english = {
  town: 'Población',
  postalCode: 'Código postal',
  address: 'Dirección',
  addressPlaceholder: 'Calle, polígono o nave',
  severalCodes: '{{town}} tiene varios códigos postales',
  miss: 'No encontramos el código postal de esta población. Escríbelo si lo sabes.',
  offline: 'Ahora no se puede buscar el código postal. Escríbelo si lo sabes.',
  useCurrentTown: 'Usar la población donde estoy',
  locating: 'Buscando dónde estás…',
  locationDenied:
    'Arriero no tiene permiso de ubicación. Actívalo en los ajustes del móvil o escribe la población.',
  locationFailed: 'No hemos podido saber dónde estás. Vuelve a intentarlo o escribe la población.',
};
