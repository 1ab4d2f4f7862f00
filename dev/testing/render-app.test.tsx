import { screen } from '@testing-library/react-native';
import { samples } from '../samples';
import { renderApp } from '.';

test('a signed-out app opens on the sign-in screen', async () => {
  const app = await renderApp({ isSignedIn: false });
  expect(await screen.findByText(app.t('signIn.welcome.useEmail'))).toBeOnTheScreen();
});

test('a relaunch without a network shows the seeded shipments from storage', async () => {
  const app = await renderApp({ shipments: [samples.national] });
  await app.setOffline(true);
  await app.relaunch();
  expect(await screen.findByText(/2027-0001/)).toBeOnTheScreen();
});
