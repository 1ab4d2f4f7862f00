import { fireEvent, screen } from '@testing-library/react-native';
import { samples } from '@dev/samples';
import { advanceTime } from '@dev/testing';
import {
  drawStroke,
  fillField,
  fireTouch,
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

const CLOSE_ACTIONS = [
  ['Close', () => fireEvent.press(getField('Close', screen.getAllByLabelText('Close').length - 1))],
  ['the Android back button', () => fireEvent(getField('Signing area'), 'requestClose')],
] as const;

describe('signature pad', () => {
  it.each([['Accept', signOnPad], ...CLOSE_ACTIONS])(
    'is in landscape, and restores portrait on %s',
    async (_name, leavePad) => {
      const app = await openPad('driver');
      expect(app.services.display.orientation).toBe('landscape');

      await leavePad();

      expect(app.services.display.orientation).toBe('portrait');
    },
  );

  it.each(CLOSE_ACTIONS)('asks before %s discards strokes', async (_name, closePad) => {
    const app = await openPad('driver');
    app.services.dialogs.answer = false;
    await drawStroke([100, 50], [400, 150]);

    await closePad();

    expect(app.services.dialogs.questions).toHaveLength(1);
    expect(getField('Signing area')).toBeOnTheScreen();
  });

  it('starts the driver’s signature on an empty canvas', async () => {
    await openPad('sender');

    await signOnPad();

    expect(screen.getByText('Sign here with your finger')).toBeOnTheScreen();
  });

  it('draws with a second finger while a thumb rests, and drops the thumb’s mark', async () => {
    const app = await openPad('driver');
    await fireTouch('Grant', 0, [10, 200]);
    await fireTouch('Start', 0, [10, 200]);

    await fireTouch('Start', 1, [300, 50]);
    await fireTouch('Move', 0, [12, 201]);
    await fireTouch('Move', 1, [392, 142]);
    await fireTouch('End', 1, [392, 142]);
    await fireTouch('End', 0, [12, 201]);
    await pressButton('Accept');

    expect(await loadSignatures(app)).toMatchObject([{ svgPath: 'M208 8q184 184 184 184' }]);
  });

  it('prefills the substitute’s name and reason when signing again', async () => {
    const signatures = samples.national.signatures.map((signature) => ({
      ...signature,
      signerName: 'Pau Roig',
      onBehalfOfReason: 'Nave cerrada',
    }));
    await openDraft({ signatures: signatures.slice(0, 1) });

    await pressButton(/Sign again/);

    expect(getField('Name of the signer')).toHaveDisplayValue('Pau Roig');
    expect(getField('Reason')).toHaveDisplayValue('Nave cerrada');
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
