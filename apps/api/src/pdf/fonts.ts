import { Font } from '@react-pdf/renderer';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const FILES = {
  sans: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  sansBold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  mono: require.resolve('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf'),
  monoBold: require.resolve('@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf'),
  display:
    require.resolve('@expo-google-fonts/fraunces/600SemiBold_Italic/Fraunces_600SemiBold_Italic.ttf'),
  arabic:
    require.resolve('@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf'),
  arabicBold:
    require.resolve('@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf'),
};
export type PdfFace = keyof typeof FILES;

const LONGEST_WORD = 24;

export function registerFonts(): void {
  for (const [family, src] of Object.entries(FILES)) {
    Font.register({ family, src });
  }
  // The built-in hyphenation is English. Only a word too long for any column is cut.
  const pieces = new RegExp(`.{1,${LONGEST_WORD}}`, 'gsu');
  Font.registerHyphenationCallback((word) => word.match(pieces) ?? [word]);
}
