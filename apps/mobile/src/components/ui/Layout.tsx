import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACE, usePalette } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  align?: FlexStyle['alignItems'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

const FILL = { flex: 1 };

export function Column({ gap = 'md', align, fill, style, ...rest }: StackProps): ReactNode {
  const spacing = { gap: gap === 'none' ? 0 : SPACE[gap], alignItems: align };
  return <View style={[spacing, fill && FILL, style]} {...rest} />;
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
  const flow: FlexStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  };
  return <Column gap={gap} align={align} style={[flow, style]} {...rest} />;
}

export function Hairline(): ReactNode {
  const { hairline } = usePalette();
  return <View style={{ height: 1, backgroundColor: hairline }} />;
}
