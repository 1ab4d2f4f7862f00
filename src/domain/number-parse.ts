import { MAX_QUANTITY } from './limits';
import { formatNumber } from './number-format';
import { cleanText } from './text';
import type { Language } from './types';

export type ParsedNumber =
  | { status: 'valid'; value: number }
  /** The one separator is followed by three digits and can be read either way. */
  | { status: 'ambiguous'; groupedValue: number; decimalValue: number }
  | { status: 'empty' | 'malformed' | 'notPositive' | 'tooLarge' };

const DECIMAL_SEPARATORS = { es: ',', en: '.' };

// Tonnes are absent on purpose: "24 t" must not become 24 kg.
const UNIT_PATTERN = /^€ ?| ?(kgs?|kilos?|l|lts?|litros?|litres?|m3|m³|uds?|€|eur|euros?|%)\.?$/g;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const SINGLE_GROUP_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function splitDigits(text: string): { integerDigits: string; decimalDigits: string } | undefined {
  const grouped = GROUPED_PATTERN.exec(text);
  if (grouped) {
    const [, groups = '', , decimalDigits = ''] = grouped;
    return { integerDigits: groups.replace(/\D/g, ''), decimalDigits };
  }
  const ungrouped = UNGROUPED_PATTERN.exec(text);
  if (!ungrouped) return undefined;
  const [, integerDigits = '', decimalDigits = ''] = ungrouped;
  return { integerDigits, decimalDigits };
}

/** Parses a positive quantity with up to three decimals, in either convention and with its unit. */
export function parseNumber(typedText: string, language: Language): ParsedNumber {
  const trimmedText = cleanText(typedText).toLowerCase();
  if (!trimmedText) return { status: 'empty' };
  // Spaniards also write the decimal comma as an apostrophe.
  const text = trimmedText.replace(UNIT_PATTERN, '').replace(/['’´]/g, ',');
  if (/^[-−] ?\d/.test(text)) return { status: 'notPositive' };

  const [, head, separator, tail] = SINGLE_GROUP_PATTERN.exec(text) ?? [];
  if (separator === DECIMAL_SEPARATORS[language]) {
    return {
      status: 'ambiguous',
      groupedValue: Number(`${head}${tail}`),
      decimalValue: Number(`${head}.${tail}`),
    };
  }

  const digits = splitDigits(text);
  if (!digits || /^\d{3}.*[1-9]/.test(digits.decimalDigits)) return { status: 'malformed' };
  const value = Number(`0${digits.integerDigits}.${digits.decimalDigits}0`);
  if (value === 0) return { status: 'notPositive' };
  return value > MAX_QUANTITY ? { status: 'tooLarge' } : { status: 'valid', value };
}

/** Returns the value of `typedText`, or undefined unless it is valid. */
export function getNumberValue(typedText: string, language: Language): number | undefined {
  const parsed = parseNumber(typedText, language);
  return parsed.status === 'valid' ? parsed.value : undefined;
}

/** Formats `value` for a field. A fourth decimal keeps 24.125 from being read as ambiguous. */
export function formatNumberInput(value: number, language: Language): string {
  const text = formatNumber(value, language);
  return parseNumber(text, language).status === 'ambiguous' ? `${text}0` : text;
}
