import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE, usePalette, type Tone } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: Glyph;
  action?: LabelledAction;
  children?: ReactNode;
  testID?: string;
}

const ICONS: Record<Tone, Glyph> = {
  neutral: Info,
  info: Info,
  success: Check,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** Past this many characters, an action beside the words would squeeze them into a strip. */
const LONG_WORDS = 70;

/** Something that the user should know, in the flow of the screen, with at most one action. */
export function Notice({ tone, title, message, action, ...rest }: NoticeProps): ReactNode {
  const { fill } = usePalette().tones[tone];
  const long = (title ?? '').length + (message ?? '').length > LONG_WORDS;
  const link = action && (
    <Touchable onPress={action.onPress} style={long ? styles.actionBelow : styles.actionBeside}>
      <Text voice="label" ink={tone} align={long ? 'start' : 'end'} style={styles.actionLabel}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      testID={rest.testID}
      gap="md"
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Icon icon={rest.icon ?? ICONS[tone]} size={18} ink={tone} />
      <Column fill gap="none" style={styles.words}>
        {!!title && (
          <Text voice="label" ink={tone}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text voice="caption" ink={tone}>
            {message}
          </Text>
        )}
        {rest.children}
        {long && link}
      </Column>
      {!long && link}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: TOUCH_SIZE, paddingHorizontal: SPACE.md, borderRadius: RADIUS.control },
  words: { paddingVertical: 10 },
  actionBeside: { maxWidth: '40%' },
  actionBelow: { alignSelf: 'flex-start', marginBottom: -SPACE.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
