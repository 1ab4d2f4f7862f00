import { cleanText } from '../text';

/** Returns `UN1203` for `1203`, `un1203`, `UN 1203` or `Nº ONU 1203`, otherwise undefined. */
export function parseUnNumber(text: string): string | undefined {
  const compactText = cleanText(text.normalize('NFKC')).replace(/[\s.:°-]/g, '');
  const digits = /^(?:no?)?(?:un|onu)?(\d{4})$/i.exec(compactText)?.[1];
  return digits && `UN${digits}`;
}

/** Returns `UN 1203` for `UN1203`. */
export function formatUnNumber(unNumber: string): string {
  return `UN ${unNumber.slice(2)}`;
}
