import { hasArabicLetters, isolateLtr } from '@tajhiz/rules';
import { Children, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { isolateMeasures } from '@/lib/typesetting';
import { useRightToLeft } from '@/stores/preferences';
import { inkColour, usePalette, type Ink, type Voice } from '@/theme';
import { sharedStyles } from '@/theme/sharedStyles';
import { textSide, VOICE_STYLES, type Alignment } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  voice?: Voice;
  ink?: Ink;
  align?: Alignment;
  /** Takes the free width of a row, and wraps rather than push its neighbours out. */
  fill?: boolean;
}

const lookOf = sharedStyles((color: string, textAlign: TextStyle['textAlign'], fill?: boolean) => ({
  color,
  textAlign,
  ...(fill && { flex: 1 }),
}));
const isArabic = (child: ReactNode): boolean =>
  typeof child === 'string' && hasArabicLetters(child);

/** The face follows the text's script, not the app's language: Arabic screens show French names. */
export function Text({
  voice = 'body',
  ink = 'main',
  align = 'start',
  fill,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  const palette = usePalette();
  const rightToLeft = useRightToLeft();
  const script = Children.toArray(children).some(isArabic) ? 'arabic' : 'latin';
  return (
    <NativeText
      maxFontSizeMultiplier={voice === 'title' || voice === 'hero' ? 1.4 : 2}
      style={[
        VOICE_STYLES[script][voice],
        lookOf(inkColour(palette, ink), textSide(align, rightToLeft), fill),
        style,
      ]}
      {...rest}
    >
      {script === 'arabic' && typeof children === 'string' ? isolateMeasures(children) : children}
    </NativeText>
  );
}

/** A measure, phone number or code, which keeps its own order on an Arabic screen. */
export function LtrText({
  voice = 'figure',
  children,
  ...rest
}: TextProps & { children: string }): ReactNode {
  const rightToLeft = useRightToLeft();
  return (
    <Text voice={voice} {...rest}>
      {rightToLeft ? isolateLtr(children) : children}
    </Text>
  );
}
