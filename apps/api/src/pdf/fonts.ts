import { Font } from '@react-pdf/renderer';
import { typefaceFile, TYPEFACES } from '../typefaces';

const LONGEST_WORD = 24;

export function registerFonts(): void {
  for (const family of TYPEFACES) Font.register({ family, src: typefaceFile(family) });
  // The built-in hyphenation is English. Only a word too long for any column is cut.
  const pieces = new RegExp(`.{1,${LONGEST_WORD}}`, 'gsu');
  Font.registerHyphenationCallback((word) => word.match(pieces) ?? [word]);
}
