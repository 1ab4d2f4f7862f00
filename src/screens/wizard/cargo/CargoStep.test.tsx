import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleDraft } from '@dev/sample-draft';
import { samples } from '@dev/samples';
import { advanceTime } from '@dev/testing';
import {
  fillField,
  findStep,
  getField,
  openDraft,
  pressButton,
  typeText,
} from '@dev/testing/wizard';
import { createGoodsLine } from '@/domain/draft/create-draft';
import { createEmptyParty } from '@/domain/draft/parties';
import type { DraftGoodsLine } from '@/domain/types';
import { UnNumberField } from '../dangerous-goods/UnNumberField';

// Every unfolded goods line renders one UnNumberField, so its calls count the lines' renders.
jest.mock('../dangerous-goods/UnNumberField', () => ({
  UnNumberField: jest.fn(jest.requireActual('../dangerous-goods/UnNumberField').UnNumberField),
}));

function createLines(count: number, changes: Partial<DraftGoodsLine> = {}): DraftGoodsLine[] {
  return Array.from({ length: count }, () => createSampleDraft().goods)
    .flat()
    .map((line) => ({ ...line, ...changes }));
}

test('a screen reader reads the question above the choice of shipper', async () => {
  await openDraft({ draftStep: 3 });

  expect(screen.getByText('Who hired you?', { includeHiddenElements: false })).toBeOnTheScreen();
});

describe('cargo step', () => {
  it('case 1: shows a weight back formatted', async () => {
    await openDraft({ draftStep: 3 });

    await fillField('Weight (kg)', '24 500 kg');

    expect(getField('Weight (kg)')).toHaveDisplayValue('24,500');
  });

  it('case 1: asks how to read an ambiguous weight', async () => {
    await openDraft({ draftStep: 3 });
    await fillField('Weight (kg)', '24.500');
    expect(screen.getByRole('button', { name: '24.5 kg' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();

    await pressButton('24500 kg');

    expect(getField('Weight (kg)')).toHaveDisplayValue('24,500');
    expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
  });

  it('case 2: shows a tax ID’s error when the field is left, not while it is typed', async () => {
    await openDraft({ draftStep: 3, sender: createEmptyParty('ES') });

    await typeText('Sender: Tax ID', 'B12345675');
    expect(screen.queryByText(/Not a valid Spanish tax ID/)).toBeNull();
    await fireEvent(getField('Sender: Tax ID'), 'blur');

    expect(screen.getByText(/Not a valid Spanish tax ID/)).toBeOnTheScreen();
  });

  it('starts a party’s address from the route', async () => {
    await openDraft({ draftStep: 3, recipient: createEmptyParty('ES') });

    await pressButton(/Calle Fundidores 21, 28906 Getafe/);

    expect(getField('Town')).toHaveDisplayValue('Getafe');
  });

  it('fills a party from an earlier shipment', async () => {
    const { sender } = samples.dangerousGoods;
    await openDraft(
      { draftStep: 3, sender: createEmptyParty('ES') },
      { shipments: [samples.dangerousGoods] },
    );

    await typeText('Sender', sender.name.slice(0, 5));
    await pressButton(new RegExp(sender.name));

    expect(screen.getByText(`${sender.taxId} · ${sender.address.town}`)).toBeOnTheScreen();
  });

  it('fills goods from an earlier shipment', async () => {
    await openDraft(
      { draftStep: 3, goods: [createGoodsLine(randomUUID())] },
      { shipments: [samples.national] },
    );

    await typeText('Description', 'baldosa');
    await pressButton(/Baldosa cerámica/);
    await pressButton('Next');

    await findStep(4);
    expect(screen.getByText('22 pallets')).toBeOnTheScreen();
  });

  it('asks before it removes a line', async () => {
    const app = await openDraft({
      draftStep: 3,
      goods: [...createLines(1), createGoodsLine(randomUUID())],
    });

    await fireEvent.press(getField('Remove these goods'));
    await advanceTime(0);

    expect(app.services.dialogs.questions).toMatchObject([{ title: 'Remove “Baldosa cerámica”?' }]);
    expect(getField('Description')).toHaveDisplayValue('');
  });

  it('unfolds the folded line that has an error', async () => {
    await openDraft({
      draftStep: 3,
      goods: [...createLines(5), ...createLines(1, { weightKg: '0' })],
    });
    expect(screen.queryByLabelText('Weight (kg)')).toBeNull();

    await pressButton('Next');

    expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('0');
  });

  it('a keystroke in a 40-line cargo step re-renders only its own line', async () => {
    const goods = createLines(40, { description: '' });
    await openDraft({ draftStep: 3, goods });
    expect(screen.getAllByLabelText('Weight (kg)')).toHaveLength(40);
    await fireEvent(getField('Weight (kg)', 17), 'focus');
    jest.mocked(UnNumberField).mockClear();

    await fireEvent.changeText(getField('Weight (kg)', 17), '9');
    await advanceTime(2000);

    const renderedIds = jest.mocked(UnNumberField).mock.calls.map(([{ line }]) => line.id);
    expect(renderedIds).toEqual([goods[17]?.id]);
  });
});
