import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { registerPasskey } from './authenticator.ts';
import { createShipmentClient } from './shipment-client.ts';
import {
  createDraft,
  createIssueEvent,
  createPdfKey,
  createShipment,
  getPdf,
  ISSUED_AT,
} from './shipment-fixtures.ts';

export type AccountData = Awaited<ReturnType<typeof createAccountData>>;

/** Creates an account with one record of each kind. All but the issued one contain `marker`. */
export async function createAccountData(app: FastifyInstance) {
  const user = await createShipmentClient(app);
  const marker = randomUUID();
  const pdfKey = createPdfKey();
  const events = [createIssueEvent({ controlPdfKey: pdfKey })];
  const shipment = await user.storeShipment(createShipment({ events }));
  const driver = {
    kind: 'driver',
    id: randomUUID(),
    updatedAt: ISSUED_AT,
    fullName: marker,
    idNumber: '',
  };

  await user.putShipment(createDraft({ observations: marker }));
  await user.putPdf(randomUUID(), Buffer.from(`%PDF-1.7 ${marker}`));
  await user.putFleetRecord(driver);
  await user.requestNumberBlock({ deviceId: marker, year: 2027, blockIndex: 0 });
  await registerPasskey(app, user.headers);
  const passkeyId: string = (await user.sendRequest({ url: '/me/passkeys' })).json().passkeys[0].id;
  return { user, marker, shipment, pdfKey, pdf: getPdf(pdfKey), driver, passkeyId };
}
