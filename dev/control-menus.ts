import isEqual from 'lodash/isEqual';
import { useControls, type Controls } from './controls';
import { BILLING_OUTCOMES } from './fake-billing';

function createMenu<Key extends keyof Controls>(
  title: string,
  key: Key,
  options: Record<string, Controls[Key]>,
) {
  const labels = Object.keys(options);
  return {
    title,
    labels,
    getSelectedLabel: (controls: Controls) =>
      labels.find((label) => isEqual(options[label], controls[key])) ?? '',
    selectOption: (label: string) => useControls.setState({ [key]: options[label] }),
  };
}

function labelValues<const Value extends string>(values: readonly Value[]): Record<string, Value> {
  return Object.fromEntries(values.map((value) => [value, value]));
}

/** The choices that the preview's panel and the phone's dev menu offer. */
export const CONTROL_MENUS = [
  createMenu('Server', 'server', labelValues(['real', 'memory'])),
  createMenu('Network', 'isOffline', { online: false, offline: true }),
  createMenu('Storage', 'isStorageFull', { available: false, full: true }),
  createMenu('Billing', 'billingOutcome', labelValues(BILLING_OUTCOMES)),
  createMenu('Fault', 'fault', {
    none: null,
    'delay 5 s': { type: 'delay', delayMs: 5000 },
    'drop request': { type: 'dropRequest' },
    'lose response': { type: 'loseResponse' },
    'refuse 401': { type: 'refuse', status: 401 },
    'refuse 422': { type: 'refuse', status: 422 },
    'refuse 500': { type: 'refuse', status: 500 },
    'captive portal': { type: 'captivePortal' },
  }),
  createMenu(
    'Fault route',
    'faultRoute',
    labelValues([
      '*',
      'PUT /shipments/{id}',
      'PUT /shipments/{id}/pdf',
      'PUT /fleet/{id}',
      'GET /changes',
      'POST /number-blocks',
      'GET /me',
      'POST /auth/code',
      'POST /auth/verify',
      'POST /billing/receipts',
      'GET /postal',
      'GET /stops',
    ]),
  ),
];
