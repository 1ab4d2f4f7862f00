import { createFontFaces } from './fonts';

test.each([
  ['Muñoz · 640,00 € — l’expéditeur', 2],
  ['Łucja', 4],
  ['Ștefan, Иван, Γιώργος', 8],
])('"%s" embeds %i font faces', (text, faceCount) => {
  expect(createFontFaces(text).match(/@font-face/g)).toHaveLength(faceCount);
});
