import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_NOW } from '@dev/sample-time';
import { samples } from '@dev/samples';
import {
  advanceTime,
  pickDate,
  renderApp,
  type RenderAppOptions,
  type TestApp,
} from '@dev/testing';
import { STALL_TIMEOUT_MS } from './use-export';

const EMAIL = 'marta@example.com';

async function pressControl(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function queueUpload(app: TestApp) {
  await app.setOffline(true);
  const vehicle = {
    kind: 'vehicle',
    id: app.services.crypto.createUuid(),
    plate: '1111 BBB',
  } as const;
  await act(() => app.getAccount().saveFleetRecord(vehicle));
}

describe('the Settings tab', () => {
  const openSettings = (options?: RenderAppOptions) =>
    renderApp({ initialUrl: '/settings', ...options });

  test('shows the address and the quota', async () => {
    await openSettings({ profile: { freeUsed: 7 } });
    expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Free plan.*7 of 10 used/ })).toBeOnTheScreen();
  });

  test('the language changes at once and is kept', async () => {
    const app = await openSettings();
    await pressControl(/Language/);
    await pressControl(/Español/, 'radio');
    await screen.findByText('Idioma');
    await app.relaunch('/settings');
    expect(await screen.findByText('Idioma')).toBeOnTheScreen();
  });

  test('the theme reaches the native views', async () => {
    const app = await openSettings();
    await pressControl(/Theme/);
    await pressControl(/Dark/, 'radio');
    expect(app.services.display.theme?.preference).toBe('dark');
  });

  test('signing out returns to sign-in', async () => {
    const app = await openSettings();
    await pressControl(/Sign out$/);
    await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  });

  test('signing out warns of uploads that are waiting, and can be declined', async () => {
    const app = await openSettings();
    await queueUpload(app);
    app.services.dialogs.answer = false;
    await pressControl(/Sign out$/);
    expect(app.services.dialogs.questions).toMatchObject([
      { title: '1 change has not been uploaded' },
    ]);
    expect(app.getPathname()).toBe('/settings');
  });

  test.each([
    [false, 'All other phones are signed out'],
    [true, 'We could not reach the server. Check your signal and try again.'],
  ])('signing out the other phones with isOffline %s says "%s"', async (isOffline, toast) => {
    const app = await openSettings();
    await app.setOffline(isOffline);
    await pressControl(/Sign out of all other phones/);
    await waitFor(() => expect(app.services.dialogs.toasts).toEqual([toast]));
  });

  test('About shows the ADR edition and the credits', async () => {
    await openSettings();
    await pressControl(/About/);
    expect(await screen.findByText(/^ADR 20\d\d, most common entries/)).toBeOnTheScreen();
    expect(screen.getByText(/GeoNames/)).toBeOnTheScreen();
  });

  test('a question opens its answer', async () => {
    await openSettings();
    await pressControl(/Common questions/);
    await pressControl(/Can I issue with no signal/);
    expect(screen.getByText(/The PDFs are made on your phone/)).toBeOnTheScreen();
  });

  test.each([
    ['/legal/terms', 'Signatures and the CMR'],
    ['/legal/privacy', 'Your rights'],
  ])('%s opens when signed out', async (initialUrl, heading) => {
    await renderApp({ isSignedIn: false, initialUrl });
    expect(await screen.findByText(heading)).toBeOnTheScreen();
  });
});

describe('passkeys', () => {
  function openPasskeys(initialCount: number) {
    const passkey = { id: 'passkey-1', createdAt: SAMPLE_NOW };
    const passkeys = Array(initialCount).fill(passkey);
    return renderApp({
      initialUrl: '/account/passkeys',
      beforeLaunch({ server }) {
        server.stubRoute('GET /me/passkeys', () => ({ passkeys }));
        server.stubRoute('POST /me/passkeys/options', () => ({ challengeId: '1', options: {} }));
        server.stubRoute('POST /me/passkeys', () => void passkeys.push(passkey));
        server.stubRoute('DELETE /me/passkeys/{id}', () => void passkeys.pop());
      },
    });
  }

  test('an added passkey is listed', async () => {
    const app = await openPasskeys(0);
    app.services.passkeys.result = { id: 'credential' };
    await pressControl('Add a passkey');
    expect(await screen.findByText('Added 10/01/2027 09:41')).toBeOnTheScreen();
  });

  test("the authenticator's refusal is explained", async () => {
    const app = await openPasskeys(0);
    app.services.passkeys.result = new Error('InvalidStateError');
    await pressControl('Add a passkey');
    expect(await screen.findByText('The passkey could not be added')).toBeOnTheScreen();
  });

  test('a removed passkey leaves the list', async () => {
    await openPasskeys(1);
    await pressControl(/Remove the passkey/);
    expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
  });

  test('a removal without signal keeps the passkey and says why', async () => {
    const app = await openPasskeys(1);
    await screen.findByText(/^Added/);
    await app.setOffline(true);
    await pressControl(/Remove the passkey/);
    expect(await screen.findByText(/could not reach the server/)).toBeOnTheScreen();
    expect(screen.getByText(/^Added/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  async function openExport() {
    const queries: string[] = [];
    const app = await renderApp({ initialUrl: '/account/export', shipments: [samples.national] });
    app.server.stubRoute('GET /me/export', ({ query }) => {
      queries.push(query.toString());
      return new Response('PK');
    });
    await screen.findByText('1 shipment in these dates');
    return { ...app, queries };
  }

  test('downloads the range and shares the file', async () => {
    const { services, queries } = await openExport();
    await pressControl(/Issued from/);
    await pickDate('2026-11-05T12:00:00Z');
    await pressControl('Export');
    await waitFor(() =>
      expect(services.sharing.sharedFiles).toMatchObject([
        { fileName: 'Arriero 2026-11-05 2027-01-10.zip' },
      ]),
    );
    expect(queries).toEqual(['from=2026-11-05&to=2027-01-10&language=en']);
  });

  test('a preset without shipments says so and cannot be exported', async () => {
    await openExport();
    await pressControl('Last year', 'radio');
    expect(screen.getByText('No shipments were issued in these dates')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });

  test('a reversed range has its error at the field', async () => {
    await openExport();
    await pressControl(/Issued from/);
    await pickDate('2027-03-01T12:00:00Z');
    expect(screen.getByText('It cannot be before the first date')).toBeOnTheScreen();
  });

  test('shows the progress, and fails once the download stalls', async () => {
    const { services } = await openExport();
    jest.spyOn(services.files, 'downloadFile').mockImplementation(({ onProgress, signal }) => {
      onProgress(2_400_000);
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    });
    await pressControl('Export');
    await screen.findByText('2.4 MB downloaded');
    await advanceTime(STALL_TIMEOUT_MS);
    expect(await screen.findByText('The export did not finish')).toBeOnTheScreen();
  });

  test('cancelling shares nothing and shows no error', async () => {
    const { faults, services } = await openExport();
    faults.setFault('GET /me/export', { type: 'delay', delayMs: 10_000 });
    await pressControl('Export');
    await pressControl('Cancel');
    await advanceTime(20_000);
    expect(services.sharing.sharedFiles).toEqual([]);
    expect(screen.queryByText('The export did not finish')).toBeNull();
  });
});

describe('deleting the account', () => {
  const openDeletion = () =>
    renderApp({ initialUrl: '/account/delete', shipments: [samples.national] });

  async function submitCode(getCode: () => string | undefined) {
    await pressControl('Send me a code');
    await fireEvent.changeText(await screen.findByLabelText('Six-digit code'), getCode());
    await pressControl('Delete for good');
  }

  async function countAccountKeys({ services }: TestApp): Promise<number> {
    return (await services.keyValueStore.getAllKeys()).filter((key) => key.startsWith('accounts/'))
      .length;
  }

  test('offers the export of everything first', async () => {
    await openDeletion();
    await pressControl(/Export my documents first/);
    expect(await screen.findByRole('radio', { name: 'Everything' })).toBeChecked();
  });

  test('warns of waiting uploads until they are uploaded', async () => {
    const app = await openDeletion();
    await queueUpload(app);
    expect(screen.getByText('1 change has not been uploaded')).toBeOnTheScreen();
    await app.setOffline(false);
    await waitFor(() => expect(screen.queryByText(/not been uploaded/)).toBeNull());
  });

  test('the e-mailed code erases the phone and returns to sign-in', async () => {
    const app = await openDeletion();
    await submitCode(() => app.server.getLastCode(EMAIL));
    await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
    expect(await countAccountKeys(app)).toBe(0);
  });

  test('a wrong code erases nothing', async () => {
    const app = await openDeletion();
    await submitCode(() => '000000');
    expect(await screen.findByText('Code invalid or expired')).toBeOnTheScreen();
    expect(await countAccountKeys(app)).toBeGreaterThan(0);
  });

  test('a failed request erases nothing', async () => {
    const app = await openDeletion();
    app.faults.setFault('DELETE /me', { type: 'refuse', status: 500 });
    await submitCode(() => app.server.getLastCode(EMAIL));
    expect(await screen.findByText(/could not reach the server/)).toBeOnTheScreen();
    expect(await countAccountKeys(app)).toBeGreaterThan(0);
  });
});
