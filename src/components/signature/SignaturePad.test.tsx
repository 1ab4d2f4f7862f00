import { fireEvent, screen } from '@testing-library/react-native';
import { samples } from '@dev/samples';
import { advanceTime } from '@dev/testing';
import {
  drawStroke,
  fillField,
  getField,
  loadStoredDrafts,
  openDraft,
  pressButton,
  signOnPad,
  typeText,
} from '@dev/testing/wizard';

async function openPad(role: 'sender' | 'driver') {
  const app = await openDraft({}, { shipments: [samples.national] });
  await pressButton(`Sign as ${role}`);
  return app;
}

async function loadSignatures(app: Awaited<ReturnType<typeof openPad>>) {
  await advanceTime(500);
  return (await loadStoredDrafts(app)).flatMap(({ signatures }) => signatures);
}

const resizeCanvas = (width: number, height: number) =>
  fireEvent(getField('Signing area'), 'layout', { nativeEvent: { layout: { width, height } } });

describe('signature pad', () => {
  it.each([
    ['Accept', signOnPad],
    [
      'Close',
      () => fireEvent.press(getField('Close', screen.getAllByLabelText('Close').length - 1)),
    ],
    ['the Android back button', () => fireEvent(getField('Signing area'), 'requestClose')],
  ])('is in landscape, and restores portrait on %s', async (_name, leavePad) => {
    const app = await openPad('driver');
    expect(app.services.display.orientation).toBe('landscape');

    await leavePad();

    expect(app.services.display.orientation).toBe('portrait');
  });

  it('case 10: refuses a dot alone', async () => {
    await openPad('driver');

    await drawStroke([200, 100]);
    await pressButton('Accept');

    expect(screen.getByText(/A dot is not enough/)).toBeOnTheScreen();
  });

  it('case 10: keeps two strokes undistorted through two rotations', async () => {
    const app = await openPad('driver');
    await resizeCanvas(700, 220);
    await drawStroke([300, 50], [392, 142]);
    await drawStroke([392, 50], [300, 142]);

    await resizeCanvas(350, 600);
    await resizeCanvas(700, 220);
    await pressButton('Accept');

    expect(await loadSignatures(app)).toMatchObject([
      { svgPath: 'M208 8q184 184 184 184M392 8q-184 184-184 184' },
    ]);
  });

  it('Clear empties the canvas', async () => {
    await openPad('driver');
    await drawStroke([100, 50], [400, 150]);

    await pressButton('Clear');

    expect(screen.getByText('Sign here with your finger')).toBeOnTheScreen();
  });

  it('requires the signer’s name, and suggests earlier ones', async () => {
    await openPad('sender');
    await typeText('Name of the signer', ' ');
    await signOnPad();
    expect(screen.getByText('Enter the name')).toBeOnTheScreen();

    await pressButton('Jordi Vila');

    expect(getField('Name of the signer')).toHaveDisplayValue('Jordi Vila');
  });

  it('records who signs on someone’s behalf, and why', async () => {
    const app = await openPad('sender');
    await fireEvent.press(screen.getByRole('checkbox', { name: 'On their behalf' }));
    await fillField('Name of the signer', 'Marta Ibáñez');
    await signOnPad();
    expect(screen.getByText('Give the reason')).toBeOnTheScreen();

    await fillField('Reason', 'Nave cerrada');
    await pressButton('Accept');

    expect(await loadSignatures(app)).toMatchObject([
      { role: 'sender', signerName: 'Marta Ibáñez', onBehalfOfReason: 'Nave cerrada' },
    ]);
  });

  it('law 2.8: shows the signer a privacy notice', async () => {
    await openPad('sender');

    await pressButton(/Your name and signature go on this shipment's waybill only/);

    expect(screen.getByText(/You can ask the carrier for access/)).toBeOnTheScreen();
  });
});
