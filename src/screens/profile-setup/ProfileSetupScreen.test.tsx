import { screen } from '@testing-library/react-native';
import { renderApp } from '@dev/testing';
import { fillField, pressButton } from '@dev/testing/wizard';

async function fillCarrier(taxId: string) {
  const app = await renderApp({ fleet: [] });
  await screen.findByText('Your company');
  await fillField('Company or full name', 'Portes Calvet SL');
  await fillField('Tax ID', taxId);
  await fillField('Address', 'Calle Mayor 1, 43204 Reus');
  return app;
}

test('case 2: the tax ID is stored without its prefix and separators', async () => {
  const app = await fillCarrier('es b-12.345.674');
  await pressButton('Start issuing');
  await screen.findByText('No shipments yet');
  expect(app.getAccount().store.getState().fleet.carrier?.taxId).toBe('B12345674');
});

test('case 2: a wrong check digit gets a message at the field', async () => {
  await fillCarrier('B12345675');
  await pressButton('Start issuing');
  expect(await screen.findByText(/not a valid NIF/)).toBeOnTheScreen();
});

test('the first vehicle becomes the default', async () => {
  const app = await fillCarrier('B12345674');
  await fillField('Vehicle plate', '4821-lkm');
  await pressButton('Start issuing');
  await screen.findByText('No shipments yet');
  const { vehicles, accountDefaults } = app.getAccount().store.getState().fleet;
  expect(vehicles).toMatchObject([{ id: accountDefaults.vehicleId, plate: '4821 LKM' }]);
});
