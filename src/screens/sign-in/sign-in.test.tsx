import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, type TestApp } from '@dev/testing';
import { fillField, pressButton } from '@dev/testing/wizard';

const EMAIL = 'nuria@example.com';

async function requestCode(typedEmail = EMAIL): Promise<void> {
  await pressButton('Continue with e-mail');
  await fillField('E-mail', typedEmail);
  await pressButton('Send code');
}

async function enterCode(code: string | undefined): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

function renderSignedOut(): Promise<TestApp> {
  return renderApp({ isSignedIn: false });
}

test('the first sign-in leads to profile setup', async () => {
  const app = await renderSignedOut();
  await requestCode();
  await enterCode(app.server.getLastCode(EMAIL));
  expect(await screen.findByText('Your company')).toBeOnTheScreen();
});

test('an address typed with capitals and spaces gets its code', async () => {
  const app = await renderSignedOut();
  await requestCode(' Nuria@Example.com ');
  expect(app.server.getLastCode(EMAIL)).toMatch(/^\d{6}$/);
});

test('a code pasted with a space is accepted', async () => {
  const app = await renderSignedOut();
  await requestCode();
  await enterCode(app.server.getLastCode(EMAIL)?.replace(/^\d{3}/, '$& '));
  expect(await screen.findByText('Your company')).toBeOnTheScreen();
});

test('a refused code shows "Code invalid or expired"', async () => {
  const app = await renderSignedOut();
  await requestCode();
  await enterCode(app.server.getLastCode(EMAIL) === '000000' ? '111111' : '000000');
  expect(await screen.findByText('Code invalid or expired')).toBeOnTheScreen();
});

test('an unreachable server offers a retry', async () => {
  const app = await renderSignedOut();
  await app.setOffline(true);
  await requestCode();
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a 401 leads to sign-in and names the uploads that are waiting', async () => {
  const app = await renderApp({ initialUrl: '/fleet' });
  app.faults.setFault('*', { type: 'refuse', status: 401 });
  await pressButton('Add vehicle');
  await fillField('Vehicle plate', '9021 KPT');
  await pressButton('Save');
  expect(
    await screen.findByText(/^1 change is saved on this phone/, {}, { timeout: 10_000 }),
  ).toBeOnTheScreen();
});
