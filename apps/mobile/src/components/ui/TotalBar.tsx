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
  testID?: string;
}

/** The number as hero, beside the action that it belongs to: for a footer, or under a tear line. */
export function TotalBar({ label, mad, children, testID }: TotalBarProps): ReactNode {
  return (
    <Row wrap gap="md">
      <View style={styles.amount}>
        <Text voice="eyebrow" ink="faint">
          {label}
        </Text>
        <Price voice="hero" mad={mad} testID={testID} />
      </View>
      {!!children && <View style={styles.action}>{children}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({ amount: { flexGrow: 100 }, action: { flexGrow: 1 } });
