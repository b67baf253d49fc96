import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Layout';
import { Price } from './Price';
import { Text } from './Text';

interface TotalBarProps {
  label: string;
  mad: string;
  /** The button. It moves to a line of its own when the amount leaves it no room. */
  children?: ReactNode;
  /** A smaller amount: in a list, or to keep a long button on its line. */
  compact?: boolean;
  testID?: string;
}

/** The number as hero, beside the action that it belongs to: for a footer, or under a tear line. */
export function TotalBar({ label, mad, children, compact, testID }: TotalBarProps): ReactNode {
  return (
    <Row wrap>
      <View style={styles.amount}>
        <Text voice="eyebrow" ink="faint">
          {label}
        </Text>
        <Price voice={compact ? 'price' : 'hero'} mad={mad} testID={testID} />
      </View>
      {!!children && <View style={styles.action}>{children}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({ amount: { flexGrow: 100 }, action: { flexGrow: 1 } });
