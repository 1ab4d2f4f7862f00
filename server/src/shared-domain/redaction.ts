import { toCompactSearchText, toSearchText } from './text.ts';

type Person = { name: string; idNumber: string };
type Company = { name: string; taxId: string };

type ShipmentPeople = {
  drivers: readonly Person[];
  companions: readonly Person[];
  signatures: readonly { signerName: string }[];
  carrier: Company;
  contractualShipper: Company;
};

const REDACTION_MARK = '[dato personal omitido]';
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const MIN_ID_LENGTH = 5;
/** As in "de", "del" and "van". */
const MAX_PARTICLE_LENGTH = 3;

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
function listPrivateTerms(shipment: ShipmentPeople): string[] {
  const people = [...shipment.drivers, ...shipment.companions];
  const names = [
    ...people.map(({ name }) => name),
    ...shipment.signatures.map(({ signerName }) => signerName),
  ];
  const idNumbers = people
    .map(({ idNumber }) => toCompactSearchText(idNumber))
    .filter((idNumber) => idNumber.length >= MIN_ID_LENGTH);
  const publicTerms = [shipment.carrier, shipment.contractualShipper].flatMap(({ name, taxId }) => [
    toCompactSearchText(name),
    toCompactSearchText(taxId),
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
    searchText: toCompactSearchText(word),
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

/** Returns a function that masks the names and ID numbers of the shipment's people in a text. */
export function createRedactor(shipment: ShipmentPeople): (text: string) => string {
  const terms = listPrivateTerms(shipment);
  return (text) => redactText(text, terms);
}
