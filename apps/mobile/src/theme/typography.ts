import { ARABIC_TYPE, VOICES, type TypeVoice, type Voice } from '@tajhiz/look';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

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
