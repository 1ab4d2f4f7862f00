import type { IssuedShipment } from '@/domain/types';
import cancelled from './cancelled.json';
import dangerousGoods from './dangerous-goods.json';
import delivered from './delivered.json';
import international from './international.json';
import national from './national.json';
import vehicleChanged from './vehicle-changed.json';

/**
 * Invented shipments of one account. Their PDF keys are placeholders. TypeScript widens the
 * literals of a JSON import, so samples.test.ts checks each file against the API's schema.
 */
export const samples = {
  national: national as IssuedShipment,
  delivered: delivered as IssuedShipment,
  vehicleChanged: vehicleChanged as IssuedShipment,
  cancelled: cancelled as IssuedShipment,
  dangerousGoods: dangerousGoods as IssuedShipment,
  international: international as IssuedShipment,
};
