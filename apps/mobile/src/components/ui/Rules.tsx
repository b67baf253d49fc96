/** The ruled lines of a data sheet. They are drawn in SVG, since Android's dotted borders are unreliable. */
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { SPACE, themedStyles, usePalette } from '@/theme';
import { Row } from './Layout';
import { Text } from './Text';

function BrokenLine({ dashes, style }: { dashes: string; style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const { line } = usePalette();
  return (
    <View aria-hidden style={[styles.line, style]}>
      <Svg width="100%" height={2} style={styles.drawing}>
        <Line x1={0} y1={0.5} x2="100%" y2={0.5} stroke={line} strokeDasharray={dashes} />
      </Svg>
    </View>
  );
}

interface LeaderRowProps {
  label: ReactNode;
  /** Text is set as a figure. Pass a `Price`, an `LtrText` or anything else as it is. */
  children: ReactNode;
  testID?: string;
}

/** A label, a dotted line and its value. */
export function LeaderRow({ label, children, testID }: LeaderRowProps): ReactNode {
  const styles = useStyles();
  const plain = typeof children === 'string' || typeof children === 'number';
  return (
    <Row testID={testID} style={styles.leaderRow}>
      <View style={styles.label}>
        {typeof label === 'string' ? <Text ink="soft">{label}</Text> : label}
      </View>
      <BrokenLine dashes="1 2" style={styles.leader} />
      <View style={styles.value}>
        {plain ? (
          <Text voice="figure" align="end">
            {children}
          </Text>
        ) : (
          children
        )}
      </View>
    </Row>
  );
}

export function SectionHeading({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.heading}>
      <Text role="heading" aria-level={2} voice="eyebrow" ink="accent" style={styles.label}>
        {title}
      </Text>
      <BrokenLine dashes="1 2" style={styles.rule} />
      {action}
    </Row>
  );
}

/** Stands above a total in a `Card`, and only there. */
export function TearLine(): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="none" style={styles.tear}>
      <View style={styles.notch} />
      <BrokenLine dashes="4 3" style={styles.rule} />
      <View style={styles.notch} />
    </Row>
  );
}

const NOTCH = 18;

const useStyles = themedStyles((palette) => ({
  line: { height: 2 },
  drawing: { position: 'absolute' },
  leaderRow: { minHeight: 24 },
  label: { flexShrink: 1 },
  leader: { flex: 1, minWidth: SPACE.md, marginTop: 10 },
  value: { maxWidth: '68%', alignItems: 'flex-end' },
  heading: { marginTop: SPACE.xs },
  rule: { flex: 1 },
  tear: { marginHorizontal: -SPACE.lg - NOTCH / 2, marginVertical: -SPACE.xs },
  notch: {
    width: NOTCH,
    height: NOTCH,
    borderRadius: NOTCH / 2,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
}));
