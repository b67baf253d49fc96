import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { Touchable } from './Touchable';

interface CardOptions extends Omit<ViewProps, 'hitSlop'> {
  children: ReactNode;
  /** `marked` has a saffron edge; `muted` is for what cannot be chosen. */
  look?: 'plain' | 'marked' | 'muted';
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
  onPress?: () => void;
}

export function Card({ look = 'plain', flush, onPress, style, ...rest }: CardOptions): ReactNode {
  const styles = useStyles();
  const frame = [styles.card, styles[look], flush && styles.flush, style];
  if (onPress) return <Touchable onPress={onPress} style={frame} {...rest} />;
  return <View style={frame} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  plain: {},
  marked: { borderStartWidth: 3, borderStartColor: palette.accent },
  muted: { backgroundColor: palette.page, borderColor: palette.line },
  flush: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
}));
