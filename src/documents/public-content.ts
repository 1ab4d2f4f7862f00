import { toSearchText } from '@/domain/text';
import type { PrintableShipment } from '@/domain/types';

const REDACTION_MARK = '[dato personal omitido]';
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const MIN_ID_LENGTH = 5;
/** As in "de", "del" and "van". */
const MAX_PARTICLE_LENGTH = 3;

function compactText(text: string): string {
  return toSearchText(text).replace(/ /g, '');
}

/** "Marta Ibáñez Roca" is also written "Marta Ibáñez". A first name alone could be a town. */
function listNameForms(name: string): string[] {
  const words = toSearchText(name).split(' ');
  return words.flatMap((word, index) => {
    const endsWithSurname = index > 0 && word.length > MAX_PARTICLE_LENGTH;
    const isFullName = index > 0 && index === words.length - 1;
    return endsWithSurname || isFullName ? words.slice(0, index + 1).join('') : [];
  });
}

/** A self-employed party's name and tax ID are required on the document, so they are not private. */
function listPrivateTerms(shipment: PrintableShipment): string[] {
  const people = [...shipment.drivers, ...shipment.companions];
  const names = [
    ...people.map(({ name }) => name),
    ...shipment.signatures.map(({ signerName }) => signerName),
  ];
  const idNumbers = people
    .map(({ idNumber }) => compactText(idNumber))
    .filter((idNumber) => idNumber.length >= MIN_ID_LENGTH);
  const publicTerms = [shipment.carrier, shipment.contractualShipper].flatMap(({ name, taxId }) => [
    compactText(name),
    compactText(taxId),
  ]);
  return [...names.flatMap(listNameForms), ...idNumbers].filter(
    (term) => !publicTerms.some((publicTerm) => publicTerm.startsWith(term)),
  );
}

/** Replaces each run of whole words that spells a term, whatever its case, accents or punctuation. */
function redactText(text: string, terms: string[]): string {
  const words = [...text.matchAll(WORD_PATTERN)].map(({ 0: word, index: start }) => ({
    start,
    end: start + word.length,
    searchText: compactText(word),
  }));
  let redactedText = '';
  let copiedLength = 0;
  words.forEach(({ start }, firstIndex) => {
    if (start < copiedLength) return;
    let candidate = '';
    let matchEnd: number | undefined;
    for (const word of words.slice(firstIndex)) {
      candidate += word.searchText;
      if (!terms.some((term) => term.startsWith(candidate))) break;
      if (terms.includes(candidate)) matchEnd = word.end;
    }
    if (matchEnd === undefined) return;
    redactedText += text.slice(copiedLength, start) + REDACTION_MARK;
    copiedLength = matchEnd;
  });
  return redactedText + text.slice(copiedLength);
}

/**
 * Prepares the free texts for the control document, which anyone with the link can open (law 1.18).
 * The two that the law requires lose the names and ID numbers of the shipment's people. Marks and
 * further ADR entries, which name a responsible person in class 6.2, are left to the waybill.
 */
export function getPublicContent(shipment: PrintableShipment): PrintableShipment {
  const terms = listPrivateTerms(shipment);
  return {
    ...shipment,
    observations: shipment.observations && redactText(shipment.observations, terms),
    goods: shipment.goods.map((line) => ({
      ...line,
      marks: undefined,
      adr: line.adr && { ...line.adr, furtherEntries: '' },
    })),
    events: shipment.events.map((event) =>
      event.type === 'vehicleChanged'
        ? { ...event, reason: redactText(event.reason, terms) }
        : event,
    ),
  };
}
