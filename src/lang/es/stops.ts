import type { stops as english } from '../en/stops';

export const stops: typeof english = {
  chooseTrip: 'Elegir viaje',
  departure: 'Salida {{day}} a las {{time}}',
  distance: 'km {{distanceKm}}',
  arrival: 'llegas hacia las {{time}}',
  arrivalOnDay: 'llegada {{day}} hacia las {{time}}',
  kinds: { all: 'Todas', parking: 'Parking', restaurant: 'Restaurantes', hotel: 'Hoteles' },
  unnamed: { parking: 'Parking de camiones', restaurant: 'Restaurante', hotel: 'Hotel' },
  filter: {
    kind: 'Tipo de parada',
    stretch: 'Distancia y hora de llegada',
    wholeRoute: 'Toda la ruta',
    fromDistance: 'Desde el km {{distanceKm}}',
  },
  hours: {
    unknown: 'Horario desconocido',
    opensAt: 'Abre a las {{time}}',
    openUntil: 'Abierto hasta las {{time}}',
    openAllDay: 'Abierto 24 horas',
    localTime: '{{time}}, hora local',
  },
  secure: 'Vigilado',
  truckEntrance: 'Entrada de camiones',
  secureWithEntrance: 'Vigilado · acceso camión',
  entranceUnknown: 'Entrada sin localizar',
  security: {
    certified: 'Certificado',
    guard: 'Vigilante',
    cctv: 'Cámaras',
    accessControl: 'Control de acceso',
    fence: 'Vallado',
    lighting: 'Iluminado',
  },
  onRoute: 'A pie de ruta',
  offRoute: 'A {{offsetKm}} km de la línea recta',
  marker: '{{name}} en el mapa',
  navigateTo: 'Cómo llegar a {{name}}',
  leadsToEntrance: 'El navegador te lleva a la entrada de camiones.',
  leadsToSite: 'Solo se conoce la ubicación del sitio, no su entrada.',
  noMapsApp: 'No se ha podido abrir ninguna app de mapas. Instala una y vuelve a intentarlo.',
  searching: 'Buscando paradas en la ruta',
  searchWithin: 'Buscar a {{radiusKm}} km',
  method:
    'Las paradas más cercanas a menos de {{radiusKm}} km de un punto cada {{spacingKm}} km, en línea recta y a {{speedKmh}} km/h. No salen los parkings de coches ni los sitios cerrados.',
  credits:
    '© Colaboradores de OpenStreetMap · Datos DATEX II de las autoridades viarias · GeoNames',
  noMap: 'Esta versión de la app no tiene mapa. La lista y el navegador funcionan igual.',
  locationDenied: 'Arriero no tiene permiso de ubicación, así que el mapa no muestra dónde estás.',
  earlierResults: 'Estas paradas son de tu última búsqueda.',
  noTrip: {
    title: 'Hoy no tienes viaje',
    chooseMessage: 'Elige un envío para ver dónde aparcar, comer y dormir por el camino.',
    createMessage: 'Crea un envío para ver dónde aparcar, comer y dormir por el camino.',
    create: 'Nuevo envío',
  },
  offline: {
    title: 'Hace falta conexión',
    message: 'Las paradas se cargarán cuando vuelva la cobertura.',
  },
  error: {
    title: 'No se han cargado las paradas',
    message: 'El servidor ha tenido un problema. Vuelve a intentarlo en un momento.',
  },
  unknownTown: {
    title: 'Población sin localizar',
    message:
      'No encontramos «{{town}}». Para planificar este viaje, empieza un borrador con una población cercana más grande.',
  },
  noneNearby: {
    title: 'No hay paradas cerca',
    message:
      'No hemos encontrado nada abierto a menos de {{radiusKm}} km de los puntos de la ruta.',
  },
  noData: {
    title: 'Sin datos de esta zona',
    message: 'Arriero aún no tiene parkings, restaurantes ni hoteles en esta ruta.',
  },
  noMatch: { title: 'Ninguna parada con ese filtro', action: 'Ver todas las paradas' },
};
