export { sampleFleet } from './sample-fleet';
export { seedAccount, type Seed } from './seed-account';
export {
  copyWithNewIds,
  createIssuedShipments,
  lengthenNames,
  shiftDatesToToday,
} from './transform-samples';
