import { readFileSync, writeFileSync } from 'node:fs';
import get from 'lodash/get';
import mapValues from 'lodash/mapValues';

/** The responses that the phone acts on or stores, as `[path, method, status]`. */
const VALIDATED_RESPONSES = {
  Profile: ['/me', 'get', 200],
  ChangePage: ['/changes', 'get', 200],
  NumberBlock: ['/number-blocks', 'post', 200],
  PdfAcknowledgement: ['/shipments/{id}/pdf', 'put', 200],
  ShipmentAcknowledgement: ['/shipments/{id}', 'put', 200],
  ShipmentConflict: ['/shipments/{id}', 'put', 409],
  FleetConflict: ['/fleet/{id}', 'put', 409],
} as const;

const openApi = JSON.parse(readFileSync('server/openapi.json', 'utf8'));

const responseSchemas = mapValues(VALIDATED_RESPONSES, ([path, method, status]) => {
  const response = get(openApi, ['paths', path, method, 'responses', status]);
  if (!response) throw new Error(`server/openapi.json has no ${status} for ${method} ${path}`);
  return response.content['application/json'].schema;
});

writeFileSync(
  'src/api/json-schemas.generated.json',
  `${JSON.stringify({ ...openApi.components.schemas, ...responseSchemas }, null, 2)}\n`,
);
