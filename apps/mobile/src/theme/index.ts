import { COLUMN_WIDTH, PALETTES, type Palette, type Scheme, type Tone } from '@tajhiz/look';
import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

export { COLUMN_WIDTH, RADIUS, SPACE, TOUCH_SIZE, type Tone, type Voice } from '@tajhiz/look';

export const SchemeContext = createContext<Scheme>('light');

export function usePalette(): Palette {
  return PALETTES[use(SchemeContext)];
}

/** The width of a screen's content, as text sees it: larger text leaves less. */
export function useReadingWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, COLUMN_WIDTH) / fontScale;
}

/** `narrow` is the smallest phones, or a usual one with large text. `wide` is a tablet. */
export function useWidthClass(): 'narrow' | 'usual' | 'wide' {
  const width = useReadingWidth();
  return width < 360 ? 'narrow' : width < 600 ? 'usual' : 'wide';
}

/** Makes a hook that gives a style sheet for the current scheme. Each sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return () => sheetFor(use(SchemeContext));
}

/** The colours that text and icons may take. */
export type Ink = Tone | 'main' | 'soft' | 'faint' | 'accent' | 'onAccent' | 'inverse';

export function inkColour(palette: Palette, ink: Ink): string {
  switch (ink) {
    case 'main':
      return palette.ink;
    case 'soft':
      return palette.inkSoft;
    case 'faint':
      return palette.inkFaint;
    case 'accent':
      return palette.accentInk;
    case 'onAccent':
      return palette.onAccent;
    case 'inverse':
      return palette.card;
    default:
      return palette.tones[ink].ink;
  }
}
