import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRightToLeft } from '@/stores/preferences';
import { inkColour, usePalette, type Ink } from '@/theme';

export type Glyph = LucideIcon;

export interface IconProps {
  icon: Glyph;
  size?: number;
  ink?: Ink;
  filled?: boolean;
  /** Points along the reading direction, so it flips in Arabic. */
  mirrored?: boolean;
}

const FLIPPED = { transform: [{ scaleX: -1 }] };

export function Icon({ icon: Drawing, size = 20, ink = 'main', ...look }: IconProps): ReactNode {
  const colour = inkColour(usePalette(), ink);
  const rightToLeft = useRightToLeft();
  return (
    <View aria-hidden style={look.mirrored && rightToLeft && FLIPPED}>
      <Drawing size={size} color={colour} fill={look.filled ? colour : 'none'} strokeWidth={1.8} />
    </View>
  );
}
