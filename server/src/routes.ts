import { accountRoutes } from './account/routes.ts';
import { adrRoutes } from './adr/routes.ts';
import { associationRoutes } from './auth/association-routes.ts';
import { passkeyRoutes } from './auth/passkey-routes.ts';
import { sessionRoutes } from './auth/session-routes.ts';
import { billingRoutes } from './billing/routes.ts';
import { exportRoutes } from './export/routes.ts';
import { fleetRoutes } from './fleet/routes.ts';
import { healthRoutes } from './health/routes.ts';
import { postalRoutes } from './postal/routes.ts';
import { shipmentRoutes } from './shipments/routes.ts';
import { stopRoutes } from './stops/routes.ts';
import { syncRoutes } from './sync/routes.ts';
import { verificationRoutes } from './verification/routes.ts';

export const publicRoutes = [healthRoutes, associationRoutes, verificationRoutes];

export const signedInRoutes = [
  sessionRoutes,
  passkeyRoutes,
  accountRoutes,
  billingRoutes,
  shipmentRoutes,
  fleetRoutes,
  syncRoutes,
  exportRoutes,
  adrRoutes,
  postalRoutes,
  stopRoutes,
];
