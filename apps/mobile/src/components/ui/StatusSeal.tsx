import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette, type Tone } from '@/theme';
import { Text } from './Text';

/** A status always comes with its word, never as a colour alone. */
export function StatusSeal({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { fill, line } = usePalette().tones[tone];
  return (
    <View style={styles.holder}>
      <View style={[styles.seal, { backgroundColor: fill, borderColor: line }]}>
        <Text voice="stamp" ink={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', flexShrink: 1 },
  seal: {
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.stamp,
  },
});
