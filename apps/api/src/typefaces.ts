import { createRequire } from 'node:module';

/** The app's typefaces, for PDFs and the public pages. */
const FILES = {
  sans: 'inter/400Regular/Inter_400Regular',
  sansBold: 'inter/600SemiBold/Inter_600SemiBold',
  mono: 'jetbrains-mono/400Regular/JetBrainsMono_400Regular',
  monoBold: 'jetbrains-mono/700Bold/JetBrainsMono_700Bold',
  display: 'fraunces/600SemiBold_Italic/Fraunces_600SemiBold_Italic',
  arabic: 'ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular',
  arabicBold: 'ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold',
};
export type Typeface = keyof typeof FILES;
export const TYPEFACES = Object.keys(FILES) as Typeface[];

export function typefaceFile(face: Typeface): string {
  return createRequire(import.meta.url).resolve(`@expo-google-fonts/${FILES[face]}.ttf`);
}
