import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { inkColour, RADIUS, SPACE, themedStyles, TOUCH_SIZE, usePalette, type Ink } from '@/theme';
import { Icon, type Glyph, type IconProps } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  primary: 'onAccent',
  secondary: 'main',
  danger: 'inverse',
  link: 'accent',
} satisfies Record<string, Ink>;

interface ButtonOptions extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has one primary button. */
  kind?: keyof typeof INKS;
  icon?: Glyph;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  compact?: boolean;
  /** Takes the free width of a row. */
  fill?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy = false,
  compact,
  fill,
  style,
  onPress,
  ...rest
}: ButtonOptions): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const ink = INKS[kind];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, compact && styles.compact, styles[kind], fill && styles.fill, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColour(palette, ink)} />
      ) : (
        icon && <Icon icon={icon} ink={ink} size={18} />
      )}
      <Text
        voice={kind === 'link' ? 'label' : 'strong'}
        ink={ink}
        align={kind === 'link' ? 'start' : 'center'}
        style={[styles.label, kind === 'link' && styles.underlined]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends IconProps, Omit<TouchableProps, 'children'> {
  /** What a screen reader says. */
  label: string;
}

export function IconButton({
  label,
  icon,
  size = 22,
  ink,
  filled,
  mirrored,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.square, style]} {...rest}>
      <Icon icon={icon} size={size} ink={ink} filled={filled} mirrored={mirrored} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: TOUCH_SIZE },
  fill: { flex: 1 },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
  danger: { backgroundColor: palette.tones.danger.ink },
  link: { minHeight: TOUCH_SIZE, paddingHorizontal: 0, justifyContent: 'flex-start' },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
  square: { alignItems: 'center' },
}));
