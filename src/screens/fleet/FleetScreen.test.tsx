import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderApp } from '@dev/testing';
import { fillField, pressButton } from '@dev/testing/wizard';

const renderFleet = () => renderApp({ initialUrl: '/fleet' });
const getRow = (name: RegExp) => within(screen.getByRole('button', { name }));

test('case 4: an added plate is listed in upper case', async () => {
  await renderFleet();
  await pressButton('Add trailer');
  await fillField('Trailer plate', 'r7741bcd');
  await pressButton('Save');
  expect(await screen.findByText('R 7741 BCD')).toBeOnTheScreen();
});

test('an edited carrier shows its new name', async () => {
  await renderFleet();
  await pressButton(/Transportes Ibáñez/);
  await fillField('Company or full name', 'Ibáñez Logística SL');
  await pressButton('Save');
  expect(await screen.findByText('Ibáñez Logística SL')).toBeOnTheScreen();
});

test('marking a vehicle as the default unmarks the previous one', async () => {
  await renderFleet();
  await pressButton(/7305 MBF/);
  await fireEvent.press(screen.getByRole('switch', { name: 'Use by default' }));
  await pressButton('Save');
  expect(getRow(/7305 MBF/).getByText('Default')).toBeOnTheScreen();
  expect(getRow(/4821 LKM/).queryByText('Default')).toBeNull();
});

test('a deleted driver leaves the list', async () => {
  await renderFleet();
  await pressButton(/Marta Ibáñez Roca/);
  await pressButton('Delete driver');
  expect(screen.queryByText('Marta Ibáñez Roca')).toBeNull();
});

test('declining to discard keeps the typed plate', async () => {
  const app = await renderFleet();
  app.services.dialogs.answer = false;
  await pressButton('Add vehicle');
  await fillField('Vehicle plate', '9021 KPT');
  await pressButton('Close');
  expect(await screen.findByDisplayValue('9021 KPT')).toBeOnTheScreen();
});

test('a failed write is shown in the editor', async () => {
  const app = await renderFleet();
  await pressButton('Add vehicle');
  await fillField('Vehicle plate', '9021 KPT');
  app.services.keyValueStore.beforeWrite = () => {
    throw new Error('No space left on device');
  };
  await pressButton('Save');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});
