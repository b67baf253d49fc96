import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.strip}>
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, tab.value === value && styles.current]}
        >
          <Text voice="strong" ink={tab.value === value ? 'main' : 'faint'} align="center">
            {tab.count === undefined ? tab.label : `${tab.label} ${tab.count}`}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexDirection: 'row' },
  tab: { flex: 1, paddingBottom: 2, borderBottomWidth: 1, borderColor: palette.hairline },
  current: { paddingBottom: 0, borderBottomWidth: 3, borderColor: palette.accent },
}));
