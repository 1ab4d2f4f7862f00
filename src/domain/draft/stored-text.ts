import cloneDeepWith from 'lodash/cloneDeepWith';
import { MAX_TEXT_LENGTH } from '../limits';
import { cleanText } from '../text';
import type { DraftShipment } from '../types';

/** The server refuses NUL, unpaired surrogates and texts over MAX_TEXT_LENGTH. */
function toStorableText(text: string): string {
  return text.slice(0, MAX_TEXT_LENGTH).replace(/[\0\p{Cs}]/gu, '');
}

export function toDocumentText(text: string): string {
  return toStorableText(cleanText(text));
}

function mapTexts(draft: DraftShipment, mapText: (text: string) => string): DraftShipment {
  return cloneDeepWith(draft, (value, key) =>
    typeof value === 'string' && key !== 'svgPath' ? mapText(value) : undefined,
  );
}

/** Returns the draft as typed, less what pasted text can hold and the server refuses. */
export function toStorableDraft(draft: DraftShipment): DraftShipment {
  return mapTexts(draft, toStorableText);
}

/** Returns the draft with every text as a document prints it. */
export function toCleanDraft(draft: DraftShipment): DraftShipment {
  return mapTexts(draft, toDocumentText);
}
