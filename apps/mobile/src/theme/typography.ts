import { Fraunces_600SemiBold_Italic } from '@expo-google-fonts/fraunces/600SemiBold_Italic';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { ARABIC_TYPE, VOICES, type TypeVoice, type Voice } from '@tajhiz/look';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

/** Each weight is a family of its own, because Android does not pick among a family's files. */
const FONT_FILES = {
  sans400: Inter_400Regular,
  sans500: Inter_500Medium,
  sans600: Inter_600SemiBold,
  mono400: JetBrainsMono_400Regular,
  mono700: JetBrainsMono_700Bold,
  display600: Fraunces_600SemiBold_Italic,
  arabic400: IBMPlexSansArabic_400Regular,
  arabic600: IBMPlexSansArabic_600SemiBold,
};

const FONT_SOURCES = Object.fromEntries(
  Object.entries(FONT_FILES).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }]),
);

/** True once text can be drawn. A browser draws at once and swaps the faces in as they arrive. */
export function useTypefacesReady(): boolean {
  const [loaded, failure] = useFonts(Platform.OS === 'web' ? FONT_SOURCES : FONT_FILES);
  return loaded || failure !== null || Platform.OS === 'web';
}

function family(name: string): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;
}

function latinStyle({ face, weight, size, lineHeight, capitals }: TypeVoice): TextStyle {
  return {
    fontFamily: family(`${face}${weight}`),
    fontSize: size,
    lineHeight,
    writingDirection: 'ltr',
    letterSpacing: capitals ? 0.8 : 0,
    textTransform: capitals ? 'uppercase' : 'none',
  };
}

function arabicStyle({ weight, size }: TypeVoice): TextStyle {
  const fontSize = Math.max(size, ARABIC_TYPE.smallestSize);
  return {
    fontFamily: family(weight >= 500 ? 'arabic600' : 'arabic400'),
    fontSize,
    lineHeight: Math.round(fontSize * ARABIC_TYPE.lineHeightRatio),
    writingDirection: 'rtl',
    letterSpacing: 0,
  };
}

function sheetOf(style: (voice: TypeVoice) => TextStyle): Record<Voice, TextStyle> {
  const styles = Object.entries(VOICES).map(([name, voice]) => [name, style(voice)]);
  return StyleSheet.create(Object.fromEntries(styles) as Record<Voice, TextStyle>);
}

export const VOICE_STYLES = { latin: sheetOf(latinStyle), arabic: sheetOf(arabicStyle) };

export type Alignment = 'start' | 'center' | 'end';

/** The side of the screen where lines start or end. Inputs take it as it is on every platform. */
export function physicalSide(align: Alignment, rightToLeft: boolean): TextStyle['textAlign'] {
  if (align === 'center') return align;
  return (align === 'start') === rightToLeft ? 'right' : 'left';
}

/** A phone already swaps left and right for text in a right-to-left layout. A browser does not. */
export function textSide(align: Alignment, rightToLeft: boolean): TextStyle['textAlign'] {
  return physicalSide(align, rightToLeft && Platform.OS === 'web');
}
