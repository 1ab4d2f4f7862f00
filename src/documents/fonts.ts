import interSubsets from '../../assets/fonts/documents/inter.generated.json';

const SUBSETS = interSubsets.map(({ ranges, faces }) => {
  const unicodeRange = ranges.map((range) => `U+${range}`).join(',');
  const characterClass = ranges.map((range) => `\\u${range.replace('-', '-\\u')}`).join('');
  return {
    pattern: new RegExp(`[${characterClass}]`),
    // expo-print does not wait for fonts. `swap` prints a fallback instead of invisible text.
    css: faces
      .map(
        ({ weight, woff2Base64 }) => `@font-face {
          font-family: Inter; font-weight: ${weight}; font-display: swap;
          unicode-range: ${unicodeRange};
          src: url(data:font/woff2;base64,${woff2Base64}) format('woff2');
        }`,
      )
      .join(''),
  };
});

/** Returns the `@font-face` rules of the Inter subsets that `text` uses. */
export function createFontFaces(text: string): string {
  return SUBSETS.filter(({ pattern }) => pattern.test(text))
    .map(({ css }) => css)
    .join('');
}
