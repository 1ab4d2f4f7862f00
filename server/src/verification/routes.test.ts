import { describe, expect, test } from 'vitest';
import {
  YEAR,
  appendEvent,
  createCancellation,
  createDelivery,
  createExpiredShipment,
  createIssueEvent,
  createParty,
  createPdf,
  createShipment,
  createVehicleChange,
  getPdf,
} from '../../test/shipment-fixtures.ts';
import { setUpApp, setUpShipmentClient } from '../../test/suite.ts';
import type { IssuedShipment } from '../shipments/record-schemas.ts';
import { MAX_FAILED_LOOKUPS_PER_MINUTE } from './routes.ts';

const app = await setUpApp();
const client = await setUpShipmentClient(app);

const UNKNOWN_TOKEN = 'A'.repeat(22);
const ACCEPT_JSON = { accept: 'application/json' };

function requestLink(route: string, token: string, headers: Record<string, string> = {}) {
  return app.inject({ url: `/${route}/${token}`, headers });
}

async function getPage(shipment: IssuedShipment, headers?: Record<string, string>) {
  await client.storeShipment(shipment);
  return (await requestLink('verify', shipment.verifyToken, headers)).body;
}

describe('GET /deca/:token', () => {
  test.each(['text/html', 'application/json', '*/*'])(
    'law 1.12: downloads the PDF with Accept: %s',
    async (accept) => {
      const event = createIssueEvent();
      const { verifyToken } = await client.storeShipment(createShipment({ events: [event] }));
      const response = await requestLink('deca', verifyToken, { accept });
      expect(response.rawPayload).toEqual(getPdf(event.controlPdfKey));
      expect(response.headers).toMatchObject({
        'content-type': 'application/pdf',
        'content-disposition': `attachment; filename="DeCA ${YEAR}-0007.pdf"`,
      });
    },
  );

  test.each([createVehicleChange(), createDelivery(), createCancellation()])(
    'law 1.14: serves the new PDF at the same URL once $type',
    async (event) => {
      const shipment = await client.storeShipment(createShipment());
      await client.storeShipment(appendEvent(shipment, event));
      expect((await requestLink('deca', shipment.verifyToken)).rawPayload).toEqual(
        getPdf(event.controlPdfKey),
      );
    },
  );

  test('does not serve a PDF that no record names', async () => {
    const event = createIssueEvent();
    const { id, verifyToken } = await client.storeShipment(createShipment({ events: [event] }));
    await client.putPdf(id, createPdf());
    expect((await requestLink('deca', verifyToken)).rawPayload).toEqual(
      getPdf(event.controlPdfKey),
    );
  });
});

describe('GET /verify/:token', () => {
  test('returns number, status and version as JSON', async () => {
    const body = await getPage(appendEvent(createShipment(), createDelivery()), ACCEPT_JSON);
    expect(JSON.parse(body)).toEqual({ number: `${YEAR}-0007`, status: 'delivered', version: 2 });
  });

  test('acceptance check 11: the page shows the number and status', async () => {
    expect(await getPage(createShipment())).toContain(`${YEAR}-0007 · Emitido · versión 1`);
  });

  test('a cancelled document says so and names its replacement', async () => {
    const page = await getPage(appendEvent(createShipment(), createCancellation()), {
      'accept-language': 'en',
    });
    expect(page).toContain('· Cancelled ·');
    expect(page).toContain(`replaced by document ${YEAR}-0008`);
    expect(page).not.toContain('Registered');
  });

  test('law 1.14: strikes out only the plate that was replaced', async () => {
    const page = await getPage(appendEvent(createShipment(), createVehicleChange()));
    expect(page).toContain('<s>4821 LKM</s>');
    expect(page).toContain('7310 MBC');
  });

  test("prints times in the shipment's time zone", async () => {
    expect(await getPage(createShipment({ timeZone: 'Atlantic/Canary' }))).toContain(
      `10/01/${YEAR} 08:41`,
    );
  });

  test("law 1.18: holds no signature, price, or person's name or ID", async () => {
    const delivery = createDelivery();
    const page = await getPage(appendEvent(createShipment(), delivery));
    expect(page).not.toMatch(/Marta|Jordi|Luis|Ferrer|12345678Z|X1234567L|640[.,]75/);
    expect(page).not.toContain(delivery.signature.svgPath.slice(0, 20));
  });

  test('law 1.18: names neither the sender nor the recipient', async () => {
    const parties = { sender: createParty('Envases Norte'), recipient: createParty('Ana Vidal') };
    expect(await getPage(createShipment(parties))).not.toMatch(/Envases Norte|Ana Vidal/);
  });

  test('law 1.18: masks names and ID numbers in the observations', async () => {
    const drivers = [{ name: 'Marta Ibáñez Roca', idNumber: '12345678Z' }];
    const observations = 'Llamar a MARTA IBANEZ, DNI 12.345.678-z, al llegar';
    expect(await getPage(createShipment({ drivers, observations }))).toContain(
      'Llamar a [dato personal omitido], DNI [dato personal omitido], al llegar',
    );
  });

  test("case 5: shows users' text complete and escaped", async () => {
    const observations = `<b title="x">${'á'.repeat(600)}`;
    const page = await getPage(
      createShipment({ contractualShipper: createParty('Pérez & Hijos <Norte> SL'), observations }),
    );
    expect(page).toContain('Pérez &amp; Hijos &lt;Norte&gt; SL');
    expect(page).toContain(`&lt;b title=&quot;x&quot;&gt;${'á'.repeat(600)}`);
  });

  test.each([
    ['', 'es-ES,es;q=0.9,en;q=0.8', 'es'],
    ['', 'en-GB,en;q=0.9,es;q=0.8', 'en'],
    ['', 'ca-ES,en;q=0.5', 'es'],
    ['', 'fr-FR', 'en'],
    ['?lang=es', 'en', 'es'],
    ['?lang=xx', 'es', 'es'],
  ])('with query "%s" and Accept-Language %s is in %s', async (query, acceptLanguage, expected) => {
    const { verifyToken } = await client.storeShipment(createShipment());
    const response = await requestLink('verify', verifyToken + query, {
      'accept-language': acceptLanguage,
    });
    expect(response.body).toContain(`<html lang="${expected}">`);
  });
});

test('the download answers 304 until there is a new version', async () => {
  const shipment = await client.storeShipment(createShipment());
  const { etag } = (await requestLink('deca', shipment.verifyToken)).headers;
  const headers = { 'if-none-match': `"other", W/${etag}` };
  expect(await requestLink('deca', shipment.verifyToken, headers)).toMatchObject({
    statusCode: 304,
    body: '',
    headers: { etag },
  });
  await client.storeShipment(appendEvent(shipment, createCancellation()));
  expect((await requestLink('deca', shipment.verifyToken, headers)).statusCode).toBe(200);
});

describe.each(['deca', 'verify'])('the public route /%s', (route) => {
  test('forbids indexing, referrers, scripts and unvalidated caching', async () => {
    const { verifyToken } = await client.storeShipment(createShipment());
    expect((await requestLink(route, verifyToken)).headers).toMatchObject({
      'x-robots-tag': 'noindex',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'cache-control': 'private, no-cache',
    });
  });

  test.each([UNKNOWN_TOKEN, 'cut-short', '%00'])(
    'answers the token %s with the 404 page',
    async (token) => {
      const response = await requestLink(route, token);
      expect(response).toMatchObject({ statusCode: 404, headers: { 'cache-control': 'no-store' } });
      expect(response.body).toContain('Puede que todavía no se haya subido');
    },
  );

  test('answers 404 as JSON on request', async () => {
    expect((await requestLink(route, UNKNOWN_TOKEN, ACCEPT_JSON)).json().code).toBe('not_found');
  });

  test('answers 410 with no details after retention', async () => {
    const { verifyToken, number } = await client.storeShipment(createExpiredShipment());
    const response = await requestLink(route, verifyToken);
    expect(response.statusCode).toBe(410);
    expect(response.body).toContain('Este enlace ha caducado');
    expect(response.body).not.toContain(number);
  });

  test('limits failed look-ups only', async () => {
    const { verifyToken } = await client.storeShipment(createShipment());
    const remoteAddress = route === 'deca' ? '192.0.2.1' : '192.0.2.2';
    async function getStatusCodes(token: string) {
      const requests = Array.from({ length: MAX_FAILED_LOOKUPS_PER_MINUTE }, () =>
        app.inject({ url: `/${route}/${token}`, remoteAddress }),
      );
      return [...new Set((await Promise.all(requests)).map((response) => response.statusCode))];
    }
    expect(await getStatusCodes(verifyToken)).toEqual([200]);
    expect(await getStatusCodes(UNKNOWN_TOKEN)).toEqual([404]);
    expect(await getStatusCodes(UNKNOWN_TOKEN)).toEqual([429]);
    expect(await getStatusCodes(verifyToken)).toEqual([200]);
    expect((await requestLink(route, UNKNOWN_TOKEN)).statusCode).toBe(404);
  });
});
