import { fireEvent, screen } from '@testing-library/react-native';
import type { DraftShipment } from '@/domain/types';
import { createCargoDraft, createChosenLine, createImportedTable } from '@dev/adr-fixtures';
import { advanceTime, renderApp, type RenderAppOptions } from '@dev/testing';

function openCargoStep(draft: DraftShipment = createCargoDraft(), options: RenderAppOptions = {}) {
  return renderApp({ shipments: [draft], initialUrl: `/wizard/${draft.id}`, ...options });
}

const typeText = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (role: string, name: string | RegExp) =>
  fireEvent.press(await screen.findByRole(role, { name }));

async function expectNextToBeRefused(message: string | RegExp) {
  await press('button', 'Next');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByText('Step 3 of 4')).toBeOnTheScreen();
}

test('acceptance check 3: UN 1203 fills class 3, packing group II and motor spirit', async () => {
  await openCargoStep();
  await typeText('UN number', 'UN 1203');
  expect(screen.getByText('MOTOR SPIRIT')).toBeOnTheScreen();
  expect(screen.getByText('Class 3 · Group II · Tunnel D/E')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Hazard label 3' })).toBeOnTheScreen();
  expect(screen.getByText('UN 1203 GASOLINA, 3, II, (D/E)')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Technical name, in Spanish')).toBeNull();
});

test('acceptance check 4: UN 9999 shows "Not in ADR list" and the fields are editable', async () => {
  await openCargoStep();
  await typeText('UN number', 'UN 9999');
  expect(screen.getByText('Not in ADR list – enter manually')).toBeOnTheScreen();
  expect(screen.getByText(/only the short table/)).toBeOnTheScreen();

  await typeText('Technical name, in Spanish', 'MATERIA NUEVA');
  await press('button', /^Class/);
  await press('radio', /Flammable liquids/);
  await press('button', /^Packing group/);
  await press('radio', 'II');
  await press('button', /^Hazard labels/);
  await press('checkbox', 'Hazard label 8');
  await press('button', 'Done');
  await press('button', /^Tunnel code/);
  await press('radio', 'D/E');
  expect(screen.getByText('UN 9999 MATERIA NUEVA, 3 (8), II, (D/E)')).toBeOnTheScreen();

  await press('button', 'Next');
  expect(await screen.findByText('Step 4 of 4')).toBeOnTheScreen();
});

test('a shipment without dangerous goods shows no ADR field', async () => {
  await openCargoStep();
  await screen.findByLabelText('UN number');
  expect(screen.queryByText(/Prints as|1\.1\.3\.6|Waste/)).toBeNull();
});

test('case 21: three digits get the format message', async () => {
  await openCargoStep();
  await typeText('UN number', '120');
  await expectNextToBeRefused('A UN number has 4 digits, like UN 1203.');
});

test('case 22: UN 1993 opens its variants and then needs a chemical name', async () => {
  await openCargoStep();
  await typeText('UN number', '1993');
  expect(screen.queryByText('Prints as')).toBeNull();
  await press('button', /Provision 640D/);
  await expectNextToBeRefused(/needs the chemical name/);
  await typeText('Chemical name', 'tolueno');
  expect(
    screen.getByText('UN 1993 LÍQUIDO INFLAMABLE, N.E.P. (tolueno), 3, II, (D/E)'),
  ).toBeOnTheScreen();
});

test('law 4.4: a variant without its name is not applied', async () => {
  await openCargoStep();
  await typeText('UN number', '1202');
  await press('button', /Provision 640L/);
  expect(screen.getByText('Which name applies?')).toBeOnTheScreen();
  await fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1)!);
  await expectNextToBeRefused('Choose the entry that matches your goods.');
});

test('case 22: UN 2186 is prohibited', async () => {
  await openCargoStep();
  await typeText('UN number', '2186');
  expect(screen.getByText('Carriage prohibited')).toBeOnTheScreen();
  await expectNextToBeRefused('Remove this line or correct the UN number.');
});

test('goods that are not subject to ADR offer to drop the number', async () => {
  await openCargoStep();
  await typeText('UN number', '1910');
  await press('button', 'Remove the UN number');
  expect(screen.getByLabelText('UN number')).toHaveDisplayValue('');
});

test('a search by name fills the number once the variant is chosen', async () => {
  await openCargoStep();
  await press('button', /Search by name/);
  await typeText('Name or UN number', 'gasóleo');
  await press('button', /GAS OIL/);
  await press('button', /Provision 640L/);
  expect(screen.getByLabelText('UN number')).toHaveDisplayValue('UN 1202');
  expect(screen.getByText('UN 1202 GASÓLEO, 3, III, (D/E)')).toBeOnTheScreen();
});

test('another number leaves none of the old values on the line', async () => {
  const line = createChosenLine('UN1993', { adr: { chemicalName: 'tolueno', isWaste: true } });
  await openCargoStep(createCargoDraft([line]));
  await typeText('UN number', '1090');
  expect(screen.getByText('UN 1090 ACETONA, 3, II, (D/E)')).toBeOnTheScreen();
});

test('law 4.7: an empty uncleaned line needs no weight', async () => {
  await openCargoStep(createCargoDraft([createChosenLine('UN1203', { weightKg: '' })]));
  await press('button', /Waste, empty and other entries/);
  await press('switch', 'Empty, uncleaned');
  await press('button', 'Next');
  expect(await screen.findByText('Step 4 of 4')).toBeOnTheScreen();
});

test('law 4.9: a claim over the limit shows its points and is refused', async () => {
  await openCargoStep(createCargoDraft([createChosenLine('UN3480')]));
  await press('switch', 'Claim ADR exemption 1.1.3.6');
  expect(screen.getByText('2,160 of 1,000 points')).toBeOnTheScreen();
  await expectNextToBeRefused(/over 1,000 points/);
});

test('values that differ from the table are refused and can be replaced', async () => {
  await openCargoStep(createCargoDraft([createChosenLine('UN1203', { adr: { tunnelCode: 'E' } })]));
  await expectNextToBeRefused(/Use the table’s entry/);
  await press('button', 'Use the ADR table');
  expect(screen.getByText('UN 1203 GASOLINA, 3, II, (D/E)')).toBeOnTheScreen();
});

describe('with an imported table', () => {
  const ETAG = 'W/"first"';

  async function openWithImportedTable(initialUrl?: string) {
    const sentEtags: (string | null)[] = [];
    const draft = createCargoDraft();
    const app = await openCargoStep(draft, {
      ...(initialUrl && { initialUrl }),
      beforeLaunch: ({ server }) =>
        server.stubRoute('GET /adr', ({ request }) => {
          const etag = request.headers.get('If-None-Match');
          sentEtags.push(etag);
          if (etag === ETAG) return new Response(null, { status: 304 });
          return Response.json(createImportedTable('2027'), { headers: { ETag: ETAG } });
        }),
    });
    await advanceTime(1000);
    async function relaunchAtCargoStep() {
      await app.relaunch(`/wizard/${draft.id}`);
      await advanceTime(1000);
    }
    return { app, sentEtags, relaunchAtCargoStep };
  }

  test('the start of the app does not request it', async () => {
    const { sentEtags } = await openWithImportedTable('/');
    expect(sentEtags).toEqual([]);
  });

  test('an entry without a Spanish name needs one', async () => {
    await openWithImportedTable();
    await typeText('UN number', '1262');
    await expectNextToBeRefused(/Enter the Spanish name/);
    await typeText('Technical name, in Spanish', 'OCTANOS');
    expect(screen.getByText('UN 1262 OCTANOS, 3, II, (D/E)')).toBeOnTheScreen();
  });

  test('it is still in use after an offline restart', async () => {
    const { app, relaunchAtCargoStep } = await openWithImportedTable();
    await app.setOffline(true);
    await relaunchAtCargoStep();
    await typeText('UN number', '1262');
    expect(screen.getByText('ADR 2027')).toBeOnTheScreen();
  });

  test('a restart revalidates it by ETag and keeps it on 304', async () => {
    const { sentEtags, relaunchAtCargoStep } = await openWithImportedTable();
    await relaunchAtCargoStep();
    await typeText('UN number', '9999');
    expect(sentEtags).toEqual([null, ETAG]);
    expect(screen.queryByText(/only the short table/)).toBeNull();
  });

  test('a damaged copy is downloaded again', async () => {
    const { app, sentEtags, relaunchAtCargoStep } = await openWithImportedTable();
    await app.services.files.writeFile('adr/table-v1.json', new TextEncoder().encode('{"etag":'));
    await relaunchAtCargoStep();
    expect(sentEtags).toEqual([null, null]);
  });
});
