import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { Row } from './Layout';
import type { LabelledAction } from './Notice';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Toast {
  message: string;
  /** Such as undo. The toast then stays longer. */
  action?: LabelledAction;
  failed?: boolean;
}

const useCurrentToast = create<{ toast: Toast | null }>(() => ({ toast: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useCurrentToast.setState({ toast: null });
}

/** A short message over the current screen. It follows the user to the next one. */
export function showToast(toast: Toast): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, toast.action || toast.failed ? 7000 : 3500);
  useCurrentToast.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

/** Each screen has its own slot, so a toast never covers that screen's action bar or the tabs. */
export function ToastSlot(): ReactNode {
  const styles = useStyles();
  const toast = useCurrentToast((state) => state.toast);
  const focused = useIsFocused();
  if (!toast || !focused) return null;
  const { message, action, failed } = toast;
  return (
    <View style={styles.slot}>
      <Row role="status" gap="lg" style={[styles.toast, failed && styles.failed]}>
        <Text fill voice="label" ink="inverse" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text voice="strong" ink="inverse" style={styles.action}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  slot: { position: 'absolute', start: SPACE.lg, end: SPACE.lg, bottom: SPACE.md },
  toast: {
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: palette.ink,
  },
  failed: { backgroundColor: palette.tones.danger.ink },
  message: { paddingVertical: 14 },
  action: { textDecorationLine: 'underline' },
}));
