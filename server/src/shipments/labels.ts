const english = {
  carrier: 'Carrier',
  contractualShipper: 'Contractual shipper',
  vehicle: 'Vehicle',
  trailer: 'Trailer',
  loadingTime: 'Loading date',
  observations: 'Observations',
  issued: 'Issued',
  vehicleChanged: 'Vehicle changed',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

const spanish: typeof english = {
  carrier: 'Transportista efectivo',
  contractualShipper: 'Cargador contractual',
  vehicle: 'Vehículo',
  trailer: 'Remolque',
  loadingTime: 'Fecha de carga',
  observations: 'Observaciones',
  issued: 'Emitido',
  vehicleChanged: 'Cambio de vehículo',
  delivered: 'Entregado',
  cancelled: 'Anulado',
};

/** The words for a shipment's fields and events, on the verification page and in the export. */
export const shipmentLabels = { es: spanish, en: english };
