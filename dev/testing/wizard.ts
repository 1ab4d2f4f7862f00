import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { DraftShipment } from '@/domain/types';
import { createSampleDraft } from '../sample-draft';
import { samples } from '../samples';
import { advanceTime, renderApp, type RenderAppOptions, type TestApp } from './render-app';

// These drive the English screens.

export async function findStep(step: number) {
  return screen.findByText(`Step ${step} of 4`);
}

export async function openNewDraft(options: RenderAppOptions = {}) {
  const app = await renderApp({ initialUrl: '/wizard/new', ...options });
  await findStep(1);
  return app;
}

/** Opens a stored draft of the national sample, complete and unsigned unless overridden. */
export async function openDraft(overrides: Partial<DraftShipment>, options: RenderAppOptions = {}) {
  const draft = createSampleDraft(overrides);
  const shipments = [draft, ...(options.shipments ?? [])];
  const app = await renderApp({ initialUrl: `/wizard/${draft.id}`, ...options, shipments });
  await screen.findByText(/^Step \d of 4$/);
  return { ...app, draft };
}

export async function loadStoredDrafts(app: TestApp): Promise<DraftShipment[]> {
  const account = app.getAccount();
  const { summaries } = account.store.getState();
  const shipments = await Promise.all(summaries.map(({ id }) => account.loadShipment(id)));
  return shipments.filter((shipment) => shipment?.status === 'draft');
}

export function getField(label: string, index = 0) {
  const field = screen.getAllByLabelText(label)[index];
  if (!field) throw new Error(`No field labelled "${label}" at index ${index}`);
  return field;
}

/** Focuses a field and sets its text. The field keeps the focus. */
export async function typeText(label: string, text: string, index = 0) {
  await fireEvent(getField(label, index), 'focus');
  await fireEvent.changeText(getField(label, index), text);
}

export async function fillField(label: string, text: string, index = 0) {
  await typeText(label, text, index);
  await fireEvent(getField(label, index), 'blur');
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

type Position = [x: number, y: number];

/** Sends one responder event of the touch `identifier` to the open signature pad. */
export async function fireTouch(
  phase: 'Grant' | 'Start' | 'Move' | 'End',
  identifier: number,
  [x, y]: Position,
) {
  const touch = { identifier, pageX: x, pageY: y, locationX: x, locationY: y };
  await fireEvent(await screen.findByLabelText('Signing area'), `responder${phase}`, {
    nativeEvent: { ...touch, changedTouches: [touch] },
  });
}

/** Draws one stroke, with no other touch down. */
export async function drawStroke(start: Position, ...positions: Position[]) {
  await fireTouch('Grant', 0, start);
  await fireTouch('Start', 0, start);
  for (const position of positions) await fireTouch('Move', 0, position);
  await fireTouch('End', 0, positions.at(-1) ?? start);
}

export async function signOnPad() {
  await drawStroke([100, 150], [200, 50], [300, 150], [500, 60]);
  await pressButton('Accept');
}

/** Opens a duplicate or a correction of the national sample. */
export async function openCopy(query: 'duplicateOf' | 'corrects', options: RenderAppOptions = {}) {
  const app = await renderApp({
    shipments: [samples.national],
    initialUrl: `/wizard/new?${query}=${samples.national.id}`,
    ...options,
  });
  await findStep(4);
  return app;
}

export async function signAsBoth() {
  await pressButton('Sign');
  await signOnPad();
  await signOnPad();
}

export function listIssued(app: TestApp) {
  return app
    .getAccount()
    .store.getState()
    .summaries.filter(({ status }) => status !== 'draft');
}

export function waitForDetail(app: TestApp) {
  return waitFor(() => expect(app.getPathname()).toMatch(/^\/shipment\//), { timeout: 30_000 });
}
