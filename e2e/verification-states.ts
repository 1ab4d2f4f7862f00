import { samples } from '@dev/samples';
import type { App } from './support';
import type { Stack } from './support/stack';

/** Stores the sample shipments, and returns the verification page's URL in each state. */
export async function createVerificationUrls(app: App, stack: Stack) {
  const sources = {
    issued: samples.dangerousGoods,
    delivered: samples.delivered,
    cancelled: samples.cancelled,
    'vehicle-changed': samples.vehicleChanged,
    international: samples.international,
    expired: samples.national,
  };
  const { shipments } = await app.createAccount({ shipments: Object.values(sources) });
  const tokens = shipments.map((shipment) => shipment.verifyToken);
  await stack.runSql('UPDATE shipments SET retained_until = now() WHERE verify_token = $1', [
    tokens.at(-1),
  ]);
  return [
    ...Object.keys(sources).map((state, index) => ({ state, token: tokens[index] })),
    { state: 'not-uploaded', token: 'A'.repeat(22) },
  ].map(({ state, token }) => ({ state, url: `${stack.apiUrl}/verify/${token}` }));
}
