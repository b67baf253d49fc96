import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { SPACE, themedStyles, usePalette } from '@/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row of a `MenuGroup`. */
export function SwitchRow({ label, detail, value, onChange, disabled }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row gap="md" style={styles.row}>
      <Column fill gap="none">
        <Text voice="label">{label}</Text>
        {!!detail && (
          <Text voice="caption" ink="faint">
            {detail}
          </Text>
        )}
      </Column>
      {/* A browser's switch draws its thumb outside the track in a right-to-left page. */}
      <View {...{ dir: 'ltr' }}>
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={SPACE.md}
          trackColor={{ false: palette.inputBorder, true: palette.accent }}
          thumbColor={palette.well}
          {...{ activeThumbColor: palette.accentInk }}
        />
      </View>
    </Row>
  );
}

const useStyles = themedStyles(() => ({
  row: { minHeight: 50, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
