import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { samples } from '@dev/samples';
import { advanceTime, pickDate, renderApp, type TestApp } from '@dev/testing';
import { fillField, openDraft, pressButton, signOnPad } from '@dev/testing/wizard';
import type { IssuedShipment } from '@/domain/types';
import type { SheetProps } from '@/services';

const { national } = samples;

async function openShipment(shipment: IssuedShipment = national) {
  const app = await renderApp({ shipments: [shipment], initialUrl: `/shipment/${shipment.id}` });
  await screen.findByRole('button', { name: 'More actions' });
  return app;
}

async function chooseAction(name: string | RegExp) {
  await pressButton('More actions');
  await pressButton(name);
}

async function chooseOption(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

async function signAsRecipient() {
  await pressButton('Sign as recipient');
  await fillField('Name of the signer', 'Nuria Calvet');
  await signOnPad();
}

const loadNational = (app: TestApp) => app.getAccount().loadShipment(national.id);

describe('QR codes', () => {
  test('a national shipment shows the code of the control document first', async () => {
    await openShipment();
    expect(screen.getByLabelText('QR code: Control document')).toBeOnTheScreen();
  });

  test('an international shipment shows the verification code first', async () => {
    await openShipment(samples.international);
    expect(screen.getByLabelText('QR code: Verification page')).toBeOnTheScreen();
  });
});

describe('the actions sheet', () => {
  const DISMISSAL_MS = 60_000;

  /** Keeps its content until a closing animation has ended, as the native sheets do. */
  function AnimatedSheet({ isOpen, children }: SheetProps) {
    const [isMounted, setIsMounted] = useState(isOpen);
    if (isOpen && !isMounted) setIsMounted(true);
    useEffect(() => {
      if (isOpen) return;
      const timer = setTimeout(() => setIsMounted(false), DISMISSAL_MS);
      return () => clearTimeout(timer);
    }, [isOpen]);
    return isMounted ? children : null;
  }

  test('navigates only after it has left the screen', async () => {
    const initialUrl = `/shipment/${national.id}`;
    const views = { Sheet: AnimatedSheet };
    const app = await renderApp({ shipments: [national], initialUrl, views });
    await chooseAction('Show for inspection');
    expect(app.getPathname()).toBe(initialUrl);
    await advanceTime(DISMISSAL_MS);
    expect(app.getPathname()).toBe(`/inspection/${national.id}`);
  });
});

describe('sharing', () => {
  test.each([
    [/^Control document/, 'DeCA 2027-0001.pdf'],
    [/^Waybill/, 'Carta de porte 2027-0001.pdf'],
  ])('%s is shared as %s', async (choice, fileName) => {
    const app = await openShipment();
    await pressButton('Share');
    await pressButton(choice);
    expect(app.services.sharing.sharedFiles).toMatchObject([{ fileName }]);
  });

  test('the shared link is the direct download', async () => {
    const app = await openShipment();
    await pressButton('Share');
    await pressButton(/^Link to/);
    expect(app.services.sharing.sharedTexts[0]).toContain(`/deca/${national.verifyToken}`);
  });
});

describe('delivery', () => {
  test('it is recorded with no signal', async () => {
    const app = await openShipment();
    await app.setOffline(true);
    await pressButton('Record delivery');
    await signAsRecipient();
    await pressButton('Confirm delivery');
    expect(await loadNational(app)).toMatchObject({
      status: 'delivered',
      events: [{}, { signature: { signerName: 'Nuria Calvet' } }],
    });
  });

  test('it needs the signature', async () => {
    await openShipment();
    await pressButton('Record delivery');
    await pressButton('Confirm delivery');
    expect(screen.getByText('The recipient must sign')).toBeOnTheScreen();
  });

  test('a time before the issue is refused', async () => {
    await openShipment();
    await pressButton('Record delivery');
    await pressButton(/^Delivered/);
    await pickDate('2027-01-09T12:00:00Z');
    expect(screen.getByText('It cannot be earlier than the issue')).toBeOnTheScreen();
  });

  test('changing the note after signing clears the signature', async () => {
    await openShipment();
    await pressButton('Record delivery');
    await signAsRecipient();
    await pressButton('Change what was signed?');
    expect(screen.getByRole('button', { name: 'Sign as recipient' })).toBeOnTheScreen();
  });

  test('a failed print keeps the signature for another attempt', async () => {
    const app = await openShipment();
    await pressButton('Record delivery');
    await signAsRecipient();
    app.services.printer.error = new Error('The print job failed');
    await pressButton('Confirm delivery');
    await screen.findByText(/could not be made/);
    app.services.printer.error = undefined;
    await pressButton('Confirm delivery');
    expect(await loadNational(app)).toMatchObject({ status: 'delivered' });
  });

  test('going back with a signature asks first', async () => {
    const app = await openShipment();
    app.services.dialogs.answer = false;
    await pressButton('Record delivery');
    await signAsRecipient();
    await pressButton('Back');
    expect(app.getPathname()).toBe(`/shipment/${national.id}/delivery`);
  });
});

describe('change of vehicle', () => {
  test('it records both plates and the reason in Spanish', async () => {
    const app = await openShipment();
    await chooseAction('Change vehicle or trailer');
    await pressButton(/4821 LKM/);
    await chooseOption(/7305 MBF/);
    await chooseOption('Breakdown');
    await pressButton('Record the change');
    expect(await loadNational(app)).toMatchObject({
      events: [{}, { vehiclePlate: '7305 MBF', trailerPlate: 'R 1934 BCT', reason: 'Avería' }],
    });
  });

  test('law 1.14: it needs a reason', async () => {
    await openShipment();
    await chooseAction('Change vehicle or trailer');
    await pressButton('Record the change');
    expect(screen.getByText('The law requires the reason for the change')).toBeOnTheScreen();
  });
});

describe('cancellation', () => {
  test('declining the question leaves the shipment issued', async () => {
    const app = await openShipment();
    app.services.dialogs.answer = false;
    await chooseAction('Cancel shipment');
    expect(await loadNational(app)).toMatchObject({ status: 'issued' });
  });

  test('a delivered shipment does not offer it', async () => {
    await openShipment(samples.delivered);
    await pressButton('More actions');
    expect(screen.queryByText('Cancel shipment')).toBeNull();
  });
});

describe('uploads', () => {
  test('law 1.13: an offline issue says that inspectors cannot download it yet', async () => {
    const app = await openDraft({ signatures: national.signatures });
    await app.setOffline(true);
    await pressButton('Issue');
    expect(await screen.findByText(/Inspectors can download it only once/)).toBeOnTheScreen();
  });

  test('a change made offline says that the link is out of date', async () => {
    const app = await openShipment();
    await app.setOffline(true);
    await chooseAction('Cancel shipment');
    expect(await screen.findByText(/QR code gives the earlier version/)).toBeOnTheScreen();
  });

  test('after five failures the retry button uploads the shipment', async () => {
    const app = await openShipment();
    app.faults.setFault('PUT /shipments/{id}', { type: 'refuse', status: 500 });
    await chooseAction('Cancel shipment');
    await advanceTime(7 * 60_000);
    app.faults.clearFaults();
    await pressButton('Retry upload');
    expect(await screen.findByLabelText('Uploaded, Done')).toBeOnTheScreen();
  });
});
