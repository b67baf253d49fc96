import { Font } from '@react-pdf/renderer';
import { createRequire } from 'node:module';

const FILES = {
  sans: 'inter/400Regular/Inter_400Regular',
  sansBold: 'inter/600SemiBold/Inter_600SemiBold',
  mono: 'jetbrains-mono/400Regular/JetBrainsMono_400Regular',
  monoBold: 'jetbrains-mono/700Bold/JetBrainsMono_700Bold',
  display: 'fraunces/600SemiBold_Italic/Fraunces_600SemiBold_Italic',
  arabic: 'ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular',
  arabicBold: 'ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold',
};
export type PdfFace = keyof typeof FILES;

const packages = createRequire(import.meta.url);
const LONGEST_WORD = 24;

export function registerFonts(): void {
  for (const [family, file] of Object.entries(FILES)) {
    Font.register({ family, src: packages.resolve(`@expo-google-fonts/${file}.ttf`) });
  }
  // The built-in hyphenation is English. Only a word too long for any column is cut.
  const pieces = new RegExp(`.{1,${LONGEST_WORD}}`, 'gsu');
  Font.registerHyphenationCallback((word) => word.match(pieces) ?? [word]);
}
