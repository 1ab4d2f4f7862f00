const SEPARATORS = { es: { group: '.', decimal: ',' }, en: { group: ',', decimal: '.' } };

type Language = keyof typeof SEPARATORS;

/**
 * Formats with up to three decimals. Intl.NumberFormat is not used because it leaves four-digit
 * Spanish numbers ungrouped on some engines, and a document must print the same on every phone.
 */
export function formatNumber(value: number, language: Language, minimumDecimals = 0): string {
  const { group, decimal } = SEPARATORS[language];
  const [integerDigits = '', decimalDigits = ''] = value.toFixed(3).split('.');
  const integerPart = integerDigits.replace(/\B(?=(\d{3})+$)/g, group);
  const decimalPart = decimalDigits.replace(/0+$/, '').padEnd(minimumDecimals, '0');
  return decimalPart ? `${integerPart}${decimal}${decimalPart}` : integerPart;
}

export function formatWeight(weightKg: number, language: Language): string {
  return `${formatNumber(weightKg, language)}\u00a0kg`;
}
