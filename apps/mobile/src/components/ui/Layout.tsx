import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACE, usePalette } from '@/theme';
import { sharedStyles } from '@/theme/sharedStyles';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  align?: FlexStyle['alignItems'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

const spacingOf = sharedStyles(
  (gap: NonNullable<StackProps['gap']>, align: StackProps['align'], fill?: boolean) => ({
    gap: gap === 'none' ? 0 : SPACE[gap],
    alignItems: align,
    ...(fill && { flex: 1 }),
  }),
);

const flowOf = sharedStyles((spread?: boolean, wrap?: boolean) => ({
  flexDirection: 'row',
  flexWrap: wrap ? 'wrap' : 'nowrap',
  justifyContent: spread ? 'space-between' : 'flex-start',
}));

export function Column({ gap = 'md', align, fill, style, ...rest }: StackProps): ReactNode {
  return <View style={[spacingOf(gap, align, fill), style]} {...rest} />;
}

interface RowProps extends StackProps {
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  spread,
  wrap,
  style,
  ...rest
}: RowProps): ReactNode {
  return <Column gap={gap} align={align} style={[flowOf(spread, wrap), style]} {...rest} />;
}

export function Hairline(): ReactNode {
  const { hairline } = usePalette();
  return <View style={{ height: 1, backgroundColor: hairline }} />;
}
